import {parseMedicationPlan} from '../../../src/features/medicationPlans/medicationPlanParser';
import {SECTION_TITLES} from '../../../src/features/medicationPlans/planCodes';
import {getDoseUnit, getPlanDosing} from '../../../src/features/medicationPlans/planDosing';
import {findRowName} from '../../../src/features/medicationPlans/planWording';
import {
  buildPlanXml,
  buildRow,
  buildSection,
  METHOTREXATE,
  RAMIPRIL,
} from '../../support/planBuilders';

const parseRow = (attributes = {}, section = {}, content = '') =>
  parseMedicationPlan(
    buildPlanXml({sections: [buildSection([buildRow(attributes, content)], section)]}),
  ).medications[0];

it('reads fractions and decimal commas, and omits a zero dose', () => {
  expect(getPlanDosing(parseRow({m: '1/2', d: '0', v: '2,5', h: '¼'}), {})).toEqual({
    frequency: {kind: 'daily'},
    doses: [
      {period: 'morning', amount: 0.5},
      {period: 'evening', amount: 2.5},
      {period: 'night', amount: 0.25},
    ],
  });
});

it('schedules a weekly dose on its weekday', () => {
  const {frequency} = getPlanDosing(parseRow({wo: 7, i: 'nur einmal pro Woche'}, {c: 425}), {});

  expect(frequency).toEqual({kind: 'weekdays', weekdays: [7]});
});

it('makes no weekly dose daily in any section', () => {
  const kinds = [undefined, ...SECTION_TITLES.keys()].flatMap(c =>
    ['0', '1', '7', '8', 'Mo', '1,4', ''].map(
      wo => getPlanDosing(parseRow({wo}, {c}), {}).frequency?.kind,
    ),
  );

  expect(new Set(kinds)).toEqual(new Set(['weekdays', undefined]));
});

it.each([
  [{c: 425}, 'weekly'],
  [{t: '1x wöchentlich'}, 'weekly'],
  [{c: 411}, 'section'],
  [{c: 423}, 'section'],
  [{c: 424}, 'section'],
  [{c: 499}, 'section'],
  [{t: 'Bedarfsmedikation'}, 'section'],
  [{t: 'Vor der Operation'}, 'section'],
])('gives no schedule in the section %j', (section, unscheduledReason) => {
  expect(getPlanDosing(parseRow({}, section), {})).toMatchObject({
    frequency: null,
    unscheduledReason,
  });
});

it.each([
  {t: '1-0-1', m: undefined},
  {t: 'nach Plan'},
  {m: undefined},
  {m: '0'},
  {v: '1-2'},
  {m: '1.000'},
  {du: undefined},
  {du: undefined, dud: 'Tbl./Woche'},
  {x: 'für 5 Tage'},
])('gives no schedule to a row with %j', attributes => {
  expect(getPlanDosing(parseRow(attributes), {}).frequency).toBeNull();
});

it.each([
  '1x WÖCHENTLICH',
  'woechentl.',
  '1x/Wo',
  'immer freitags',
  'Mo, Mi, Fr',
  'nur So.',
  'jeden zweiten Tag',
  'alle 3 Tage',
  'alle 72 Std.',
  'alle 48h',
  '2-tägl.',
  '14-tägig',
  '1x pro Wo.',
  'einmal im Monat',
  'bei Bedarf',
  'bis 3.2.',
  'derzeit pausiert',
  'bei Schmerzen',
  'bei RR über 180',
  'wenn übel',
  'n. Bed.',
  'max. 3x täglich',
  'im Anfall',
  'vor dem Sport',
  '1x mtl.',
  '1 x wö.',
  'jd. 2. T.',
  'am Tag nach der Spritze',
  '24h nach MTX',
  'on Mondays',
  'nach INR',
  'einmalig',
  'nicht mehr einnehmen',
  'bis Ende Januar',
])('gives no schedule with the advice "%s"', i => {
  expect(getPlanDosing(parseRow({i}), {}).frequency).toBeNull();
});

it.each([
  '30 Minuten vor dem Essen',
  'täglich zum Mittagessen',
  'Einstichstelle wechseln',
  'alle 12 Stunden',
  'bei den Mahlzeiten',
  'vor dem Frühstück',
  'Diät einhalten',
  '1 täglich',
  'nicht mit Milch einnehmen',
])('keeps a daily schedule with the advice "%s"', i => {
  expect(getPlanDosing(parseRow({i}), {}).frequency).toEqual({kind: 'daily'});
});

it('gives no weekly schedule to a dose that is due every two weeks', () => {
  expect(getPlanDosing(parseRow({wo: 1, i: 'alle 2 Wochen'}), {}).frequency).toBeNull();
});

it('gives no schedule when the name says that it is taken as needed', () => {
  expect(getPlanDosing(parseRow({a: 'Ibuprofen (bei Bedarf)'}), {}).frequency).toBeNull();
});

it('gives methotrexate no schedule without a weekday', () => {
  expect(getPlanDosing(parseRow(), {product: METHOTREXATE}).unscheduledReason).toBe('weekly');
});

it.each([
  [{du: '1'}, 'Stück'],
  [{du: '1', f: 'Kaps'}, 'capsule'],
  [{du: 'p'}, 'iu'],
  [{du: 'm'}, 'Mio IE'],
  [{du: '#'}, 'Messlöffel'],
  [{du: undefined, dud: 'Fingerspitze'}, 'Fingerspitze'],
])('reads the unit of %j as %s', (attributes, expectedUnit) => {
  expect(getDoseUnit(parseRow(attributes))).toBe(expectedUnit);
});

it("prefers the plan's strength to the catalogue's", () => {
  expect(findRowName(parseRow({}, {}, '<W w="Ramipril" s="2,5 mg"/>'), RAMIPRIL)).toBe(
    'Ramipril 2,5 mg',
  );
});
