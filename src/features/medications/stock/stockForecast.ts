import {addDays, type LocalDate} from '../../../shared/datetime/localDate';
import {listRegimenTimes} from '../intakes/doseExpansion';
import type {DueDose} from '../intakes/dueDoses';
import {getMedicationStatus, isPastEndDate, isRecurring, type Medication} from '../medication';
import {toThousandths} from '../thousandths';

const MAX_FORECAST_DAYS = 3 * 365;

const sumThousandths = (doses: {amount: number}[]): number =>
  doses.reduce((sum, dose) => sum + toThousandths(dose.amount), 0);

/**
 * Returns the first date with a dose that the stock does not cover. Null without stock or a
 * running schedule, and when the stock lasts to the end date or for `MAX_FORECAST_DAYS`.
 * `todayDoses` may include other medications' doses.
 */
export const getRunOutDate = (
  medication: Medication,
  todayDoses: DueDose[],
  today: LocalDate,
): LocalDate | null => {
  const {id, stockCount, frequency, doseUnit} = medication;
  const isRunning = isRecurring(frequency) && getMedicationStatus(medication, today) === 'active';
  if (stockCount === null || !isRunning) {
    return null;
  }
  const unmarkedDoses = todayDoses.filter(
    dose => dose.medicationId === id && dose.unit === doseUnit && !dose.log,
  );
  const lastDate = addDays(today, MAX_FORECAST_DAYS);
  let remainingThousandths = toThousandths(stockCount) - sumThousandths(unmarkedDoses);
  let date = today;
  while (remainingThousandths >= 0) {
    date = addDays(date, 1);
    if (date > lastDate || isPastEndDate(medication, date)) {
      return null;
    }
    remainingThousandths -= sumThousandths(listRegimenTimes(medication, date));
  }
  return date;
};
