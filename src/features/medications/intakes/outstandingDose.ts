import {addDays, DAY_MS} from '../../../shared/datetime/localDate';
import {findPauseInForce, isCourseOver} from '../medicationState';
import {getPhaseKind, listPhaseTimes} from '../regimen/phase';
import {findPhaseSpan, hasSchedule} from '../regimen/regimen';
import {getScheduledAt} from '../timeline/timeline';
import {listTimelineDoses} from '../timeline/timelineDoses';
import type {DueDose} from './dueDoses';

/**
 * True for a passed dose whose medication was paused, ended or left without a schedule since.
 * `status` cannot tell: it is also `ended` for the last dose of a course just after midnight.
 */
const isStoppedDose = (dose: DueDose): boolean => {
  const {timeline, timelineTime, currentRegimen} = dose.medication;
  return (
    getScheduledAt(dose) < timelineTime &&
    (findPauseInForce(timeline, timelineTime) !== undefined ||
      !hasSchedule(currentRegimen) ||
      isCourseOver(dose.medication, dose.scheduledDate))
  );
};

/**
 * True when a regimen saved within a day after `dose` contradicts it: it has no fixed times, or its
 * first dose follows sooner than it allows between two intake days, as from daily to weekly.
 */
export const isSupersededDose = (dose: DueDose): boolean => {
  const {timeline} = dose.medication;
  const version = timeline.versions[timeline.versions.length - 1];
  if (version.startsAt <= getScheduledAt(dose)) {
    return false;
  }
  const ageAtSaveMs = Date.parse(version.savedAt) - dose.dueAt.getTime();
  const phase = findPhaseSpan(version.regimen, version.startsAt)?.phase;
  if (ageAtSaveMs < 0 || ageAtSaveMs >= DAY_MS || !phase) {
    return false;
  }
  if (listPhaseTimes(phase).length === 0) {
    return version.startsAt <= dose.medication.timelineTime;
  }
  const [nextDose] = listTimelineDoses(timeline, {
    startDate: addDays(dose.scheduledDate, 1),
    endDate: addDays(dose.scheduledDate, getPhaseKind(phase.kind).getShortestGapDays(phase) - 1),
  });
  return nextDose?.version === version;
};

/** True for an unmarked dose that still applies. Only such a dose is reminded or postponed. */
export const isOutstandingDose = (dose: DueDose): boolean =>
  !dose.log && !dose.hiddenBy && !isStoppedDose(dose) && !isSupersededDose(dose);
