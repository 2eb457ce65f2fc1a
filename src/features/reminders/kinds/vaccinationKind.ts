import {toWallClockTime} from '../../../shared/datetime/wallClockTime';
import {VACCINATION_REMINDER_TIME} from '../../vaccinations/vaccination';
import {listOpenVaccinationReminders} from '../../vaccinations/vaccinationRepository';
import type {ReminderKindDefinition} from './reminderKind';

export const VACCINATION_KIND: ReminderKindDefinition = {
  category: 'oneTime',
  listOccurrences: async reader =>
    (await listOpenVaccinationReminders(reader)).map(({id, profileId, dueDate, title}) => {
      const dueTime = {date: dueDate, time: VACCINATION_REMINDER_TIME};
      return {
        ...dueTime,
        profileId,
        recordId: id,
        occurrenceId: toWallClockTime(dueTime),
        getLabel: () => title,
      };
    }),
  getRoute: () => ({stack: 'health', screen: 'Vaccinations'}),
};
