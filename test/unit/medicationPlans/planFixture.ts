import {parseMedicationPlan} from '../../../src/features/medicationPlans/medicationPlanParser';
import {assemblePlan} from '../../../src/features/medicationPlans/planPages';
import {saveMedicationPlan} from '../../../src/features/medicationPlans/planSaving';
import {
  listStoredDoses,
  listStoredMedications,
  storeMedication,
} from '../../support/medicationBuilders';
import {
  answerQuestions,
  buildPlanImport,
  buildPlanXml,
  buildRow,
  PLAN_ROUTES,
  RAMIPRIL,
  readPlanReview,
} from '../../support/planBuilders';
import {ANNA, BEN} from '../../support/profileBuilders';
import {createTestServices} from '../../support/testServices';

// The clock is at Monday, 11 January 2027, 10:00.
export const TODAY = '2027-01-11';
export const FREE_TEXT_ROW = buildRow({m: undefined, t: 'nach Messwert'});

/** Registers a hook that gives each test a new phone, and returns helpers that act on it. */
export const setUpPlanFixture = () => {
  const app = {};

  beforeEach(async () => {
    Object.assign(app, await createTestServices({profiles: [ANNA, BEN], routes: PLAN_ROUTES}));
  });

  const buildImport = (planOptions = {}, overrides = {}) =>
    buildPlanImport(assemblePlan([parseMedicationPlan(buildPlanXml(planOptions))]), overrides);

  const savePlan = (...options) => saveMedicationPlan(app.services, buildImport(...options));
  const saveRow = attributes => savePlan({rows: [buildRow(attributes)]});
  const readMedications = () => listStoredMedications(app.services, {profileId: ANNA.id});
  const readReview = (...options) => readPlanReview(app.services, buildImport(...options));
  const listQuestionKinds = async (...options) =>
    (await readReview(...options)).rows.flatMap(({questions}) => questions.map(({kind}) => kind));
  /** Answers yes, except to the kinds of question in `declinedKinds`. */
  const confirmPlan = async (planOptions, {declinedKinds = [], ...overrides} = {}) => {
    const getAnswer = ({kind}) => !declinedKinds.includes(kind);
    const planImport = await answerQuestions(
      app.services,
      buildImport(planOptions, overrides),
      getAnswer,
    );
    await saveMedicationPlan(app.services, planImport);
  };
  const setTime = localTime =>
    app.device.updateState({currentTime: new Date(`${localTime}+01:00`)});
  const describeDoses = async (endDate = TODAY) =>
    (await listStoredDoses(app.services, TODAY, endDate)).map(
      ({date, time, amount}) => `${date.slice(8)} ${time} ${amount}`,
    );
  const storeRamipril = (overrides = {}) =>
    storeMedication(app.services, {productId: RAMIPRIL.id, ...overrides});

  return {
    app,
    confirmPlan,
    listQuestionKinds,
    setTime,
    savePlan,
    saveRow,
    readMedications,
    readReview,
    describeDoses,
    storeRamipril,
  };
};
