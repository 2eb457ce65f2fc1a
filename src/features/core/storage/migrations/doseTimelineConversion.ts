// Schema 6 has one row per intake time and validity period. This file converts those rows into
// regimen versions and pauses that give the same doses. It has its own types, as it must not change.
import {groupItems} from '@apobell/contract/groupItems';
import {z} from 'zod';

import type {Transaction} from '../../../../shared/database/database';
import {insertRows} from '../../../../shared/database/rowWriter';
import {addDays, type DateRange, listDates, MAX_DATE} from '../../../../shared/datetime/localDate';
import {
  addMinutes,
  getDayStart,
  MAX_WALL_CLOCK_TIME,
  MIN_WALL_CLOCK_TIME,
} from '../../../../shared/datetime/wallClockTime';
import {getMaxText, getMinText} from '../../../../shared/text/textOrder';

type TimeRow = {medicationId: string; time: string; amount: number};

/** Intervals and cycles count from `startDate`. */
type Pattern = {frequencyJson: string | null; doseUnit: string; startDate: string};

type ScheduleRow = TimeRow & Pattern & {firstDate: string; lastDate: string};

type MedicationRow = Pattern & {
  id: string;
  amount: number;
  endDate: string | null;
  status: 'active' | 'paused' | 'ended';
  createdAt: string;
  lastAsNeededAt: string | null;
};

/** Consecutive days on which the same rows, sorted by time, are valid. */
type Segment = DateRange & {rows: ScheduleRow[]};

type Version = {startsAt: string; regimenJson: string};

type Pause = {starts_at: string; ends_at: string; kind: string};

const frequencySchema = z.looseObject({
  kind: z.enum(['daily', 'weekdays', 'interval', 'cycle', 'asNeeded']),
  weekdays: z.array(z.int()).optional(),
});

const parseFrequency = (json: string): z.infer<typeof frequencySchema> =>
  frequencySchema.parse(JSON.parse(json));

const listPhases = (
  frequencyJson: string | null,
  times: Omit<TimeRow, 'medicationId'>[],
): object[] => {
  if (frequencyJson === null) {
    return [];
  }
  const {weekdays, ...frequency} = parseFrequency(frequencyJson);
  if (frequency.kind === 'asNeeded') {
    const limits = {minIntervalHours: null, maxAmountPer24Hours: null};
    return [{dayCount: null, ...frequency, amount: times[0].amount, ...limits}];
  }
  const intakeTimes =
    weekdays?.flatMap(weekday => times.map(time => ({...time, weekday}))) ?? times;
  return intakeTimes.length > 0 ? [{dayCount: null, ...frequency, intakeTimes}] : [];
};

const serialiseRegimen = (
  {frequencyJson, doseUnit, startDate}: Pattern,
  rows: Omit<TimeRow, 'medicationId'>[],
  endDate: string | null,
): string => {
  const times = rows.map(({time, amount}) => ({time, amount}));
  return JSON.stringify({
    doseUnit,
    startDate,
    startTime: '00:00',
    endDate,
    timeZone: null,
    phases: listPhases(frequencyJson, times),
    suggestedTimes: frequencyJson === null ? times : [],
  });
};

const listSegments = (schedules: ScheduleRow[]): Segment[] => {
  const closedRows = schedules.filter(({lastDate}) => lastDate < MAX_DATE);
  const boundaries = [
    ...new Set([
      ...schedules.map(({firstDate}) => firstDate),
      ...closedRows.map(({lastDate}) => addDays(lastDate, 1)),
    ]),
  ].sort();
  return boundaries
    .map((startDate, index) => ({
      startDate,
      endDate: index + 1 < boundaries.length ? addDays(boundaries[index + 1], -1) : MAX_DATE,
      rows: schedules.filter(row => row.firstDate <= startDate && startDate <= row.lastDate),
    }))
    .filter(({rows}) => rows.length > 0);
};

const getTimeAfterLastDose = (date: string, {rows}: Segment): string =>
  addMinutes(`${date}T${rows[rows.length - 1].time}`, 1);

/** The day of a change can mix rows of two patterns. Each of its doses then has its own version. */
const listSegmentVersions = (
  segment: Segment,
  startsAt: string,
  medication: MedicationRow,
): Version[] => {
  const {rows} = segment;
  const endDate = (medication.endDate ?? '') >= segment.endDate ? medication.endDate : null;
  const patterns = new Set(
    rows.map(row => [row.frequencyJson, row.doseUnit, row.startDate].join()),
  );
  if (patterns.size === 1) {
    return [{startsAt, regimenJson: serialiseRegimen(rows[0], rows, endDate)}];
  }
  return listDates(segment)
    .flatMap(date => rows.map(row => ({date, row})))
    .map(({date, row}, index) => ({
      startsAt: index === 0 ? startsAt : `${date}T${row.time}`,
      regimenJson: serialiseRegimen(row, [row], endDate),
    }));
};

const convertSegments = (
  segments: Segment[],
  medication: MedicationRow,
): {versions: Version[]; pauses: Pause[]} => {
  const versions: Version[] = [];
  const pauses: Pause[] = [];
  segments.forEach((segment, index) => {
    const previous = segments[index - 1];
    const previousDate = addDays(segment.startDate, -1);
    const startsMidCourse = segment.rows[0].startDate < segment.startDate;
    let startsAt = getDayStart(segment.startDate);
    if (!previous && startsMidCourse) {
      const regimenJson = serialiseRegimen({...segment.rows[0], frequencyJson: null}, [], null);
      versions.push({startsAt: MIN_WALL_CLOCK_TIME, regimenJson});
    } else if (!previous) {
      startsAt = MIN_WALL_CLOCK_TIME;
    } else if (previous.endDate < previousDate) {
      // Days without rows were a pause, unless they only precede a new start date.
      startsAt = getTimeAfterLastDose(previous.endDate, previous);
      if (startsMidCourse) {
        const endsAt = getTimeAfterLastDose(previousDate, segment);
        pauses.push({starts_at: startsAt, ends_at: endsAt, kind: 'paused'});
      }
    }
    versions.push(...listSegmentVersions(segment, startsAt, medication));
  });
  return {versions, pauses};
};

/** Appends the medication's own definition and status after its last schedule row. */
const convertMedication = (
  medication: MedicationRow,
  times: TimeRow[],
  schedules: ScheduleRow[],
): {versions: Version[]; pauses: Pause[]} => {
  const {frequencyJson, amount, endDate, status, createdAt, lastAsNeededAt} = medication;
  const segments = listSegments(schedules);
  const {versions, pauses} = convertSegments(segments, medication);
  const lastSegment = segments.at(-1);
  if (lastSegment?.endDate === MAX_DATE) {
    return {versions, pauses};
  }

  const isAsNeeded = frequencyJson !== null && parseFrequency(frequencyJson).kind === 'asNeeded';
  const isRecurring = frequencyJson !== null && !isAsNeeded;
  const hasOnlyAmount = isAsNeeded || (!isRecurring && times.length === 0);
  const doses = hasOnlyAmount ? [{time: '08:00', amount}] : times;
  let startsAt = MIN_WALL_CLOCK_TIME;
  if (lastSegment) {
    // A running regimen must not add a dose to the last day of the rows.
    startsAt =
      isRecurring && status === 'active'
        ? getDayStart(addDays(lastSegment.endDate, 1))
        : getTimeAfterLastDose(lastSegment.endDate, lastSegment);
  }
  versions.push({startsAt, regimenJson: serialiseRegimen(medication, doses, endDate)});
  if (status !== 'active') {
    const lastUsedAt = lastAsNeededAt ?? getDayStart(createdAt.slice(0, 10));
    const firstDoseAt = getDayStart(getMinText(medication.startDate, createdAt.slice(0, 10)));
    const pausedAt = getMaxText(startsAt, isRecurring ? firstDoseAt : lastUsedAt);
    pauses.push({starts_at: pausedAt, ends_at: MAX_WALL_CLOCK_TIME, kind: status});
  } else if (isRecurring && endDate !== null && (lastSegment?.endDate ?? '') < endDate) {
    // The definition was saved or resumed after its last dose, so its remaining days have no rows.
    const pausedAt = getMaxText(startsAt, getDayStart(medication.startDate));
    pauses.push({starts_at: pausedAt, ends_at: getDayStart(addDays(endDate, 1)), kind: 'paused'});
  }
  return {versions, pauses};
};

/** Schema 6 started a change at most a day after it was saved; another day allows for the zone. */
const estimateSavedAt = ({startsAt}: Version, {createdAt}: MedicationRow): string =>
  getMaxText(createdAt, `${addDays(startsAt.slice(0, 10), -2)}T00:00:00.000Z`);

export const convertSchedules = async (transaction: Transaction): Promise<void> => {
  const timeColumns = 'medication_id AS medicationId, time, dose_thousandths / 1000.0 AS amount';
  const patternColumns = 'frequency_json AS frequencyJson, dose_unit AS doseUnit';
  const medications = await transaction.selectRows<MedicationRow>(
    `SELECT id, ${patternColumns}, start_date AS startDate, end_date AS endDate, status,
       dose_thousandths / 1000.0 AS amount, created_at AS createdAt,
       (SELECT MAX(date || 'T' || time) FROM as_needed_logs WHERE medication_id = medications.id)
         AS lastAsNeededAt
     FROM medications`,
  );
  const timeRows = await transaction.selectRows<TimeRow>(
    `SELECT ${timeColumns} FROM intake_times ORDER BY time`,
  );
  const scheduleRows = await transaction.selectRows<ScheduleRow>(
    `SELECT ${timeColumns}, ${patternColumns}, anchor_date AS startDate, first_date AS firstDate,
       last_date AS lastDate
     FROM intake_schedules ORDER BY time`,
  );
  const timesById = groupItems(timeRows, row => row.medicationId);
  const schedulesById = groupItems(scheduleRows, row => row.medicationId);

  for (const medication of medications) {
    const {id} = medication;
    const {versions, pauses} = convertMedication(
      medication,
      timesById.get(id) ?? [],
      schedulesById.get(id) ?? [],
    );
    const versionRows = versions
      .filter(({regimenJson}, index) => regimenJson !== versions[index - 1]?.regimenJson)
      .map(version => ({
        medication_id: id,
        starts_at: version.startsAt,
        regimen_json: version.regimenJson,
        saved_at: estimateSavedAt(version, medication),
      }));
    await insertRows(transaction, 'regimen_versions', versionRows);
    const pauseRows = pauses.map(pause => ({medication_id: id, ...pause}));
    await insertRows(transaction, 'medication_pauses', pauseRows);
  }
};
