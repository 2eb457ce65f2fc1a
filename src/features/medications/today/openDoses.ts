import type {SqlReader} from '../../../shared/database/database';
import {addDays, listDates, type LocalDate, MINUTE_MS} from '../../../shared/datetime/localDate';
import {toLocalDateTime, type ZonedTime} from '../../../shared/datetime/zonedTime';
import {isDueSinceCreation} from '../intakes/dayStatus';
import {type DueDose, listMedicationDoses} from '../intakes/dueDoses';
import type {Postponements} from '../intakes/postponements';
import type {Medication} from '../medication';
import {getScopeCondition} from '../medicationRepository';
import {findCurrentPhase} from '../medicationState';
import {getPhaseKind, listPhaseTimes} from '../regimen/phase';
import {MAX_GAP_DAYS} from '../regimen/phaseKind';
import {findPhaseSpan} from '../regimen/regimen';
import {
  getScheduledAt,
  getVersionAt,
  MAX_ZONE_OFFSET_DAYS,
  type Timeline,
} from '../timeline/timeline';
import {selectTimelines} from '../timeline/timelineRepository';
import type {DoseSlot} from './doseSlots';
import {
  isInOvernightPeriod,
  isPending,
  isStopped,
  type ListedDose,
  toListedDose,
} from './doseStatus';

/** A marked dose keeps its row for this long, so that a second tap cannot hit the next row. */
const MARK_RETENTION_MS = 2 * MINUTE_MS;

/** Most medications had a dose within two weeks, so a year is read only if that fails. */
const LOOKBACK_DAY_COUNTS = [14, MAX_GAP_DAYS];

const DAYS_PER_WEEK = 7;

type LastDose = {dose: DueDose; timeline: Timeline};

/** True from the dose's time until shortly after it is marked. */
const isOpen = (dose: ListedDose, currentTime: Date): boolean => {
  if (!dose.log) {
    return isPending(dose) && dose.dueAt <= currentTime;
  }
  const loggedAt = new Date(dose.log.loggedAt);
  return (
    dose.dueAt <= loggedAt &&
    Math.abs(currentTime.getTime() - loggedAt.getTime()) < MARK_RETENTION_MS
  );
};

/** A slot is listed whole until its last dose closes, so that its rows stay while they are marked. */
export const listOpenSlotDoses = (slots: DoseSlot<ListedDose>[], currentTime: Date): ListedDose[] =>
  slots
    .filter(({doses}) => doses.some(dose => isOpen(dose, currentTime)))
    .flatMap(({doses}) => doses.filter(dose => !isStopped(dose)));

/** True when the dose's phase has a dose on each day of the following week. */
const isTakenDaily = ({dose, timeline}: LastDose): boolean => {
  const scheduledAt = getScheduledAt(dose);
  const span = findPhaseSpan(getVersionAt(timeline, scheduledAt).regimen, scheduledAt);
  const week = {startDate: dose.scheduledDate, endDate: addDays(dose.scheduledDate, DAYS_PER_WEEK)};
  return listDates(week).every(
    date =>
      span && getPhaseKind(span.phase.kind).listDoses(span.phase, date, span.firstDate).length > 0,
  );
};

const isOnSchedule = (medication: Medication): boolean => {
  const phase = findCurrentPhase(medication);
  return medication.status === 'active' && phase !== undefined && listPhaseTimes(phase).length > 0;
};

/** Returns the latest dose whose time has passed, whether it is marked, hidden or neither. */
const findLastDose = async (
  reader: SqlReader,
  medication: Medication,
  today: LocalDate,
  {currentTime, timeZone}: ZonedTime,
): Promise<LastDose | undefined> => {
  const findInTimeline = (timeline: Timeline, startDate: LocalDate): LastDose | undefined => {
    const range = {startDate, endDate: today, includesHidden: true};
    const dose = listMedicationDoses(medication, range, timeZone, timeline)
      .filter(({dueAt}) => dueAt <= currentTime)
      .at(-1);
    return dose && {dose, timeline};
  };

  const yesterday = addDays(today, -1);
  const recentDose = findInTimeline(medication.timeline, yesterday);
  const creationDate = toLocalDateTime(new Date(medication.createdAt), timeZone).date;
  if (recentDose || creationDate >= yesterday || !isOnSchedule(medication)) {
    return recentDose;
  }
  for (const dayCount of LOOKBACK_DAY_COUNTS) {
    const timelines = await selectTimelines(
      reader,
      getScopeCondition({medicationId: medication.id}),
      {
        startDate: addDays(today, -dayCount - MAX_ZONE_OFFSET_DAYS),
        endDate: addDays(today, MAX_ZONE_OFFSET_DAYS),
      },
    );
    const timeline = timelines.get(medication.id);
    const lastDose = timeline && findInTimeline(timeline, addDays(today, -dayCount));
    if (lastDose) {
      return lastDose;
    }
  }
  return undefined;
};

/**
 * Returns the doses from before today that are still open, oldest first. The next dose of the same
 * medication closes one. That of a daily medication also closes overnight, unless it is postponed.
 */
export const listEarlierOpenDoses = async (
  reader: SqlReader,
  medications: Medication[],
  postponements: Postponements,
  now: ZonedTime,
): Promise<ListedDose[]> => {
  const {currentTime, timeZone} = now;
  const today = toLocalDateTime(currentTime, timeZone).date;
  const lastDoses = await Promise.all(
    medications.map(medication => findLastDose(reader, medication, today, now)),
  );
  return lastDoses
    .filter(lastDose => lastDose !== undefined)
    .filter(({dose}) => dose.date < today && isDueSinceCreation(dose))
    .map(({dose, timeline}) => ({dose: toListedDose(dose, postponements, currentTime), timeline}))
    .filter(({dose}) => isOpen(dose, currentTime))
    .filter(
      lastDose =>
        isInOvernightPeriod(lastDose.dose, currentTime) ||
        postponements.has(lastDose.dose.id) ||
        !isTakenDaily(lastDose),
    )
    .map(({dose}) => dose)
    .sort((first, second) => first.dueAt.getTime() - second.dueAt.getTime());
};
