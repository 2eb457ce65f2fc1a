import type {Pharmacy} from '@apobell/contract/pharmacies';
import {getHolidays, type HolidayType, type Region} from 'feiertagejs';

import type {LocalDate} from '../../shared/datetime/localDate';

const STATE_CODES = new Set('BB BE BW BY HB HE HH MV NI NW RP SH SL SN ST TH'.split(' '));

/** Holidays that a state has enacted for a single year. feiertagejs lacks them. */
const ONE_TIME_HOLIDAYS = [{stateCode: 'BE', date: '2028-06-17'}];

/** The Catholic parts of Thuringia (Eichsfeld, Geisa) and of Saxony (the Sorbian area). */
const CORPUS_CHRISTI_POSTCODE_PATTERN = /^(373\d\d|36419|99976|99988|02699|02997)$/;

/** Sorbian municipalities that share their postcode with ones that have no such holiday. */
const CORPUS_CHRISTI_TOWNS = new Set(
  'Crostwitz Nebelschütz Panschwitz-Kuckau Räckelwitz Radibor Ralbitz-Rosenthal'.split(' '),
);

/** The parts of Bavaria that have both Catholic and Protestant municipalities. */
const MIXED_CONFESSION_POSTCODE_PATTERN = /^(63|8[6-9]|9[0-25-7])/;

/** In Bavaria, Assumption Day is a holiday only where Catholics outnumber Protestants. */
const HAS_ASSUMPTION_DAY_BY_TOWN = new Map([
  ['Augsburg', true],
  ['Würzburg', true],
  ['Erlangen', false],
  ['Fürth', false],
  ['Nürnberg', false],
]);

const holidaysByRegionAndYear = new Map<string, Map<LocalDate, HolidayType>>();

/** Augsburg has a holiday of its own. An unknown `stateCode` gets the nationwide holidays. */
const getHolidayRegion = ({stateCode, town}: Pharmacy): Region => {
  if (stateCode === 'BY' && town === 'Augsburg') {
    return 'AUGSBURG';
  }
  return STATE_CODES.has(stateCode) ? (stateCode as Region) : 'BUND';
};

const findHoliday = (region: Region, date: LocalDate): HolidayType | undefined => {
  const year = date.slice(0, 4);
  let holidays = holidaysByRegionAndYear.get(region + year);
  if (!holidays) {
    // The library's `date` is noon UTC, whereas its `dateString` depends on the process time zone.
    holidays = new Map(
      getHolidays(year, region).map(holiday => [
        holiday.date.toISOString().slice(0, 10),
        holiday.name,
      ]),
    );
    holidaysByRegionAndYear.set(region + year, holidays);
  }
  return holidays.get(date);
};

const isBavarianAssumptionDay = ({stateCode}: Pharmacy, date: LocalDate): boolean =>
  stateCode === 'BY' && date.endsWith('-08-15');

const isMunicipalCorpusChristi = (
  {stateCode, postcode, town}: Pharmacy,
  date: LocalDate,
): boolean =>
  (stateCode === 'SN' || stateCode === 'TH') &&
  (CORPUS_CHRISTI_POSTCODE_PATTERN.test(postcode ?? '') || CORPUS_CHRISTI_TOWNS.has(town)) &&
  findHoliday('ALL', date) === 'FRONLEICHNAM';

/** An uncertain holiday counts as one, so that no closed pharmacy is shown as open. */
export const isPublicHoliday = (pharmacy: Pharmacy, date: LocalDate): boolean => {
  if (isBavarianAssumptionDay(pharmacy, date)) {
    return HAS_ASSUMPTION_DAY_BY_TOWN.get(pharmacy.town) ?? true;
  }
  return (
    findHoliday(getHolidayRegion(pharmacy), date) !== undefined ||
    isMunicipalCorpusChristi(pharmacy, date) ||
    ONE_TIME_HOLIDAYS.some(
      holiday => holiday.date === date && holiday.stateCode === pharmacy.stateCode,
    )
  );
};

/** True when `date` is a municipal holiday, and it is unknown whether `pharmacy.town` has it. */
export const isUncertainHoliday = (pharmacy: Pharmacy, date: LocalDate): boolean =>
  isBavarianAssumptionDay(pharmacy, date) &&
  !HAS_ASSUMPTION_DAY_BY_TOWN.has(pharmacy.town) &&
  (pharmacy.postcode === null || MIXED_CONFESSION_POSTCODE_PATTERN.test(pharmacy.postcode));
