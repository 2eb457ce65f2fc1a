import {getMonthRange, shiftMonth} from '../../shared/datetime/calendarMonth';
import type {LocalDate} from '../../shared/datetime/localDate';
import {getMaxText} from '../../shared/text/textOrder';
import type {StoredPack} from './cabinetRepository';

const PLANNED_MONTH_COUNT = 3;

type ExpiryMonth = {startDate: LocalDate; packs: StoredPack[]};

/**
 * Returns the next months at whose end a pack is expired. Each includes the packs of earlier months:
 * eye drops that are opened on the 2nd and last four weeks would otherwise be in no reminder.
 * `packs` is sorted by date.
 */
export const listExpiryMonths = (packs: StoredPack[], today: LocalDate): ExpiryMonth[] => {
  const earliestDate = packs[0]?.useByDate;
  if (!earliestDate) {
    return [];
  }
  return Array.from({length: PLANNED_MONTH_COUNT}, (_, index) => {
    const {startDate, endDate} = getMonthRange(shiftMonth(getMaxText(earliestDate, today), index));
    return {startDate, packs: packs.filter(({useByDate}) => useByDate && useByDate <= endDate)};
  });
};
