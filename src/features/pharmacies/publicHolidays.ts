import type {Pharmacy} from '@apobell/contract/pharmacies';
import {getHolidays, type Region} from 'feiertagejs';

import type {LocalDate} from '../../shared/datetime/localDate';

const STATE_CODES = new Set('BB BE BW BY HB HE HH MV NI NW RP SH SL SN ST TH'.split(' '));

const holidayDatesByRegionAndYear = new Map<string, Set<LocalDate>>();

/** Augsburg has a holiday of its own. An unknown `stateCode` gets the nationwide holidays. */
const getHolidayRegion = ({stateCode, town}: Pharmacy): Region => {
  if (stateCode === 'BY' && town === 'Augsburg') {
    return 'AUGSBURG';
  }
  return STATE_CODES.has(stateCode) ? (stateCode as Region) : 'BUND';
};

export const isPublicHoliday = (pharmacy: Pharmacy, date: LocalDate): boolean => {
  const region = getHolidayRegion(pharmacy);
  const year = date.slice(0, 4);
  let holidayDates = holidayDatesByRegionAndYear.get(region + year);
  if (!holidayDates) {
    // The library's `date` is noon UTC, whereas its `dateString` depends on the process time zone.
    holidayDates = new Set(
      getHolidays(year, region).map(holiday => holiday.date.toISOString().slice(0, 10)),
    );
    holidayDatesByRegionAndYear.set(region + year, holidayDates);
  }
  return holidayDates.has(date);
};
