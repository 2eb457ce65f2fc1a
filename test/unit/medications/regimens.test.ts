import {createI18n} from '../../../src/features/localisation/i18n';
import {
  DOSE_LIMITS,
  formatAmountInput,
  parseAmountInput,
} from '../../../src/features/medications/amountInput';
import {formatDose} from '../../../src/features/medications/doseFormat';
import {
  endMedication,
  pauseMedication,
  resumeMedication,
} from '../../../src/features/medications/medicationActions';
import {getCourseProgress} from '../../../src/features/medications/regimen/courseProgress';
import {PHASE_KIND_NAMES} from '../../../src/features/medications/regimen/phase';
import {setCourseEnd, setPhaseKind} from '../../../src/features/medications/regimen/regimenEdits';
import {getRegimenErrors} from '../../../src/features/medications/regimen/regimenErrors';
import {formatRegimen} from '../../../src/features/medications/regimen/regimenFormat';
import {
  applyHourInterval,
  applyNotation,
} from '../../../src/features/medications/regimen/regimenPresets';
import {needsWeeklyWarning} from '../../../src/features/medications/regimen/weeklyRule';
import {listRegimenDoses} from '../../../src/features/medications/timeline/timelineDoses';
import {listTimelineEvents} from '../../../src/features/medications/timeline/timelineEvents';
import {readRegimenHistory} from '../../../src/features/medications/timeline/timelineRepository';
import {
  formatUpcomingStep,
  listUpcomingSteps,
} from '../../../src/features/medications/timeline/upcomingSteps';
import {
  buildDailyPhase,
  buildMedication,
  buildRegimen,
  storeMedication,
} from '../../support/medicationBuilders';
import {createMedicationFixture} from './medicationFixture';

const english = createI18n('en').getFixedT('en', 'medications');

const YEAR = {startDate: '2027-01-01', endDate: '2027-12-31'};
const BLANK = buildRegimen({frequency: null});
const TAPER = [40, 20, 10, 5].map(amount => buildDailyPhase({'08:00': amount}, 5));

const buildWeekdaysPhase = (...rows) => ({
  kind: 'weekdays',
  dayCount: null,
  intakeTimes: rows.map(([weekday, time, amount]) => ({weekday, time, amount})),
});

const listDoses = overrides => listRegimenDoses(buildRegimen(overrides), YEAR);

describe('a regimen', () => {
  const BY_WEEKDAY = {
    phases: [buildWeekdaysPhase([1, '08:00', 1], [4, '20:00', 0.5], [6, '08:00', 1])],
  };

  it('has its own time and amount for each weekday', () => {
    expect(listDoses(BY_WEEKDAY).slice(1, 3)).toMatchObject([
      {scheduledDate: '2027-01-04', scheduledTime: '08:00', amount: 1},
      {scheduledDate: '2027-01-07', scheduledTime: '20:00', amount: 0.5},
    ]);
  });

  it('words weekdays with the same doses together', () => {
    expect(formatRegimen(buildRegimen(BY_WEEKDAY), english)).toBe(
      'By weekday: Mon, Sat 1 tablet at 08:00; Thu ½ tablet at 20:00',
    );
  });

  it('tapers from 40 to 5 mg in steps of five days, and then ends', () => {
    expect(listDoses({phases: TAPER}).map(({amount}) => amount)).toEqual(
      [40, 20, 10, 5].flatMap(amount => Array(5).fill(amount)),
    );
  });

  it('keeps an open-ended last phase', () => {
    const phases = [buildDailyPhase({'08:00': 1}, 7), buildDailyPhase({'08:00': 2})];

    expect(listDoses({phases}).at(-1)).toMatchObject({scheduledDate: '2027-12-31', amount: 2});
  });

  it('every 3 months from 31 January falls on the last day of a shorter month', () => {
    const doses = listDoses({
      frequency: {kind: 'monthly', intervalMonths: 3},
      startDate: '2027-01-31',
    });

    expect(doses.map(dose => dose.scheduledDate)).toEqual([
      '2027-01-31',
      '2027-04-30',
      '2027-07-31',
      '2027-10-31',
    ]);
  });

  it.each([
    ['phases.0.intakeTimes.0.amount', {phases: [buildDailyPhase({'08:00': 0})]}],
    ['phases.0.intakeTimes.0.amount', {phases: [buildDailyPhase({'08:00': NaN})]}],
    ['phases.0.intakeTimes.1.time', {times: ['08:00', '08:00']}],
    ['phases.0.intervalDays', {frequency: {kind: 'interval', intervalDays: 1.5}}],
    ['phases.0.breakDays', {frequency: {kind: 'cycle', intakeDays: 21, breakDays: 0}}],
    ['phases.0.minIntervalHours', {frequency: {kind: 'asNeeded', minIntervalHours: 0}}],
    ['phases.0.dayCount', {phases: Array(2).fill(buildDailyPhase({'08:00': 1}))}],
    ['endDate', {endDate: '2026-12-31'}],
  ])('has a message for an invalid %s (%#)', (path, overrides) => {
    expect(getRegimenErrors(buildRegimen(overrides), english)).toEqual({
      [path]: expect.any(String),
    });
  });

  it.each(PHASE_KIND_NAMES)('has a message for each field that a new %s phase lacks', name => {
    const errors = getRegimenErrors(setPhaseKind(BLANK, 0, name), english);

    expect(Object.values(errors)).not.toContain(undefined);
  });
});

describe('presets', () => {
  it.each([
    [8, '14:00', 21],
    [6, '23:30', 28],
    [12, '00:00', 14],
  ])('every %s hours for 7 days from %s is %s doses', (hours, firstTime, expectedCount) => {
    const regimen = setCourseEnd(applyHourInterval(BLANK, hours, firstTime), {dayCount: 7});

    expect(listDoses({regimen})).toHaveLength(expectedCount);
    expect(listDoses({regimen})[0]).toMatchObject({
      scheduledDate: '2027-01-01',
      scheduledTime: firstTime,
    });
  });

  it('1-0-1 is one dose in the morning and one in the evening', () => {
    expect(applyNotation(BLANK, '1-0-1', ['07:00', '12:00', '19:00', '22:00']).phases).toEqual([
      buildDailyPhase({'07:00': 1, '19:00': 1}),
    ]);
  });
});

it.each([
  [{endDate: '2027-01-21'}, {part: 'course', day: 12, dayCount: 21}],
  [
    {phases: [buildDailyPhase({'14:00': 1}, 14)], startTime: '14:00'},
    {part: 'course', day: 11, dayCount: 14},
  ],
  [
    {frequency: {kind: 'cycle', intakeDays: 21, breakDays: 7}},
    {part: 'intake', day: 12, dayCount: 21},
  ],
  [
    {frequency: {kind: 'cycle', intakeDays: 10, breakDays: 7}},
    {part: 'break', day: 2, dayCount: 7},
  ],
  [{}, null],
])('reports the progress of %j on 12 January as %j', (overrides, expected) => {
  expect(getCourseProgress(buildRegimen(overrides), '2027-01-12T10:00')).toEqual(expected);
});

it('lists the next step of a taper with its date', async () => {
  const {readMedication} = await createMedicationFixture({phases: TAPER, doseUnit: 'mg'});

  const steps = listUpcomingSteps(await readMedication());

  expect(steps.map(step => formatUpcomingStep(step, english))).toEqual([
    'From 16 Jan 2027 · Every day: 5 mg at 08:00',
  ]);
});

it('lists when each start, change, pause and end took effect', async () => {
  const {services, setTime, runAction} = await createMedicationFixture();
  await storeMedication(services, {times: ['20:00']});
  for (const [day, action] of [
    [13, pauseMedication],
    [14, resumeMedication],
    [15, endMedication],
  ]) {
    setTime(`2027-01-${day}T11:59`);
    await runAction(action, 'ramipril');
  }

  const events = listTimelineEvents(
    await readRegimenHistory(services.database, 'ramipril'),
    '2027-01-16T00:00',
  );

  expect(events.map(({kind, time}) => `${time} ${kind}`)).toEqual([
    '2027-01-15T12:00 ended',
    '2027-01-14T12:00 resumed',
    '2027-01-13T12:00 paused',
    '2027-01-12T00:00 changed',
    '2027-01-01T00:00 started',
  ]);
});

describe('the weekly warning', () => {
  const MONDAY = buildWeekdaysPhase([1, '08:00', 1], [1, '20:00', 1]);

  it.each([
    ['every day', {}, true],
    ['Monday to Saturday', {frequency: {kind: 'weekdays', weekdays: [1, 2, 3, 4, 5, 6]}}, true],
    ['every 6 days', {frequency: {kind: 'interval', intervalDays: 6}}, true],
    [
      'Monday, and Tuesday in the next phase',
      {phases: [{...MONDAY, dayCount: 4}, buildWeekdaysPhase([2, '08:00', 1])]},
      true,
    ],
    ['two doses on Monday', {phases: [MONDAY]}, false],
    ['every 7 days', {frequency: {kind: 'interval', intervalDays: 7}}, false],
  ])('for methotrexate: %s', (_name, overrides, expected) => {
    expect(needsWeeklyWarning(buildMedication({name: 'MTX Hexal 10 mg', ...overrides}))).toBe(
      expected,
    );
  });

  it.each([
    [{name: 'Rheumarex', substances: ['Methotrexat']}, false, true],
    [{name: 'mtx10'}, false, true],
    [{name: 'Metotrexat'}, false, true],
    [{name: 'Alendronsäure 1A Pharma 70mg'}, false, true],
    [{name: 'Alendronsäure 10 mg'}, false, false],
    [{name: 'Folsäure'}, true, true],
  ])('for daily %j, prescribed weekly: %s, is %s', (overrides, isPrescribedWeekly, expected) => {
    expect(needsWeeklyWarning(buildMedication(overrides), isPrescribedWeekly)).toBe(expected);
  });
});

it('shows a dose typed 1/3 as a fraction, also in the form', () => {
  const amount = parseAmountInput('1/3', DOSE_LIMITS);

  expect(formatDose({amount, unit: 'tablet'}, english)).toBe('⅓ tablet');
  expect(formatAmountInput(amount, 'de')).toBe('1/3');
});
