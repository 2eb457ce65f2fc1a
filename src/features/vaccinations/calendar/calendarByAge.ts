import {groupItems} from '@apobell/contract/groupItems';
import type {CalendarRow, DiseaseCode, Recommendation} from '@apobell/contract/vaccines';

import {filterKnownDiseases} from '../diseases';

/** The diseases whose rows read the same at one age. */
export type CalendarEntry = {row: CalendarRow; diseaseCodes: DiseaseCode[]};

const MEAN_DAY_COUNTS = {weeks: 7, months: 365.25 / 12, years: 365.25};
const MAX_AGE = 1000;

const compareAges = ({age: first}: CalendarRow, {age: second}: CalendarRow): number =>
  first.from * MEAN_DAY_COUNTS[first.unit] - second.from * MEAN_DAY_COUNTS[second.unit] ||
  (first.to ?? MAX_AGE) * MEAN_DAY_COUNTS[first.unit] -
    (second.to ?? MAX_AGE) * MEAN_DAY_COUNTS[second.unit];

/** Returns one list of entries for each age range, youngest first. */
export const groupCalendarByAge = (
  recommendations: Recommendation[],
  section: 'regular' | 'catchUp',
): CalendarEntry[][] => {
  const items = recommendations
    .filter(({code}) => filterKnownDiseases([code]).length > 0)
    .flatMap(({code, calendar}) => calendar.map(row => ({code, row})))
    .filter(({row}) => (row.kind === 'catchUp') === (section === 'catchUp'))
    .sort((first, second) => compareAges(first.row, second.row));
  const ageGroups = groupItems(items, ({row: {age}}) => [age.unit, age.from, age.to].join());
  return [...ageGroups.values()].map(ageItems => {
    const doseGroups = groupItems(ageItems, ({row}) =>
      [row.kind, row.doseNumber, row.intervalYears, row.note?.de].join(),
    );
    return [...doseGroups.values()].map(doseItems => ({
      row: doseItems[0].row,
      diseaseCodes: filterKnownDiseases(doseItems.map(({code}) => code)),
    }));
  });
};
