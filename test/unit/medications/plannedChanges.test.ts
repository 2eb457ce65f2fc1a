import {createI18n} from '../../../src/features/localisation/i18n';
import {saveMedicationDraft} from '../../../src/features/medications/form/medicationEditing';
import {createMedicationSchema} from '../../../src/features/medications/form/medicationFormSchema';
import {
  applyRegimen,
  toStoredFormValues,
} from '../../../src/features/medications/form/medicationFormValues';
import {removePhase} from '../../../src/features/medications/regimen/regimenEdits';
import {formatCurrentPhase} from '../../../src/features/medications/timeline/upcomingSteps';
import {buildDailyPhase, buildRegimen} from '../../support/medicationBuilders';
import {createMedicationFixture, saveDraft} from './medicationFixture';

const i18n = createI18n('en');
const TWO_AT_8 = {phases: [buildDailyPhase({'08:00': 2})]};

let fixture;

beforeEach(async () => {
  fixture = await createMedicationFixture({times: ['08:00']});
});

const editInForm = async regimenOverrides => {
  const medication = await fixture.readMedication();
  const storedValues = toStoredFormValues(medication, 'en', fixture.device.getState().currentTime);
  const values = applyRegimen(storedValues, buildRegimen(regimenOverrides), medication);
  const draft = createMedicationSchema(storedValues, i18n).parse(values);
  await saveMedicationDraft(fixture.services, {draft});
};

describe('with an increase to 2 planned for the 15th', () => {
  beforeEach(() => saveDraft(fixture.services, {...TWO_AT_8, changeDate: '2027-01-15'}));

  it('an edit of its time does not bring it forward', async () => {
    await editInForm({phases: [buildDailyPhase({'09:00': 2})]});

    expect(await fixture.describeDay('2027-01-14')).toEqual(['08:00 1 unmarked']);
    expect(await fixture.describeDay('2027-01-15')).toEqual(['09:00 2 unmarked']);
  });

  it('an edit back to 1 cancels it', async () => {
    await editInForm({times: ['08:00']});

    expect(await fixture.readMedication()).toMatchObject({plannedChanges: []});
  });
});

it('keeps the former doses until the later start date of a new dose', async () => {
  await editInForm({...TWO_AT_8, startDate: '2027-01-15'});

  expect(await fixture.describeDay('2027-01-14')).toEqual(['08:00 1 unmarked']);
  expect(await fixture.describeDay('2027-01-15')).toEqual(['08:00 2 unmarked']);
});

it('keeps the current step when the finished first step of a taper is removed', async () => {
  const phases = [40, 20, 10].map(amount => buildDailyPhase({'08:00': amount}, 7));

  await editInForm(removePhase(buildRegimen({phases}), 0, '2027-01-11'));

  expect(await fixture.describeDay('2027-01-12')).toEqual(['08:00 20 unmarked']);
});

it('does not keep the date of a change that was saved with the clock a year ahead', async () => {
  fixture.setTime('2028-01-11T10:00');
  await editInForm(TWO_AT_8);
  fixture.setTime('2027-01-11T10:05');

  await editInForm(TWO_AT_8);

  expect(await fixture.describeDay('2027-01-12')).toEqual(['08:00 2 unmarked']);
});

it('names the former strength beside its amount until a new strength starts', async () => {
  await saveDraft(fixture.services, {name: 'Ramipril 5 mg', ...TWO_AT_8});

  await saveDraft(fixture.services, {name: 'Ramipril 10 mg', changeDate: '2027-01-15'});

  expect(
    formatCurrentPhase(await fixture.readMedication(), i18n.getFixedT('en', 'medications')),
  ).toBe('Still with Ramipril 5 mg · Every day: 2 tablets at 08:00');
});
