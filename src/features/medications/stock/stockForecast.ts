import {addDays, type LocalDate} from '../../../shared/datetime/localDate';
import type {ClockReading} from '../../../shared/datetime/useCurrentTime';
import {listMedicationDoses} from '../intakes/dueDoses';
import type {Medication} from '../medication';
import {subtractThousandths, toThousandths} from '../thousandths';

const FORECAST_STEP_DAYS = 30;
const MAX_FORECAST_DAYS = 36 * FORECAST_STEP_DAYS;

/**
 * Returns the first date with a dose that the stock does not cover. Null without stock or a
 * running schedule, and when the stock lasts to the end of the course or for `MAX_FORECAST_DAYS`.
 */
export const getRunOutDate = (
  medication: Medication,
  {today, timeZone}: ClockReading,
): LocalDate | null => {
  const {stockCount, stockUnit, status} = medication;
  if (stockCount === null || status !== 'active') {
    return null;
  }
  let remainingThousandths = toThousandths(stockCount);
  for (let dayOffset = 0; dayOffset < MAX_FORECAST_DAYS; dayOffset += FORECAST_STEP_DAYS) {
    const startDate = addDays(today, dayOffset);
    const range = {startDate, endDate: addDays(startDate, FORECAST_STEP_DAYS - 1)};
    const doses = listMedicationDoses(medication, range, timeZone);
    for (const dose of doses.filter(({log, unit}) => !log && unit === stockUnit)) {
      remainingThousandths = subtractThousandths(remainingThousandths, toThousandths(dose.amount));
      if (remainingThousandths < 0) {
        return dose.date;
      }
    }
  }
  return null;
};
