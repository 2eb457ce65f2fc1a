import {getNextLocalDateTime} from '../../../shared/datetime/nextLocalTime';
import {selectMedications} from '../../medications/medicationRepository';
import {readStockForecast, REFILL_REMINDER_TIME} from '../../medications/stock/stockForecast';
import type {ReminderKindDefinition, ReminderOccurrence} from './reminderKind';

const HAS_REMINDER = {sql: 'refill_reminder = 1 AND stock_thousandths IS NOT NULL', parameters: []};

export const REFILL_KIND: ReminderKindDefinition = {
  category: 'oneTime',
  listOccurrences: async (reader, now) => {
    const time = REFILL_REMINDER_TIME;
    const occurrences: ReminderOccurrence[] = [];
    for (const medication of await selectMedications(reader, HAS_REMINDER, now)) {
      const {id, profileId, name, refillArmedAt, thresholdReachedAt} = medication;
      const refillDate = (await readStockForecast(reader, medication, now))?.refillDate;
      if (refillDate) {
        occurrences.push({
          profileId,
          recordId: id,
          occurrenceId: refillArmedAt,
          date: thresholdReachedAt
            ? getNextLocalDateTime(time, {...now, currentTime: new Date(thresholdReachedAt)}).date
            : refillDate,
          time,
          getLabel: () => name,
        });
      }
    }
    return occurrences;
  },
  getRoute: targets =>
    targets.length === 1
      ? {stack: 'root', screen: 'Refill', params: {medicationId: targets[0].recordId}}
      : {stack: 'root', screen: 'Prescriptions'},
};
