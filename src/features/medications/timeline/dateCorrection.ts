import type {Transaction} from '../../../shared/database/database';
import {addDays, type LocalDate, MAX_DATE} from '../../../shared/datetime/localDate';
import {MAX_WALL_CLOCK_TIME, type WallClockTime} from '../../../shared/datetime/wallClockTime';
import {getMaxText, getMinText} from '../../../shared/text/textOrder';
import type {Medication} from '../medication';
import {getLatestRegimen, getTimelineDate} from '../medicationState';
import {MAX_GAP_DAYS} from '../regimen/phaseKind';
import {
  getLastDate,
  hasSchedule,
  isSameRegimen,
  listPhaseSpans,
  type Regimen,
} from '../regimen/regimen';
import {setCourseEnd} from '../regimen/regimenEdits';
import {listRegimenDoses} from './timelineDoses';
import {deleteVersionsFrom, readRegimenHistory, writeVersion} from './timelineRepository';

/** True when `regimen` has an intake day, within both courses, that `former` does not have. */
const shiftsIntakeDays = (former: Regimen, regimen: Regimen): boolean => {
  const startDate = addDays(getMaxText(former.startDate, regimen.startDate), 1);
  const endDate = getMinText(
    addDays(startDate, MAX_GAP_DAYS),
    addDays(getLastDate(former) ?? MAX_DATE, -1),
  );
  const [formerDates, dates] = [former, regimen].map(item =>
    listRegimenDoses(item, {startDate, endDate}).map(dose => dose.scheduledDate),
  );
  return dates.some(date => !formerDates.includes(date));
};

/**
 * A start date that comes with other phases or intake days only says from when they count. That is
 * a change, so `chooseChangeStart` must keep it away from the last dose.
 */
const movesPastStart = (stored: Medication, regimen: Regimen): boolean => {
  const former = getLatestRegimen(stored);
  return (
    regimen.startDate !== former.startDate &&
    getMinText(regimen.startDate, former.startDate) < getTimelineDate(stored) &&
    isSameRegimen(regimen, {...regimen, phases: former.phases}) &&
    !shiftsIntakeDays(former, regimen)
  );
};

const movesPastEnd = (stored: Medication, regimen: Regimen): boolean => {
  const storedDate = getLastDate(getLatestRegimen(stored)) ?? MAX_DATE;
  const lastDate = getLastDate(regimen) ?? MAX_DATE;
  return lastDate !== storedDate && getMinText(lastDate, storedDate) < getTimelineDate(stored);
};

const getEnd = (regimen: Regimen): WallClockTime =>
  listPhaseSpans(regimen).at(-1)?.endsAt ?? MAX_WALL_CLOCK_TIME;

/** Returns which date of the edit could also be meant as a correction of past days. */
export const findCorrectableDate = (
  stored: Medication,
  regimen: Regimen,
): 'start' | 'end' | null => {
  if (!hasSchedule(regimen) || !hasSchedule(getLatestRegimen(stored))) {
    return null;
  }
  if (movesPastStart(stored, regimen)) {
    return 'start';
  }
  const isSameCourse = regimen.startDate === getLatestRegimen(stored).startDate;
  return isSameCourse && movesPastEnd(stored, regimen) ? 'end' : null;
};

/** Moves the start in every version of the course, so that each keeps its own amounts. */
const correctStart = async (
  transaction: Transaction,
  stored: Medication,
  startDate: LocalDate,
): Promise<void> => {
  const {versions} = await readRegimenHistory(transaction, stored.id);
  for (const version of versions) {
    const {regimen} = version;
    if (regimen.startDate === getLatestRegimen(stored).startDate) {
      const endsBeforeStart = regimen.endDate !== null && regimen.endDate < startDate;
      await writeVersion(transaction, stored.id, {
        ...version,
        regimen: endsBeforeStart ? {...regimen, phases: []} : {...regimen, startDate},
      });
    }
  }
};

/** Moves only the end. Other doses or intake days are a change, which starts like any other. */
const correctEnd = async (
  transaction: Transaction,
  stored: Medication,
  edited: Regimen,
  savedAt: string,
): Promise<void> => {
  const former = {...getLatestRegimen(stored), startDate: edited.startDate};
  const hasSameDoses = isSameRegimen(setCourseEnd(former, {}), setCourseEnd(edited, {}));
  const regimen = hasSameDoses ? edited : setCourseEnd(former, {endDate: getLastDate(edited)});
  const startsAt = getMinText(getEnd(getLatestRegimen(stored)), getEnd(edited));
  await deleteVersionsFrom(transaction, stored.id, startsAt);
  await writeVersion(transaction, stored.id, {startsAt, regimen, savedAt, formerName: null});
};

/** Applies the start and end of `regimen` to past days. No other action changes a past dose. */
export const correctPastDates = async (
  transaction: Transaction,
  stored: Medication,
  regimen: Regimen,
  savedAt: string,
): Promise<void> => {
  if (findCorrectableDate(stored, regimen) === null) {
    return;
  }
  if (movesPastStart(stored, regimen)) {
    await correctStart(transaction, stored, regimen.startDate);
  }
  if (movesPastEnd(stored, regimen)) {
    await correctEnd(transaction, stored, regimen, savedAt);
  }
};
