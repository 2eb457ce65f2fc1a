import {parseMedicationPlan} from '../../../src/features/medicationPlans/medicationPlanParser';
import {readProfileRecords, reviewPlan} from '../../../src/features/medicationPlans/planReview';
import {saveMedicationPlan} from '../../../src/features/medicationPlans/planSaving';
import {
  listStoredDoses,
  listStoredMedications,
  storeMedication,
} from '../../support/medicationBuilders';
import {buildPlanImport, buildPlanXml, buildRow, RAMIPRIL} from '../../support/planBuilders';
import {ANNA, BEN} from '../../support/profileBuilders';
import {createTestServices} from '../../support/testServices';

// The clock is at Monday, 11 January 2027, 10:00.
export const TODAY = '2027-01-11';
export const FREE_TEXT_ROW = buildRow({m: undefined, t: 'nach Messwert'});

/** Registers a hook that gives each test a new phone, and returns helpers that act on it. */
export const setUpPlanFixture = () => {
  const app = {};

  beforeEach(async () => {
    Object.assign(app, await createTestServices({profiles: [ANNA, BEN]}));
  });

  const buildImport = (planOptions = {}, overrides = {}) =>
    buildPlanImport(parseMedicationPlan(buildPlanXml(planOptions)), overrides);

  const savePlan = (...options) => saveMedicationPlan(app.services, buildImport(...options));
  const saveRow = attributes => savePlan({rows: [buildRow(attributes)]});
  const readMedications = () => listStoredMedications(app.services, {profileId: ANNA.id});
  const readReview = async (...options) =>
    reviewPlan(
      buildImport(...options),
      await readProfileRecords(app.services.database, ANNA.id, app.device.getState()),
      TODAY,
    );
  const describeDoses = async (endDate = TODAY) =>
    (await listStoredDoses(app.services, TODAY, endDate)).map(
      ({date, time, amount}) => `${date.slice(8)} ${time} ${amount}`,
    );
  const storeRamipril = (overrides = {}) =>
    storeMedication(app.services, {productId: RAMIPRIL.id, ...overrides});

  return {app, savePlan, saveRow, readMedications, readReview, describeDoses, storeRamipril};
};
