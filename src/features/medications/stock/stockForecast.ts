import type {SqlReader} from '../../../shared/database/database';
import {addDays, type LocalDate} from '../../../shared/datetime/localDate';
import {getNextLocalDateTime} from '../../../shared/datetime/nextLocalTime';
import {getWallDate} from '../../../shared/datetime/wallClockTime';
import {toLocalDateTime, type ZonedTime} from '../../../shared/datetime/zonedTime';
import {findAsNeededPhase, listAsNeededLogs} from '../intakes/asNeededIntakes';
import {type DueDose, toDueDose} from '../intakes/dueDoses';
import type {Medication} from '../medication';
import {isCourseOver} from '../medicationState';
import {fromThousandths, subtractThousandths, sumThousandths, toThousandths} from '../thousandths';
import {getScheduledAt} from '../timeline/timeline';
import {listUnmarkedDoses, readExpectedThousandths} from './expectedStock';

export const REFILL_REMINDER_TIME = '09:00';

const FORECAST_STEP_DAYS = 30;
const MAX_FORECAST_DAYS = 36 * FORECAST_STEP_DAYS;

/** However low a threshold is, the reminder comes this long before the run-out date. */
export const MIN_LEAD_DAYS = 1;

const MIN_AS_NEEDED_DOSE_COUNT = 3;

export type StockForecast = {
  /** `stockCount` minus the unmarked doses since the last count, and at least 0. */
  expectedCount: number;
  /**
   * The date of the first coming dose that the expected stock does not cover. Null without a
   * running schedule, and when the stock lasts to the end of the course or for `MAX_FORECAST_DAYS`.
   */
  runOutDate: LocalDate | null;
  /** When a new pack is due, at `REFILL_REMINDER_TIME`. Not in the past; null when none is due. */
  refillDate: LocalDate | null;
  isLow: boolean;
};

const NO_REFILL = {runOutDate: null, refillDate: null, isLow: false};

/** Returns the first coming dose that leaves less than `limitThousandths`. */
const findDoseBelowLimit = (
  medication: Medication,
  expectedThousandths: number,
  limitThousandths: number,
  timeZone: string,
): DueDose | null => {
  const {timeline, timelineTime, stockUnit} = medication;
  let remainingThousandths = expectedThousandths;
  for (let dayOffset = 0; dayOffset < MAX_FORECAST_DAYS; dayOffset += FORECAST_STEP_DAYS) {
    const startDate = addDays(getWallDate(timelineTime), dayOffset);
    const range = {startDate, endDate: addDays(startDate, FORECAST_STEP_DAYS - 1)};
    const doses = listUnmarkedDoses(timeline, range, stockUnit);
    for (const dose of doses.filter(candidate => getScheduledAt(candidate) >= timelineTime)) {
      remainingThousandths = subtractThousandths(remainingThousandths, toThousandths(dose.amount));
      if (remainingThousandths < limitThousandths) {
        return toDueDose(dose, medication, timeZone);
      }
    }
  }
  return null;
};

/**
 * Returns the threshold as an amount, or null when it counts back from the run-out date. As-needed
 * use has no such date, so its days become the amount that was used in as many past days.
 */
const readThresholdThousandths = async (
  reader: SqlReader,
  medication: Medication,
  today: LocalDate,
): Promise<number | null> => {
  const {id, refillThreshold, refillLeadDays, stockUnit} = medication;
  if (refillThreshold !== null) {
    return toThousandths(refillThreshold);
  }
  const phase = findAsNeededPhase(medication);
  if (!phase) {
    return null;
  }
  const range = {startDate: addDays(today, -refillLeadDays), endDate: today};
  const logs = await listAsNeededLogs(reader, {medicationId: id, ...range});
  return Math.max(
    sumThousandths(logs.filter(({unit}) => unit === stockUnit)),
    MIN_AS_NEEDED_DOSE_COUNT * toThousandths(phase.amount),
  );
};

const forecastRefill = (
  medication: Medication,
  expectedThousandths: number,
  thresholdThousandths: number | null,
  now: ZonedTime,
): Omit<StockForecast, 'expectedCount'> => {
  const {currentTime, timeZone} = now;
  const today = toLocalDateTime(currentTime, timeZone).date;
  const findDoseBelow = (limitThousandths: number): DueDose | null =>
    findDoseBelowLimit(medication, expectedThousandths, limitThousandths, timeZone);
  const getReminderDateAfter = (instant: Date): LocalDate =>
    getNextLocalDateTime(REFILL_REMINDER_TIME, {currentTime: instant, timeZone}).date;

  const runOutDate = findDoseBelow(0)?.date ?? null;
  const coversCourse =
    runOutDate === null &&
    !findAsNeededPhase(medication) &&
    isCourseOver(medication, addDays(today, MAX_FORECAST_DAYS));
  if (coversCourse) {
    return NO_REFILL;
  }

  const hasAmountThreshold = thresholdThousandths !== null;
  const leadDays = hasAmountThreshold ? MIN_LEAD_DAYS : medication.refillLeadDays;
  const leadDate = runOutDate && addDays(runOutDate, -leadDays);
  const isLow =
    (hasAmountThreshold && expectedThousandths <= thresholdThousandths) ||
    (leadDate !== null && leadDate <= today);
  if (isLow) {
    return {runOutDate, refillDate: getReminderDateAfter(currentTime), isLow};
  }

  const thresholdDose = hasAmountThreshold ? findDoseBelow(thresholdThousandths + 1) : null;
  const thresholdDate = thresholdDose && getReminderDateAfter(thresholdDose.dueAt);
  const [refillDate = null] = [leadDate, thresholdDate].filter(date => date !== null).sort();
  return {runOutDate, refillDate, isLow};
};

/** Null when the stock is not tracked. */
export const readStockForecast = async (
  reader: SqlReader,
  medication: Medication,
  now: ZonedTime,
): Promise<StockForecast | null> => {
  if (medication.stockCount === null) {
    return null;
  }
  const expectedThousandths =
    medication.stockCount === 0
      ? 0
      : Math.max(await readExpectedThousandths(reader, medication, now), 0);
  const expectedCount = fromThousandths(expectedThousandths);
  if (medication.status !== 'active') {
    return {expectedCount, ...NO_REFILL};
  }
  const today = toLocalDateTime(now.currentTime, now.timeZone).date;
  const thresholdThousandths = await readThresholdThousandths(reader, medication, today);
  return {
    expectedCount,
    ...forecastRefill(medication, expectedThousandths, thresholdThousandths, now),
  };
};
