import {getNextLocalDateTime} from '../../../shared/datetime/nextLocalTime';
import {selectMedications} from '../../medications/medicationRepository';
import {isCourseOver} from '../../medications/medicationState';
import type {ReminderKindDefinition} from './reminderKind';

const REFILL_REMINDER_TIME = '09:00';

export const REFILL_KIND: ReminderKindDefinition = {
  category: 'oneTime',
  listOccurrences: async (reader, now) => {
    const condition = {sql: 'threshold_reached_at IS NOT NULL', parameters: []};
    return (await selectMedications(reader, condition, now)).flatMap(medication => {
      const {id, profileId, name} = medication;
      const occurrenceId = medication.thresholdReachedAt!;
      const reachedAt = {currentTime: new Date(occurrenceId), timeZone: now.timeZone};
      const dueTime = getNextLocalDateTime(REFILL_REMINDER_TIME, reachedAt);
      return isCourseOver(medication, dueTime.date)
        ? []
        : [{...dueTime, profileId, recordId: id, occurrenceId, getLabel: () => name}];
    });
  },
  getRoute: targets =>
    targets.length === 1
      ? {stack: 'root', screen: 'Refill', params: {medicationId: targets[0].recordId}}
      : {stack: 'health', screen: 'MedicationList'},
};
