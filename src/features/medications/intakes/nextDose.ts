import {addDays, type LocalDate} from '../../../shared/datetime/localDate';
import {MAX_WALL_CLOCK_TIME, splitWallClockTime} from '../../../shared/datetime/wallClockTime';
import {getMinText} from '../../../shared/text/textOrder';
import type {Medication} from '../medication';
import {MAX_GAP_DAYS} from '../regimen/phaseKind';
import {listPhaseSpans} from '../regimen/regimen';
import {findOpenPause, MAX_ZONE_OFFSET_DAYS, type Timeline} from '../timeline/timeline';
import {type DueDose, listMedicationDoses} from './dueDoses';

/** Most medications have a dose within days, so each longer range is searched only if that fails. */
const SEARCH_DAY_COUNTS = [2, 14, MAX_GAP_DAYS + 2 * MAX_ZONE_OFFSET_DAYS];

/** Returns the dates from which doses can appear after a gap of any length. */
const listOnsetDates = ({versions, pauses}: Timeline): LocalDate[] =>
  [
    ...versions.map(({startsAt}) => startsAt),
    ...versions.flatMap(({regimen}) => listPhaseSpans(regimen)).map(({startsAt}) => startsAt),
    ...pauses.map(({endsAt}) => endsAt),
  ]
    .map(time => addDays(splitWallClockTime(time).date, -MAX_ZONE_OFFSET_DAYS))
    .sort();

/** Returns the first unmarked dose from `firstDate` on that matches, however distant it is. */
export const findNextDose = (
  medication: Medication,
  firstDate: LocalDate,
  timeZone: string,
  isMatch: (dose: DueDose) => boolean,
): DueDose | undefined => {
  const {timeline} = medication;
  const openPause = findOpenPause(timeline);
  const stopDate = splitWallClockTime(openPause?.startsAt ?? MAX_WALL_CLOCK_TIME).date;
  const lastDate = addDays(stopDate, MAX_ZONE_OFFSET_DAYS);
  for (const startDate of [
    firstDate,
    ...listOnsetDates(timeline).filter(date => date > firstDate),
  ]) {
    for (const dayCount of SEARCH_DAY_COUNTS) {
      const endDate = getMinText(addDays(startDate, dayCount), lastDate);
      const doses = listMedicationDoses(medication, {startDate, endDate}, timeZone);
      const nextDose = doses.find(dose => !dose.log && isMatch(dose));
      if (nextDose) {
        return nextDose;
      }
    }
  }
  return undefined;
};
