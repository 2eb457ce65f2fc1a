import {addDays} from '../../../shared/datetime/localDate';
import {toWallClockTime} from '../../../shared/datetime/wallClockTime';
import {toLocalDateTime} from '../../../shared/datetime/zonedTime';
import {listDueMeasurements} from '../../diaries/dueMeasurements';
import {PLANNED_DAY_COUNT, type ReminderKindDefinition} from './reminderKind';

export const MEASUREMENT_KIND: ReminderKindDefinition = {
  category: 'recurring',
  listOccurrences: async (reader, {currentTime, timeZone}) => {
    const today = toLocalDateTime(currentTime, timeZone).date;
    const range = {startDate: addDays(today, -1), endDate: addDays(today, PLANNED_DAY_COUNT + 1)};
    return (await listDueMeasurements(reader, range))
      .filter(({isLogged}) => !isLogged)
      .map(({profileId, diaryType, date, time}) => ({
        profileId,
        recordId: diaryType,
        occurrenceId: toWallClockTime({date, time}),
        date,
        time,
        getLabel: translator => translator.t(`types.${diaryType}`, {ns: 'diaries'}),
      }));
  },
  getRoute: () => ({stack: 'health', screen: 'Diaries'}),
};
