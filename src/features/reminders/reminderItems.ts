import type {SqlReader} from '../../shared/database/database';
import {addDays, DAY_MS, type LocalDate} from '../../shared/datetime/localDate';
import {toLocalDateTime, type ZonedTime} from '../../shared/datetime/zonedTime';
import {listDueMeasurements} from '../diaries/dueMeasurements';
import {
  type DueDose,
  getDoseId,
  listDueDoses,
  listMedicationDoses,
} from '../medications/intakes/dueDoses';
import {findNextDose} from '../medications/intakes/nextDose';
import {listMedications, selectMedications} from '../medications/medicationRepository';
import {isCourseOver} from '../medications/medicationState';
import {MAX_ZONE_OFFSET_DAYS} from '../medications/timeline/timeline';
import {VACCINATION_REMINDER_TIME} from '../vaccinations/vaccination';
import {listOpenVaccinationReminders} from '../vaccinations/vaccinationRepository';
import type {ReminderItem} from './reminder';
import {PLANNED_DAY_COUNT} from './reminderPlanner';
import {listSnoozes} from './snoozeRepository';

/** The time of refill reminders. */
const MORNING_TIME = '09:00';

/** A pause keeps today's earlier doses for marking, but their snoozes must not fire. */
const needsReminder = ({reminderOn, log, medication}: DueDose): boolean =>
  reminderOn && !log && medication.status === 'active';

/** Returns the doses of the first date after `endDate` that has an unmarked dose with a reminder. */
const listLaterDoses = async (
  reader: SqlReader,
  endDate: LocalDate,
  now: ZonedTime,
): Promise<DueDose[]> => {
  const medications = await listMedications(reader, {}, now);
  const [date] = medications
    .flatMap(
      item => findNextDose(item, addDays(endDate, 1), now.timeZone, needsReminder)?.date ?? [],
    )
    .sort();
  return date && date > endDate
    ? medications.flatMap(item =>
        listMedicationDoses(item, {startDate: date, endDate: date}, now.timeZone),
      )
    : [];
};

const listIntakeItems = async (
  reader: SqlReader,
  now: ZonedTime,
  today: LocalDate,
): Promise<ReminderItem[]> => {
  const snoozes = await listSnoozes(reader, new Date(now.currentTime.getTime() - DAY_MS));
  const snoozeEnds = new Map(snoozes.map(snooze => [getDoseId(snooze), snooze.snoozedUntil]));
  const snoozedDates = snoozes.map(snooze => addDays(snooze.scheduledDate, -MAX_ZONE_OFFSET_DAYS));
  const [startDate] = [addDays(today, -1), ...snoozedDates].sort();
  const endDate = addDays(today, PLANNED_DAY_COUNT);
  const doses = await listDueDoses(reader, {startDate, endDate}, now);
  const laterDoses = await listLaterDoses(reader, endDate, now);
  return [...doses, ...laterDoses].filter(needsReminder).map(dose => ({
    kind: 'intake',
    profileId: dose.profileId,
    recordId: dose.medicationId,
    date: dose.date,
    time: dose.time,
    scheduledDate: dose.scheduledDate,
    scheduledTime: dose.scheduledTime,
    name: dose.medication.name,
    dose,
    snoozedUntil: snoozeEnds.get(dose.id),
  }));
};

const listMeasurementItems = async (
  reader: SqlReader,
  today: LocalDate,
): Promise<ReminderItem[]> => {
  const range = {startDate: addDays(today, -1), endDate: addDays(today, PLANNED_DAY_COUNT + 1)};
  return (await listDueMeasurements(reader, range))
    .filter(({isLogged}) => !isLogged)
    .map(({profileId, diaryType, date, time}) => ({
      kind: 'measurement',
      profileId,
      recordId: diaryType,
      date,
      time,
    }));
};

const listRefillItems = async (reader: SqlReader, now: ZonedTime): Promise<ReminderItem[]> => {
  const condition = {sql: 'threshold_reached_at IS NOT NULL', parameters: []};
  const medications = await selectMedications(reader, condition, now);
  return medications.flatMap((medication): ReminderItem[] => {
    const {id, profileId, name, thresholdReachedAt} = medication;
    const reached = toLocalDateTime(new Date(thresholdReachedAt!), now.timeZone);
    const date = reached.time < MORNING_TIME ? reached.date : addDays(reached.date, 1);
    return isCourseOver(medication, date)
      ? []
      : [{kind: 'refill', profileId, recordId: id, date, time: MORNING_TIME, name}];
  });
};

const listVaccinationItems = async (reader: SqlReader): Promise<ReminderItem[]> =>
  (await listOpenVaccinationReminders(reader)).map(({id, profileId, dueDate, title}) => ({
    kind: 'vaccination',
    profileId,
    recordId: id,
    date: dueDate,
    time: VACCINATION_REMINDER_TIME,
    name: title,
  }));

/**
 * Reads what is still open for all profiles. Intakes and measurements run from yesterday, whose
 * notifications may still be displayed, to the first date with any after the planned days.
 */
export const listReminderItems = async (
  reader: SqlReader,
  currentTime: Date,
  timeZone: string,
): Promise<ReminderItem[]> => {
  const today = toLocalDateTime(currentTime, timeZone).date;
  return [
    ...(await listIntakeItems(reader, {currentTime, timeZone}, today)),
    ...(await listMeasurementItems(reader, today)),
    ...(await listRefillItems(reader, {currentTime, timeZone})),
    ...(await listVaccinationItems(reader)),
  ];
};
