import {PERIOD_TIMES_SETTING} from '../../src/features/medicationPlans/periodTimes';
import {buildProduct} from './productBuilders';
import {ANNA} from './profileBuilders';

export const RAMIPRIL = buildProduct({
  id: '01700001',
  name: 'Ramipril',
  strength: '5 mg',
  activeIngredients: ['Ramipril'],
});
export const METHOTREXATE = buildProduct({
  id: '17000027',
  name: 'Rheumarex',
  strength: '10 mg',
  activeIngredients: ['Methotrexat'],
});

export const PLAN_ROUTES = {
  '/products/by-pzn-prefix/017': [RAMIPRIL],
  '/products/by-pzn-prefix/170': [buildProduct(), METHOTREXATE],
};

const buildElement = (name, attributes, content = '') => {
  const pairs = Object.entries(attributes).filter(([, value]) => value !== undefined);
  return `<${name}${pairs.map(([key, value]) => ` ${key}="${value}"`).join('')}>${content}</${name}>`;
};

/** One piece of `RAMIPRIL` in the morning. An undefined attribute is omitted. */
export const buildRow = (attributes = {}, content = '') =>
  buildElement('M', {p: '1700001', m: '1', du: '1', ...attributes}, content);

export const buildSection = (rows, attributes = {}) => buildElement('S', attributes, rows.join(''));

export const buildPlanXml = ({
  rows = [buildRow()],
  sections = [buildSection(rows)],
  patient = {},
  patientNotes = {},
  issuedAt = '2027-01-04T09:30:00',
  ...attributes
} = {}) =>
  buildElement(
    'MP',
    {v: '028', U: 'A'.repeat(32), l: 'de-DE', ...attributes},
    [
      buildElement('P', {g: 'Anna', f: 'Köhler', b: '19520317', ...patient}),
      buildElement('A', {n: 'Praxis am Markt', t: issuedAt}),
      buildElement('O', patientNotes),
      ...sections,
    ].join(''),
  );

export const buildPlanImport = (plan, overrides = {}) => ({
  plan,
  products: [RAMIPRIL],
  profile: ANNA,
  times: PERIOD_TIMES_SETTING.defaultValue,
  edits: {},
  continuations: {},
  ...overrides,
});
