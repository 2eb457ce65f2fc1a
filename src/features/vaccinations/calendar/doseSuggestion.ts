import type {VaccineCatalogue} from '@apobell/contract/vaccineCatalogue';
import type {CalendarRow} from '@apobell/contract/vaccines';

import type {LocalDate} from '../../../shared/datetime/localDate';
import type {Vaccination} from '../vaccination';
import {compareWithCalendar} from './calendarComparison';
import {addAgeUnits, isRowForAge} from './calendarDates';
import {type CountedDose, groupDosesByDisease} from './doseHistory';
import type {NextDose} from './primaryCourse';

export type ReminderSuggestion = NextDose & {
  /** The diseases that are due on `date`. */
  diseaseCodes: string[];
  /** The calendar names this seasonal dose only for older people. */
  isBelowSeasonalAge: boolean;
};

export type SuggestionContext = {
  /** The person's other records. */
  vaccinations: Vaccination[];
  birthDate: LocalDate | null;
  catalogue: VaccineCatalogue;
};

/** Every adult row of the calendar applies at this age. */
const ASSUMED_ADULT_AGE_YEARS = 75;

/**
 * Assumes an adult where the disease has a children's vaccine and `dose` is another. Otherwise
 * assumes that `dose` was given at the calendar's age for it.
 */
const estimateBirthDate = (
  dose: CountedDose,
  diseaseCode: string,
  {vaccines, recommendations}: VaccineCatalogue,
): LocalDate => {
  const childVaccines = vaccines.filter(
    ({isForChildren, diseaseCodes}) => isForChildren && diseaseCodes.includes(diseaseCode),
  );
  const isAdultVaccine =
    childVaccines.length > 0 && childVaccines.every(({code}) => code !== dose.vaccineCode);
  const row = recommendations
    .find(({code}) => code === diseaseCode)
    ?.calendar.filter(({kind}) => kind === 'primary')
    .slice(0, dose.ordinal)
    .at(-1);
  return row && !isAdultVaccine
    ? addAgeUnits(dose.date, -row.age.from, row.age.unit)
    : addAgeUnits(dose.date, -ASSUMED_ADULT_AGE_YEARS, 'years');
};

const listCalendarRows = (
  diseaseCodes: string[],
  {recommendations}: VaccineCatalogue,
): CalendarRow[] =>
  recommendations.filter(({code}) => diseaseCodes.includes(code)).flatMap(({calendar}) => calendar);

const isRepeatedEachSeason = ({season, intervalYears}: CalendarRow): boolean =>
  season !== undefined && intervalYears !== undefined;

/** Returns the calendar's next dose after `vaccination`, for its diseases that have no later entry. */
export const suggestReminder = (
  vaccination: Vaccination,
  {vaccinations, birthDate, catalogue}: SuggestionContext,
): ReminderSuggestion | null => {
  const {date} = vaccination;
  const openCodes = vaccination.diseaseCodes.filter(
    code => !vaccinations.some(other => other.date > date && other.diseaseCodes.includes(code)),
  );
  const history = [vaccination, ...vaccinations.filter(other => other.date <= date)];
  const firstDose = groupDosesByDisease(history).get(openCodes[0])?.[0];
  if (!firstDose) {
    return null;
  }
  // Risk groups repeat a seasonal vaccination at any age.
  const isSeasonal = listCalendarRows(openCodes, catalogue).every(isRepeatedEachSeason);
  const candidates = compareWithCalendar(
    {
      vaccinations: history,
      birthDate:
        birthDate && !isSeasonal
          ? birthDate
          : estimateBirthDate(firstDose, openCodes[0], catalogue),
      today: date,
    },
    catalogue.recommendations.filter(({code}) => openCodes.includes(code)),
  )
    .flatMap(({code, nextDose}) => (nextDose && nextDose.date > date ? [{code, nextDose}] : []))
    // A single standard dose depends on nothing but the real age.
    .filter(({nextDose: {row}}) => birthDate || row.kind !== 'standard' || row.season)
    .sort((first, second) => Date.parse(first.nextDose.date) - Date.parse(second.nextDose.date));
  if (candidates.length === 0) {
    return null;
  }
  const [{nextDose}] = candidates;
  const dueCandidates = candidates.filter(candidate => candidate.nextDose.date === nextDose.date);
  return {
    ...nextDose,
    diseaseCodes: dueCandidates.map(({code}) => code),
    isBelowSeasonalAge:
      isSeasonal && birthDate !== null && !isRowForAge(nextDose.row, birthDate, nextDose.date),
  };
};

/**
 * Returns the number that follows the earlier entries for the same diseases. There is none for a
 * seasonal vaccination, after an unnumbered booster, or where a later entry already has it.
 */
export const suggestDoseNumber = (
  vaccination: Vaccination,
  context: SuggestionContext,
): number | null => {
  const {diseaseCodes, date} = vaccination;
  const isSeasonal = listCalendarRows(diseaseCodes, context.catalogue).some(row => row.season);
  if (diseaseCodes.length === 0 || isSeasonal) {
    return null;
  }
  const series = context.vaccinations.filter(other =>
    other.diseaseCodes.some(code => diseaseCodes.includes(code)),
  );
  const earlierVaccinations = series.filter(other => other.date < date);
  const earlierDoses = groupDosesByDisease(earlierVaccinations);
  const previousDose = diseaseCodes
    .flatMap(code => earlierDoses.get(code)?.at(-1) ?? [])
    .sort((first, second) => second.ordinal - first.ordinal)
    .at(0);
  if (previousDose?.doseNumber === null) {
    const nextDose = suggestReminder(previousDose, {...context, vaccinations: earlierVaccinations});
    if (nextDose?.row.kind === 'booster') {
      return null;
    }
  }
  const doseNumber = (previousDose?.ordinal ?? 0) + 1;
  const isTaken = series.some(
    other => other.date >= date && other.doseNumber !== null && other.doseNumber <= doseNumber,
  );
  return isTaken ? null : doseNumber;
};
