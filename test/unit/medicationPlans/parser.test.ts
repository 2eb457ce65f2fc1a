import {parseMedicationPlan} from '../../../src/features/medicationPlans/medicationPlanParser';
import {addPlanPage, assemblePlan} from '../../../src/features/medicationPlans/planPages';
import {buildPlanXml, buildRow, buildSection} from '../../support/planBuilders';

const parsePage = options => parseMedicationPlan(buildPlanXml(options));

describe('parseMedicationPlan', () => {
  it('returns one medication for each M element, with an 8-digit PZN where given', () => {
    const rows = [
      buildRow({p: '4711'}),
      '<X t="Viel trinken"/>',
      '<R t="Salbe"/>',
      buildRow({p: undefined}),
    ];

    expect(parsePage({rows}).medications.map(({pzn}) => pzn)).toEqual(['00004711', undefined]);
  });

  it('keeps notes and recipes in printed order', () => {
    const {rows} = parsePage({
      rows: ['<X t="Viel trinken"/>', buildRow(), '<R t="Salbe" x="dünn"/>'],
    });

    expect(rows).toMatchObject([
      {kind: 'note', text: 'Viel trinken'},
      {kind: 'medication'},
      {kind: 'recipe', name: 'Salbe', additionalText: 'dünn'},
    ]);
  });

  it('keeps a heading without rows as a note', () => {
    const {rows} = parsePage({sections: [buildSection([], {t: 'Kein Ibuprofen!'})]});

    expect(rows).toMatchObject([{kind: 'note', text: 'Kein Ibuprofen!'}]);
  });

  it.each(['022', '023', '024', '025', '026', '027', '028'])('accepts version %s', v => {
    expect(parsePage({v}).medications).toHaveLength(1);
  });

  it('decodes entities and line breaks', () => {
    const {medications} = parsePage({rows: [buildRow({i: 'k&#252;hl &amp; trocken~&lt; 25 °C'})]});

    expect(medications[0].instructions).toBe('kühl & trocken\n< 25 °C');
  });

  it.each([
    [']d1', '\r\n'],
    ['\uFEFF<?xml version="1.0"?><!DOCTYPE MP>', '\0'],
  ])('ignores the envelope %j', (prefix, suffix) => {
    expect(parseMedicationPlan(prefix + buildPlanXml() + suffix)).toEqual(parsePage({}));
  });

  it.each([
    ['19520317', '1952-03-17'],
    ['1952-03-17', '1952-03-17'],
    ['19520300', '1952-03'],
    ['20000000', '2000'],
    ['00000000', undefined],
  ])('reads the birth date %s as %s', (b, expectedDate) => {
    expect(parsePage({patient: {b}}).patient.birthDate).toBe(expectedDate);
  });

  it.each([
    ['a pack code', '4150170000105', 'packCode'],
    ['a link', 'https://example.test', 'notPlan'],
    ['a truncated plan', buildPlanXml().slice(0, -9), 'damaged'],
    ['an unknown row element', buildPlanXml({rows: ['<Q t="x"/>']}), 'damaged'],
    ['a repeated attribute', buildPlanXml({rows: ['<M m="1" m="2"/>']}), 'damaged'],
    ['a 9-digit PZN', buildPlanXml({rows: [buildRow({p: '123456789'})]}), 'damaged'],
    ['page 3 of 2', buildPlanXml({a: 3, z: 2}), 'damaged'],
    ['version 2.1', buildPlanXml({v: '021'}), 'unsupportedVersion'],
    ['version 2.9', buildPlanXml({v: '029'}), 'unsupportedVersion'],
    ['six pages', buildPlanXml({a: 1, z: 6}), 'tooLarge'],
    ['101 rows', buildPlanXml({rows: Array(101).fill(buildRow())}), 'tooLarge'],
    ['20,001 characters', buildPlanXml().padEnd(20_001), 'tooLarge'],
  ])('refuses %s', (_description, text, failure) => {
    expect(() => parseMedicationPlan(text)).toThrow(expect.objectContaining({failure}));
  });
});

describe('pages', () => {
  const patientNotes = {ai: 'Jod'};
  const firstPage = parsePage({
    a: 1,
    z: 2,
    patientNotes,
    sections: [buildSection([buildRow({p: '1'})], {c: 425})],
  });
  const secondPage = parsePage({a: 2, z: 2, patientNotes, rows: [buildRow({p: '2'})]});

  it('joins pages in printed order, each once', () => {
    const {rows} = assemblePlan([secondPage, firstPage, secondPage]);

    expect(rows.map(({pzn}) => pzn)).toEqual(['00000001', '00000002']);
  });

  it('continues a section across a page break', () => {
    expect(assemblePlan([firstPage, secondPage]).rows[1].sectionTitle).toBe(
      'Wöchentliche Anwendung',
    );
  });

  it('applies a heading at the end of a page to the rows of the next', () => {
    const page = parsePage({a: 1, z: 2, sections: [buildSection([], {c: 425})]});

    expect(assemblePlan([page, secondPage]).rows.at(-1).sectionTitle).toBe(
      'Wöchentliche Anwendung',
    );
  });

  it('lists a patient note once although each page repeats it', () => {
    expect(assemblePlan([firstPage, secondPage]).patientNotes).toEqual([
      {kind: 'allergies', value: 'Jod'},
    ]);
  });

  it('refuses a plan with a missing page', () => {
    expect(() => assemblePlan([secondPage])).toThrow('must hold all 2 pages, received 1');
  });

  it.each([{U: 'B'.repeat(32)}, {z: 3}, {patient: {g: 'Ben'}}])(
    'refuses a page with %j',
    options => {
      expect(() => addPlanPage([firstPage], parsePage({a: 2, z: 2, ...options}))).toThrow(
        expect.objectContaining({failure: 'otherPlan'}),
      );
    },
  );
});
