import {addDays, countDaysBetween} from '../../../shared/datetime/localDate';
import type {MedicationInput} from '../medication';
import {listRegimenDoses} from '../timeline/timelineDoses';
import {MAX_GAP_DAYS} from './phaseKind';
import {listPhaseSpans, type Regimen} from './regimen';

/** Substances and trade names. The two bisphosphonates are weekly only in these strengths. */
const WEEKLY_ONLY_PATTERNS = [
  /meth?oth?rexat|\bmtx|metex|lantarel|nordimet|jylamvo|trexject/i,
  /(alendron|fosamax)(.*\D)?70(?!\d)|fosavance|(risedron|actonel)(.*\D)?35(?!\d)/i,
  /ozempic|wegovy|dulaglutid|trulicity|tirzepatid|mounjaro/i,
];

export const namesWeeklyOnlyMedicine = (text: string): boolean =>
  WEEKLY_ONLY_PATTERNS.some(pattern => pattern.test(text));

/** True when any seven consecutive days have more than one intake day, also across phases. */
export const exceedsOneDayInSeven = (regimen: Regimen): boolean => {
  const {startDate} = regimen;
  const endDate = addDays(listPhaseSpans(regimen).at(-1)?.firstDate ?? startDate, MAX_GAP_DAYS);
  const doses = listRegimenDoses(regimen, {startDate, endDate});
  const dates = [...new Set(doses.map(dose => dose.scheduledDate))];
  return dates.slice(1).some((date, index) => countDaysBetween(dates[index], date) < 7);
};

/**
 * A weekly dose taken daily can be fatal, so the user must confirm such a regimen.
 * `isPrescribedWeekly` is true when a medication plan states that the medicine is weekly.
 */
export const needsWeeklyWarning = (
  {name, substances, regimen}: Pick<MedicationInput, 'name' | 'substances' | 'regimen'>,
  isPrescribedWeekly = false,
): boolean =>
  (isPrescribedWeekly || namesWeeklyOnlyMedicine([...substances, name].join(' '))) &&
  exceedsOneDayInSeven(regimen);
