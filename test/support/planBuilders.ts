import {PERIOD_TIMES_SETTING} from '../../src/features/medicationPlans/periodTimes';
import {
  listOpenQuestions,
  readProfileRecords,
  reviewPlan,
} from '../../src/features/medicationPlans/planReview';
import {readZonedTime} from '../../src/shared/datetime/zonedTime';
import {buildProduct} from './productBuilders';
import {ANNA} from './profileBuilders';

export const RAMIPRIL = buildProduct({
  id: '01700001',
  name: 'Ramipril',
  strength: '5 mg',
  activeIngredients: ['Ramipril'],
  compositionKey: 'ramipril-5',
});
export const METHOTREXATE = buildProduct({
  id: '17000027',
  name: 'Rheumarex',
  strength: '10 mg',
  activeIngredients: ['Methotrexat'],
  compositionKey: 'methotrexate-10',
});
export const OTHER_RAMIPRIL = {...RAMIPRIL, id: '01700002', name: 'Tensorel'};
export const STRONGER_RAMIPRIL = {
  ...RAMIPRIL,
  id: '01700003',
  strength: '10 mg',
  compositionKey: 'ramipril-10',
};
export const RAMIPRIL_COMBINATION = buildProduct({
  id: '01700004',
  name: 'Duotens',
  strength: '5 mg + 25 mg',
  activeIngredients: ['Ramipril', 'Hydrochlorothiazid'],
});
export const BISOPROLOL = buildProduct({
  id: '01700005',
  name: 'Bisoprolol',
  strength: '5 mg',
  activeIngredients: ['Bisoprololfumarat'],
});
export const OTHER_METHOTREXATE = {...METHOTREXATE, id: '01700006', name: 'Arthrexal'};
export const IBUPROFEN = buildProduct();

const PLAN_PRODUCTS = [
  RAMIPRIL,
  OTHER_RAMIPRIL,
  STRONGER_RAMIPRIL,
  RAMIPRIL_COMBINATION,
  BISOPROLOL,
  METHOTREXATE,
  OTHER_METHOTREXATE,
  IBUPROFEN,
];

export const PLAN_ROUTES = {
  '/products/by-pzn-prefix/017': PLAN_PRODUCTS.filter(({id}) => id.startsWith('017')),
  '/products/by-pzn-prefix/170': [IBUPROFEN, METHOTREXATE],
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
  products: PLAN_PRODUCTS,
  profile: ANNA,
  times: PERIOD_TIMES_SETTING.defaultValue,
  edits: {},
  answers: {},
  confirmedStarts: {},
  continuations: {},
  ...overrides,
});

export const readPlanReview = async ({database, clock}, planImport) => {
  const now = readZonedTime(clock);
  return reviewPlan(
    planImport,
    await readProfileRecords(database, planImport.profile.id, now),
    now,
  );
};

/** Returns `planImport` with every question answered, in turn, by `getAnswer(question)`. */
export const answerQuestions = async (services, planImport, getAnswer = () => true) => {
  const [question] = listOpenQuestions(await readPlanReview(services, planImport));
  if (!question) {
    return planImport;
  }
  const answers = {...planImport.answers, [question.id]: getAnswer(question)};
  return answerQuestions(services, {...planImport, answers}, getAnswer);
};
