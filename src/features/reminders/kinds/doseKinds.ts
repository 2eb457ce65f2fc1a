import type {i18n} from 'i18next';

import type {SqlReader} from '../../../shared/database/database';
import {addDays, DAY_MS, type LocalDate, MINUTE_MS} from '../../../shared/datetime/localDate';
import {toLocalDateTime, type ZonedTime} from '../../../shared/datetime/zonedTime';
import {formatDose} from '../../medications/doseFormat';
import {type DueDose, findDueDose, listMedicationDoses} from '../../medications/intakes/dueDoses';
import {findNextDose} from '../../medications/intakes/nextDose';
import {isOutstandingDose} from '../../medications/intakes/outstandingDose';
import {
  getPostponedDueAt,
  listSnoozes,
  reachesNextDose,
  readPostponements,
} from '../../medications/intakes/postponements';
import type {Medication} from '../../medications/medication';
import {listMedications, selectMedications} from '../../medications/medicationRepository';
import {getScheduledAt} from '../../medications/timeline/timeline';
import {
  PLANNED_DAY_COUNT,
  type ReminderKindDefinition,
  type ReminderOccurrence,
  type ReminderRoute,
  type ReminderTarget,
} from './reminderKind';

const FOLLOW_UP_DELAYS_MINUTES = [15, 30, 60];

export const getDoseLabel = (dose: DueDose, translator: i18n): string =>
  `${dose.medication.name} (${formatDose(dose, translator.getFixedT(null, 'medications'))})`;

const toOccurrence = (dose: DueDose): ReminderOccurrence => ({
  profileId: dose.profileId,
  recordId: dose.medicationId,
  occurrenceId: getScheduledAt(dose),
  date: dose.date,
  time: dose.time,
  dose: {amount: dose.amount, unit: dose.unit},
  dueAt: dose.dueAt,
  getLabel: translator => getDoseLabel(dose, translator),
});

const needsReminder = (dose: DueDose): boolean => dose.reminderOn && isOutstandingDose(dose);

/** Returns the doses of the first date after `endDate` that has an unmarked dose with a reminder. */
const listLaterDoses = (
  medications: Medication[],
  endDate: LocalDate,
  timeZone: string,
): DueDose[] => {
  const [date] = medications
    .flatMap(item => findNextDose(item, addDays(endDate, 1), timeZone, needsReminder)?.date ?? [])
    .sort();
  return date && date > endDate
    ? medications.flatMap(item =>
        listMedicationDoses(item, {startDate: date, endDate: date}, timeZone),
      )
    : [];
};

/** The notification of a postponement that ended earlier is no longer displayed. */
const getEarliestPostponement = ({currentTime}: ZonedTime): Date =>
  new Date(currentTime.getTime() - DAY_MS);

/**
 * Returns the postponed doses of any date with their new `dueAt`, also those whose reminder is off.
 * Snooze or a later change can put the next dose first, which cancels the reminder.
 */
const listPostponedDoses = async (reader: SqlReader, now: ZonedTime): Promise<DueDose[]> => {
  const doses: DueDose[] = [];
  for (const snooze of await listSnoozes(reader, getEarliestPostponement(now))) {
    const dose = await findDueDose(reader, snooze, now);
    const until = new Date(snooze.snoozedUntil);
    if (dose && isOutstandingDose(dose) && !reachesNextDose(dose, until, now.timeZone)) {
      doses.push({...dose, dueAt: getPostponedDueAt(dose, until)});
    }
  }
  return doses;
};

/** Returns the doses that are reminded at their own time. */
const listScheduledDoses = async (
  reader: SqlReader,
  medications: Medication[],
  now: ZonedTime,
): Promise<DueDose[]> => {
  const today = toLocalDateTime(now.currentTime, now.timeZone).date;
  const range = {startDate: addDays(today, -1), endDate: addDays(today, PLANNED_DAY_COUNT)};
  const postponements = await readPostponements(reader, getEarliestPostponement(now));
  const nearDoses = medications
    .flatMap(item => listMedicationDoses(item, range, now.timeZone))
    .filter(needsReminder);
  const laterDoses = listLaterDoses(medications, range.endDate, now.timeZone);
  // With no near dose, the later ones are planned, and the date after them shows that more follow.
  if (laterDoses.length > 0 && nearDoses.every(({dueAt}) => dueAt <= now.currentTime)) {
    laterDoses.push(...listLaterDoses(medications, laterDoses[0].date, now.timeZone));
  }
  return [...nearDoses, ...laterDoses.filter(needsReminder)].filter(
    ({id}) => !postponements.has(id),
  );
};

const getTodayRoute = (targets: ReminderTarget[]): ReminderRoute => {
  const [{date, profileId}] = targets;
  const scope = targets.every(target => target.profileId === profileId) ? 'profile' : 'family';
  return {stack: 'health', screen: 'Today', params: {date, scope}};
};

export const INTAKE_KIND: ReminderKindDefinition = {
  category: 'recurring',
  listOccurrences: async (reader, now) => {
    const medications = await listMedications(reader, {}, now);
    return (await listScheduledDoses(reader, medications, now)).map(toOccurrence);
  },
  getRoute: getTodayRoute,
};

export const POSTPONED_KIND: ReminderKindDefinition = {
  category: 'recurring',
  listOccurrences: async (reader, now) => (await listPostponedDoses(reader, now)).map(toOccurrence),
  getRoute: getTodayRoute,
};

export const FOLLOW_UP_KIND: ReminderKindDefinition = {
  category: 'followUp',
  listOccurrences: async (reader, now) => {
    const condition = {sql: 'has_follow_up_reminders = 1', parameters: []};
    const medications = await selectMedications(reader, condition, now);
    const postponedDoses = await listPostponedDoses(reader, now);
    return [
      ...postponedDoses.filter(({medication}) => medication.hasFollowUpReminders),
      ...(await listScheduledDoses(reader, medications, now)),
    ].flatMap(dose =>
      FOLLOW_UP_DELAYS_MINUTES.map(delayMinutes => ({
        ...toOccurrence(dose),
        dueAt: new Date(dose.dueAt.getTime() + delayMinutes * MINUTE_MS),
      })),
    );
  },
  getRoute: getTodayRoute,
};
