import type {i18n} from 'i18next';

import type {SqlReader} from '../../../shared/database/database';
import {addDays, DAY_MS, type LocalDate, MINUTE_MS} from '../../../shared/datetime/localDate';
import {toLocalDateTime, type ZonedTime} from '../../../shared/datetime/zonedTime';
import {formatDose} from '../../medications/doseFormat';
import {type DueDose, findDueDose, listMedicationDoses} from '../../medications/intakes/dueDoses';
import {findNextDose} from '../../medications/intakes/nextDose';
import {canPostponeDose, listSnoozes} from '../../medications/intakes/postponements';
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

type DoseOccurrence = ReminderOccurrence & {dueAt: Date};

export const getDoseLabel = (dose: DueDose, translator: i18n): string =>
  `${dose.medication.name} (${formatDose(dose, translator.getFixedT(null, 'medications'))})`;

const toOccurrence = (dose: DueDose, postponedUntil: Date = dose.dueAt): DoseOccurrence => ({
  profileId: dose.profileId,
  recordId: dose.medicationId,
  occurrenceId: getScheduledAt(dose),
  date: dose.date,
  time: dose.time,
  dose: {amount: dose.amount, unit: dose.unit},
  // Travel to the west can move the due time past the postponement.
  dueAt: postponedUntil > dose.dueAt ? postponedUntil : dose.dueAt,
  getLabel: translator => getDoseLabel(dose, translator),
});

const needsReminder = (dose: DueDose): boolean => dose.reminderOn && canPostponeDose(dose);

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

/** A postponed dose can be of any date, and is reminded even if its reminder is off. */
const readPostponedOccurrences = async (
  reader: SqlReader,
  medications: Medication[],
  now: ZonedTime,
): Promise<Map<string, DoseOccurrence>> => {
  const occurrencesByDoseId = new Map<string, DoseOccurrence>();
  for (const snooze of await listSnoozes(reader, new Date(now.currentTime.getTime() - DAY_MS))) {
    const isInScope = medications.some(({id}) => id === snooze.medicationId);
    const dose = isInScope && (await findDueDose(reader, snooze, now));
    if (dose && canPostponeDose(dose)) {
      occurrencesByDoseId.set(dose.id, toOccurrence(dose, new Date(snooze.snoozedUntil)));
    }
  }
  return occurrencesByDoseId;
};

const listDoseOccurrences = async (
  reader: SqlReader,
  medications: Medication[],
  now: ZonedTime,
): Promise<DoseOccurrence[]> => {
  const today = toLocalDateTime(now.currentTime, now.timeZone).date;
  const range = {startDate: addDays(today, -1), endDate: addDays(today, PLANNED_DAY_COUNT)};
  const postponedOccurrences = await readPostponedOccurrences(reader, medications, now);
  const nearDoses = medications
    .flatMap(item => listMedicationDoses(item, range, now.timeZone))
    .filter(needsReminder);
  const laterDoses = listLaterDoses(medications, range.endDate, now.timeZone);
  // With no near dose, the later ones are planned, and the date after them shows that more follow.
  if (laterDoses.length > 0 && nearDoses.every(({dueAt}) => dueAt <= now.currentTime)) {
    laterDoses.push(...listLaterDoses(medications, laterDoses[0].date, now.timeZone));
  }
  const doses = [...nearDoses, ...laterDoses.filter(needsReminder)].filter(
    ({id}) => !postponedOccurrences.has(id),
  );
  return [...postponedOccurrences.values(), ...doses.map(dose => toOccurrence(dose))];
};

const getTodayRoute = (targets: ReminderTarget[]): ReminderRoute => {
  const [{date, profileId}] = targets;
  const scope = targets.every(target => target.profileId === profileId) ? 'profile' : 'family';
  return {stack: 'health', screen: 'Today', params: {date, scope}};
};

export const INTAKE_KIND: ReminderKindDefinition = {
  category: 'recurring',
  listOccurrences: async (reader, now) =>
    listDoseOccurrences(reader, await listMedications(reader, {}, now), now),
  getRoute: getTodayRoute,
};

export const FOLLOW_UP_KIND: ReminderKindDefinition = {
  category: 'followUp',
  listOccurrences: async (reader, now) => {
    const condition = {sql: 'has_follow_up_reminders = 1', parameters: []};
    const medications = await selectMedications(reader, condition, now);
    return (await listDoseOccurrences(reader, medications, now)).flatMap(occurrence =>
      FOLLOW_UP_DELAYS_MINUTES.map(delayMinutes => ({
        ...occurrence,
        dueAt: new Date(occurrence.dueAt.getTime() + delayMinutes * MINUTE_MS),
      })),
    );
  },
  getRoute: getTodayRoute,
};
