import type {SqlReader} from '../../shared/database/database';
import {addDays, DAY_MS, type LocalDate} from '../../shared/datetime/localDate';
import {toLocalDateTime} from '../../shared/datetime/zonedTime';
import {listMeasurementReminders} from '../diaries/measurementReminderRepository';
import {getDoseId, isScheduleDue} from '../medications/intakes/doseExpansion';
import {type DueDose, listDueDoses} from '../medications/intakes/dueDoses';
import {selectSchedules} from '../medications/intakes/scheduleRepository';
import {isPastEndDate, MAX_FREQUENCY_DAYS} from '../medications/medication';
import {selectMedications} from '../medications/medicationRepository';
import {listOpenVaccinationReminders} from '../vaccinations/vaccinationRepository';
import type {ReminderItem} from './reminder';
import {PLANNED_DAY_COUNT} from './reminderPlanner';
import {listSnoozes} from './snoozeRepository';

/** The time of refill and vaccination reminders. */
const MORNING_TIME = '09:00';

const findNextReminderDate = async (
  reader: SqlReader,
  startDate: LocalDate,
): Promise<LocalDate | undefined> => {
  const schedules = await selectSchedules(reader, {
    sql: 'medication_id IN (SELECT id FROM medications) AND last_date >= ? AND reminder_on = 1',
    parameters: [startDate],
  });
  const dueDates = schedules.flatMap(schedule => {
    const firstDate = schedule.firstDate > startDate ? schedule.firstDate : startDate;
    for (let dayOffset = 0; dayOffset <= MAX_FREQUENCY_DAYS; dayOffset++) {
      const date = addDays(firstDate, dayOffset);
      if (isScheduleDue(schedule, date)) {
        return [date];
      }
    }
    return [];
  });
  return dueDates.sort()[0];
};

/** A pause keeps today's earlier doses for marking, but their snoozes must not fire. */
const needsReminder = ({reminderOn, log, medication}: DueDose): boolean =>
  reminderOn && !log && medication.status === 'active';

/** Returns the doses of the first date after `endDate` that has an unmarked dose with a reminder. */
const listLaterDoses = async (reader: SqlReader, endDate: LocalDate): Promise<DueDose[]> => {
  const date = await findNextReminderDate(reader, addDays(endDate, 1));
  if (!date || date <= endDate) {
    return [];
  }
  const doses = await listDueDoses(reader, {startDate: date, endDate: date});
  return doses.some(dose => dose.reminderOn && !dose.log) ? doses : listLaterDoses(reader, date);
};

const listIntakeItems = async (
  reader: SqlReader,
  currentTime: Date,
  today: LocalDate,
): Promise<ReminderItem[]> => {
  const snoozes = await listSnoozes(reader, new Date(currentTime.getTime() - DAY_MS));
  const snoozeEnds = new Map(snoozes.map(snooze => [getDoseId(snooze), snooze.snoozedUntil]));
  const [startDate] = [addDays(today, -1), ...snoozes.map(snooze => snooze.date)].sort();
  const endDate = addDays(today, PLANNED_DAY_COUNT);
  const doses = await listDueDoses(reader, {startDate, endDate});
  return [...doses, ...(await listLaterDoses(reader, endDate))].filter(needsReminder).map(dose => ({
    kind: 'intake',
    profileId: dose.profileId,
    recordId: dose.medicationId,
    date: dose.date,
    time: dose.time,
    name: dose.medication.name,
    dose,
    snoozedUntil: snoozeEnds.get(dose.id),
  }));
};

const listMeasurementItems = async (
  reader: SqlReader,
  today: LocalDate,
): Promise<ReminderItem[]> => {
  const items: ReminderItem[] = [];
  for (const {profileId, diaryType, time} of await listMeasurementReminders(reader)) {
    for (let dayOffset = -1; dayOffset <= PLANNED_DAY_COUNT + 1; dayOffset++) {
      items.push({
        kind: 'measurement',
        profileId,
        recordId: diaryType,
        date: addDays(today, dayOffset),
        time,
      });
    }
  }
  return items;
};

const listRefillItems = async (reader: SqlReader, timeZone: string): Promise<ReminderItem[]> => {
  const medications = await selectMedications(reader, {
    sql: 'threshold_reached_at IS NOT NULL',
    parameters: [],
  });
  return medications.flatMap((medication): ReminderItem[] => {
    const {id, profileId, name, thresholdReachedAt} = medication;
    const reached = toLocalDateTime(new Date(thresholdReachedAt!), timeZone);
    const date = reached.time < MORNING_TIME ? reached.date : addDays(reached.date, 1);
    return isPastEndDate(medication, date)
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
    time: MORNING_TIME,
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
    ...(await listIntakeItems(reader, currentTime, today)),
    ...(await listMeasurementItems(reader, today)),
    ...(await listRefillItems(reader, timeZone)),
    ...(await listVaccinationItems(reader)),
  ];
};
