import {parseMedicationPlan} from '../../../src/features/medicationPlans/medicationPlanParser';
import {SECTION_TITLES} from '../../../src/features/medicationPlans/planCodes';
import {
  getDoseUnit,
  getDosingKey,
  getPlanDosing,
} from '../../../src/features/medicationPlans/planDosing';
import {findRowName} from '../../../src/features/medicationPlans/planWording';
import {resolveRow} from '../../../src/features/medicationPlans/rowMatching';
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

const getDosing = (row, products = []) => {
  const {medicine, product} = resolveRow(row, 0, products);
  return getPlanDosing(row, medicine, product);
};

it('reads fractions and decimal commas, and omits a zero dose', () => {
  expect(getDosing(parseRow({m: '1/2', d: '0', v: '2,5', h: '¼'}))).toEqual({
    frequency: {kind: 'daily'},
    doses: [
      {period: 'morning', amount: 0.5},
      {period: 'evening', amount: 2.5},
      {period: 'night', amount: 0.25},
    ],
  });
});

it('schedules a weekly dose on its weekday', () => {
  const {frequency} = getDosing(parseRow({wo: 7, i: 'nur einmal pro Woche'}, {c: 425}));

  expect(frequency).toEqual({kind: 'weekdays', weekdays: [7]});
});

it('makes no weekly dose daily in any section', () => {
  const kinds = [undefined, ...SECTION_TITLES.keys()].flatMap(c =>
    ['0', '1', '7', '8', 'Mo', '1,4', ''].map(wo => getDosing(parseRow({wo}, {c})).frequency?.kind),
  );

  expect(new Set(kinds)).toEqual(new Set(['weekdays', undefined]));
});

it.each([{c: 425}, {t: '1x wöchentlich'}])('needs a weekday in the section %j', section => {
  expect(getDosing(parseRow({}, section)).unscheduledReason).toBe('weekly');
});

it.each([{c: 411}, {t: 'Bedarfsmedikation'}])(
  'reads the section %j as taken as needed',
  section => {
    expect(getDosing(parseRow({}, section)).frequency).toEqual({kind: 'asNeeded'});
  },
);

it.each([
  {t: '1-0-1', m: undefined},
  {t: 'nach Plan'},
  {m: undefined},
  {m: '0'},
  {v: '1-2'},
  {m: '1.000'},
  {du: undefined},
  {a: 'Osteofix einmal wöchentlich'},
])('gives no schedule to a row with %j', attributes => {
  expect(getDosing(parseRow(attributes)).frequency).toBeNull();
});

it('gives methotrexate no schedule without a weekday', () => {
  expect(getDosing(parseRow({p: METHOTREXATE.id}), [METHOTREXATE]).unscheduledReason).toBe(
    'weekly',
  );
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

it('gives a plain row the dosing key that release 1.0.0 stored', () => {
  expect(getDosingKey(parseRow(), [])).toBe(
    '[{"doses":[{"period":"morning","amount":1}],"frequency":{"kind":"daily"}},"Stück"]',
  );
});
