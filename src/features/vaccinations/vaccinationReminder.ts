import {addDays, type LocalDate} from '../../shared/datetime/localDate';
import type {LocalDateTime} from '../../shared/datetime/zonedTime';
import {createRecordId} from '../../shared/identifiers/recordId';
import type {OverviewRow} from './calendar/calendarComparison';
import {getLatestDate} from './calendar/calendarDates';
import {VACCINATION_REMINDER_TIME, type VaccinationReminder} from './vaccination';

/** Returns the first date whose notification is still ahead. */
export const getFirstNotificationDate = ({date, time}: LocalDateTime): LocalDate =>
  time < VACCINATION_REMINDER_TIME ? date : addDays(date, 1);

/** Drafts a reminder for an overview row. It belongs to no record, so each row can have one. */
export const createRowReminder = (
  {lastDose, nextDose}: OverviewRow,
  fields: Pick<VaccinationReminder, 'profileId' | 'title' | 'diseaseCodes'>,
  localTime: LocalDateTime,
): VaccinationReminder => ({
  ...fields,
  id: createRecordId(),
  vaccinationId: null,
  dueDate: getLatestDate(getFirstNotificationDate(localTime), nextDose?.date),
  // A dose entered for today must not complete the reminder for the dose after it.
  createdDate: getLatestDate(localTime.date, lastDose && addDays(lastDose.date, 1)),
  isCompleted: false,
});

export const moveReminder = (
  reminder: VaccinationReminder,
  dueDate: LocalDate,
  today: LocalDate,
): VaccinationReminder => ({
  ...reminder,
  dueDate,
  createdDate: getLatestDate(today, reminder.createdDate),
});
