import {BUNDLED_CATALOGUE} from '@apobell/contract/vaccineCatalogue';

import {createI18n} from '../../../src/features/localisation/i18n';
import {
  getInitialValues,
  listRemindersCompletedBy,
  toVaccinationDraft,
} from '../../../src/features/vaccinations/vaccinationForm';
import {createVaccinationSchema} from '../../../src/features/vaccinations/vaccinationSchema';
import {
  applyVaccinePick,
  getNextDoseParams,
  NO_VACCINE,
  readVaccinePick,
} from '../../../src/features/vaccinations/vaccinePick';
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
    catalogue: BUNDLED_CATALOGUE,
    t,
    records: {
      vaccinations: entries.map(entry => entry.vaccination),
      reminders: entries.flatMap(entry => entry.reminder ?? []),
    },
  };
};

const buildPick = (code, pack) => readVaccinePick({vaccine: getVaccine(code), pack}, []);

const buildValues = (changes, context = buildContext()) => ({
  ...applyVaccinePick(getInitialValues({}, context), buildPick('boostrix')),
  ...changes,
});

const getErrors = (changes, context = buildContext()) => {
  const values = buildValues(changes, context);
  const issues = createVaccinationSchema(context).safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(issue => [issue.path[0], issue.message]));
};

describe('validation', () => {
  it.each([
    {dateText: '11.1.27'},
    {dateText: '2.4.85'},
    {vaccineCode: null, vaccineName: ''},
    {doseNumber: ''},
    {doseNumber: '1'},
    {doseNumber: ' 2. '},
    {doseNumber: '99'},
    {reminderDate: '2027-01-12'},
    {dateText: '4.1.2010', reminderDate: '2020-01-04'},
  ])('accepts %j', changes => {
    expect(getErrors(changes)).toEqual({});
  });

  it.each([
    ['dateText', '31.2.20', 'Enter the day, month and year, such as 12.3.85.'],
    ['dateText', '12.1.27', 'Choose today or an earlier day.'],
    ['dateText', '1.4.85', 'This day is before the birth date in the profile.'],
    ['reminderDate', '2027-01-11', 'Choose a day after the vaccination.'],
  ])('rejects %s %j', (field, value, expectedMessage) => {
    expect(getErrors({[field]: value})).toEqual({[field]: expectedMessage});
  });

  it('rejects a record with neither a vaccine nor a disease', () => {
    expect(getErrors({...NO_VACCINE, vaccineName: '  '})).toEqual({
      vaccineName: 'Enter a vaccine or choose the diseases.',
    });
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

  it('rejects an overdue reminder on a record whose next dose is recorded', () => {
    const context = buildContext([{date: '2026-03-02'}]);

    expect(getErrors({dateText: '2.5.16', reminderDate: '2026-05-02'}, context)).toEqual({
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

    expect(toVaccinationDraft(getInitialValues({}, context), context)).toMatchObject(
      buildVaccinationEntry(options),
    );
  });

  it('reopens a reminder that was marked as done when it gets another date', () => {
    const context = buildContext([{id: 'edited', dueDate: '2026-09-01', isCompleted: true}]);

    const {reminder} = toVaccinationDraft(
      {...getInitialValues({}, context), reminderDate: '2027-09-01'},
      context,
    );

    expect(reminder).toMatchObject({dueDate: '2027-09-01', isCompleted: false});
  });

  it('starts the next dose today with the following number and no batch', () => {
    const context = buildContext([
      {id: 'first', doseNumber: 1, batch: 'A1', dueDate: '2026-09-01'},
    ]);

    const values = getInitialValues({previousVaccinationId: 'first'}, context);

    expect(toVaccinationDraft(values, context).vaccination).toMatchObject({
      vaccineName: 'Boostrix',
      date: '2027-01-11',
      doseNumber: 2,
      batch: null,
    });
  });

  it("drops the previous vaccine's code and diseases for a product outside the catalogue", () => {
    expect(
      applyVaccinePick(buildValues(), readVaccinePick({productName: 'Imported vaccine'}, [])),
    ).toMatchObject({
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

describe('correcting the vaccination date to 2019', () => {
  const getDueDate = (changes, context = buildContext()) =>
    toVaccinationDraft(buildValues({dateText: '11.1.2019', ...changes}, context), context).reminder
      .dueDate;

  it('moves an accepted booster suggestion to 2029', () => {
    expect(getDueDate({doseNumber: '', followsSuggestion: true})).toBe('2029-01-11');
  });

  it('moves the stored booster suggestion of an edited record to 2029', () => {
    const context = buildContext([{id: 'edited', date: '2027-01-11', dueDate: '2037-01-11'}]);

    expect(getDueDate({}, context)).toBe('2029-01-11');
  });

  it('keeps a reminder date that the user chose', () => {
    const context = buildContext([{id: 'edited', date: '2027-01-11', dueDate: '2031-06-02'}]);

    expect(getDueDate({}, context)).toBe('2031-06-02');
  });
});

describe('batch', () => {
  const scannedValues = applyVaccinePick(buildValues(), buildPick('repevax', {batch: 'X3B41'}));

  it.each([
    ['another vaccine is picked', buildPick('boostrix')],
    ['a pack without a batch is scanned', buildPick('repevax', {})],
    ['the vaccine is cleared', NO_VACCINE],
  ])('of a scan is removed when %s', (_description, pick) => {
    expect(applyVaccinePick(scannedValues, pick).batch).toBe('');
  });

  it('of a scan stays when the same vaccine is picked again', () => {
    expect(applyVaccinePick(scannedValues, buildPick('repevax')).batch).toBe('X3B41');
  });

  it('that was typed stays when a vaccine is picked', () => {
    expect(applyVaccinePick(buildValues({batch: 'A1'}), buildPick('repevax')).batch).toBe('A1');
  });
});

it('titles the reminder of a record without a product by its diseases', () => {
  const values = buildValues({
    ...NO_VACCINE,
    diseaseCodes: ['tetanus', 'diphtheria'],
    reminderDate: '2030-01-07',
  });

  expect(toVaccinationDraft(values, buildContext()).reminder.title).toBe('Tetanus, Diphtheria');
});

it.each([
  ['only some of its diseases are due', {vaccineCode: 'hexyon', date: '2026-03-02'}],
  ['it was ten years ago', {vaccineCode: 'tetanol', date: '2017-01-11'}],
])('starts the next dose without the previous product when %s', (_description, previousDose) => {
  expect(getNextDoseParams(buildVaccination(previousDose), ['tetanus'], '2027-01-11')).toEqual({
    diseaseCodes: ['tetanus'],
  });
});
