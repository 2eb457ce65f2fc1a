import type {TFunction} from 'i18next';

import type {SqlReader} from '../../../shared/database/transaction';
import {addDays, DAY_MS, HOUR_MS} from '../../../shared/datetime/localDate';
import {toLocalDateTime} from '../../../shared/datetime/zonedTime';
import {formatDecimal} from '../../../shared/numbers/decimalFormat';
import {formatDose} from '../doseFormat';
import type {DoseUnit, Medication} from '../medication';
import type {PhaseOf} from '../regimen/phase';
import {fromThousandths, sumThousandths} from '../thousandths';
import {formatInstant} from '../timeline/timeFormat';
import {MAX_ZONE_OFFSET_DAYS} from '../timeline/timeline';
import {findAsNeededPhase, listAsNeededLogs} from './asNeededIntakes';

type Intake = {amount: number; timestamp: number};

export type PlannedIntake = {amount: number; takenAt: Date};

export type ExceededLimit =
  | {kind: 'interval'; minIntervalHours: number; otherTakenAt: Date}
  | {kind: 'amount'; maxAmount: number; totalAmount: number};

/** A dose that is logged afterwards also counts towards the 24 hours before each later one. */
const getLargestDayTotal = (intakes: Intake[], {timestamp}: Intake): number => {
  const isWithinDayBefore = (time: number, endTime: number): boolean =>
    endTime - DAY_MS < time && time <= endTime;
  const totals = intakes
    .filter(last => isWithinDayBefore(timestamp, last.timestamp))
    .map(last =>
      sumThousandths(intakes.filter(intake => isWithinDayBefore(intake.timestamp, last.timestamp))),
    );
  return fromThousandths(Math.max(...totals));
};

/** Includes scheduled doses from before a change to as-needed use. */
const listNearbyIntakes = async (
  reader: SqlReader,
  {id, timeline, currentRegimen}: Medication,
  phase: PhaseOf<'asNeeded'>,
  takenAt: Date,
): Promise<Intake[]> => {
  const {date} = toLocalDateTime(takenAt, 'UTC');
  const dayCount = Math.ceil((phase.minIntervalHours ?? 24) / 24) + MAX_ZONE_OFFSET_DAYS;
  const range = {startDate: addDays(date, -dayCount), endDate: addDays(date, dayCount)};
  const logs = [
    ...(await listAsNeededLogs(reader, {medicationId: id, ...range})),
    ...timeline.logs,
  ];
  return logs.flatMap(log =>
    log.takenAt === null
      ? []
      : {
          // A dose in a former unit counts as one usual dose.
          amount: log.unit === currentRegimen.doseUnit ? log.amount : phase.amount,
          timestamp: Date.parse(log.takenAt),
        },
  );
};

/** Returns the user's own limits that logging this dose would pass. */
export const listExceededLimits = async (
  reader: SqlReader,
  medication: Medication,
  {amount, takenAt}: PlannedIntake,
): Promise<ExceededLimit[]> => {
  const phase = findAsNeededPhase(medication);
  if (!phase) {
    return [];
  }
  const {minIntervalHours, maxAmountPer24Hours: maxAmount} = phase;
  const intake = {amount, timestamp: takenAt.getTime()};
  const otherIntakes = await listNearbyIntakes(reader, medication, phase, takenAt);
  const getDistanceMs = ({timestamp}: Intake): number => Math.abs(timestamp - intake.timestamp);
  const nearest = otherIntakes
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second))
    .at(0);
  const totalAmount = getLargestDayTotal([...otherIntakes, intake], intake);

  const limits: ExceededLimit[] = [];
  if (minIntervalHours !== null && nearest && getDistanceMs(nearest) < minIntervalHours * HOUR_MS) {
    limits.push({kind: 'interval', minIntervalHours, otherTakenAt: new Date(nearest.timestamp)});
  }
  if (maxAmount !== null && totalAmount > maxAmount) {
    limits.push({kind: 'amount', maxAmount, totalAmount});
  }
  return limits;
};

export const describeExceededLimit = (
  limit: ExceededLimit,
  unit: DoseUnit,
  timeZone: string,
  t: TFunction<'medications'>,
): string =>
  limit.kind === 'interval'
    ? t('asNeeded.intervalExceeded', {
        hours: formatDecimal(limit.minIntervalHours, t('languageCode')),
        time: formatInstant(limit.otherTakenAt, timeZone, t),
      })
    : t('asNeeded.amountExceeded', {
        maximum: formatDose({amount: limit.maxAmount, unit}, t),
        total: formatDose({amount: limit.totalAmount, unit}, t),
      });
