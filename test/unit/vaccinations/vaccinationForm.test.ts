import {createI18n} from '../../../src/features/localisation/i18n';
import {
  createVaccinationSchema,
  getInitialValues,
  getPickedValues,
  listRemindersCompletedBy,
  toVaccinationEntry,
} from '../../../src/features/vaccinations/vaccinationForm';
import {buildProfile} from '../../support/profileBuilders';
import {
  buildVaccination,
  buildVaccinationEntry,
  getVaccine,
} from '../../support/vaccinationBuilders';

const t = createI18n('en').getFixedT('en', 'vaccinations');

const buildContext = (entryOptions = []) => {
  const entries = entryOptions.map(options => buildVaccinationEntry(options));
  return {
    vaccinationId: 'edited',
    profile: buildProfile({birthDate: '1985-04-02'}),
    today: '2027-01-11',
    records: {
      vaccinations: entries.map(entry => entry.vaccination),
      reminders: entries.flatMap(entry => entry.reminder ?? []),
    },
  };
};

const getErrors = (changes, context = buildContext()) => {
  const values = {...getInitialValues({vaccine: getVaccine('boostrix')}, context), ...changes};
  const issues = createVaccinationSchema(context, t).safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(issue => [issue.path[0], issue.message]));
};

describe('validation', () => {
  it.each([
    {date: '2027-01-11'},
    {date: '1985-04-02'},
    {doseNumber: ''},
    {doseNumber: '1'},
    {doseNumber: ' 2. '},
    {doseNumber: '99'},
    {reminderDate: '2027-01-12'},
    {date: '2010-01-04', reminderDate: '2020-01-04'},
  ])('accepts %j', changes => {
    expect(getErrors(changes)).toEqual({});
  });

  it.each([
    ['date', '2027-01-12', 'Choose today or an earlier day.'],
    ['date', '1985-04-01', 'This day is before the birth date in the profile.'],
    ['vaccineName', '  ', 'Enter a vaccine or choose one from the list.'],
    ['reminderDate', '2027-01-11', 'Choose a day after the vaccination.'],
  ])('rejects %s %j', (field, value, expectedMessage) => {
    expect(getErrors({[field]: value})).toEqual({[field]: expectedMessage});
  });

  it.each(['0', '100', '1,5', '-1', '1/3', 'two'])('rejects the dose number %s', doseNumber => {
    expect(getErrors({doseNumber})).toEqual({doseNumber: 'Enter a whole number from 1 to 99.'});
  });

  it.each([
    ['vaccineName', 200],
    ['batch', 40],
    ['vaccinationLocation', 200],
    ['notes', 2000],
  ])('limits %s to %i characters', (field, maxLength) => {
    expect(getErrors({[field]: 'a'.repeat(maxLength)})).toEqual({});
    expect(getErrors({[field]: 'a'.repeat(maxLength + 1)})).toEqual({
      [field]: `Use at most ${maxLength} characters.`,
    });
  });

  it('rejects a new reminder on a record whose next dose is recorded', () => {
    const context = buildContext([{date: '2026-03-02'}]);

    expect(getErrors({date: '2016-05-02', reminderDate: '2030-01-01'}, context)).toEqual({
      reminderDate: 'A later dose is already recorded. Set the reminder there.',
    });
  });

  it('accepts an edit of a record whose reminder a later dose completed', () => {
    const context = buildContext([
      {id: 'edited', date: '2016-05-02', dueDate: '2026-05-02'},
      {date: '2026-03-02'},
    ]);

    expect(getErrors({batch: 'A1'}, context)).toEqual({});
  });
});

describe('values', () => {
  it('leaves a record and its completed booster reminder as they are when nothing is edited', () => {
    const options = {
      id: 'edited',
      doseNumber: 4,
      batch: 'A1',
      notes: 'Left arm',
      dueDate: '2036-03-02',
      dueDiseaseCodes: ['tetanus', 'diphtheria'],
      isCompleted: true,
    };
    const context = buildContext([options]);

    expect(toVaccinationEntry(getInitialValues({}, context), context)).toEqual(
      buildVaccinationEntry(options),
    );
  });

  it('reopens a reminder that was marked as done when it gets another date', () => {
    const context = buildContext([{id: 'edited', dueDate: '2026-09-01', isCompleted: true}]);

    const {reminder} = toVaccinationEntry(
      {...getInitialValues({}, context), reminderDate: '2027-09-01'},
      context,
    );

    expect(reminder).toMatchObject({dueDate: '2027-09-01', isCompleted: false});
  });

  it('starts the next dose today with the following number and no batch', () => {
    const context = buildContext([
      {id: 'first', doseNumber: 1, batch: 'A1', dueDate: '2026-09-01'},
    ]);

    expect(getInitialValues({previousVaccinationId: 'first'}, context)).toMatchObject({
      vaccineName: 'Boostrix',
      date: '2027-01-11',
      doseNumber: '2',
      batch: '',
      reminderDate: null,
    });
  });

  it("drops the previous vaccine's code and diseases for a product outside the catalogue", () => {
    expect(getPickedValues({productName: 'Imported vaccine'})).toEqual({
      vaccineName: 'Imported vaccine',
      vaccineCode: null,
      diseaseCodes: [],
    });
  });

  it('names only the reminders that the new dose completes', () => {
    const {records} = buildContext([
      {vaccineCode: 'boostrix', dueDate: '2036-03-02'},
      {vaccineCode: 'avaxim', dueDate: '2026-09-02'},
    ]);

    const reminders = listRemindersCompletedBy(
      buildVaccination({vaccineCode: 'vaqta', date: '2027-01-11'}),
      records,
    );

    expect(reminders.map(({title}) => title)).toEqual(['Avaxim']);
  });
});
