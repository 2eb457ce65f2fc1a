import type {Transaction} from '../../../shared/database/database';
import {getMinuteOfDay, type LocalDate, type LocalTime} from '../../../shared/datetime/localDate';
import type {LocalDateTime} from '../../../shared/datetime/zonedTime';
import type {MedicationInput} from '../medication';

const listTimes = ({intakeTimes}: MedicationInput): LocalTime[] =>
  intakeTimes.map(({time}) => time);

const findNearestTime = (times: LocalTime[], target: LocalTime): LocalTime | undefined => {
  const getDistance = (time: LocalTime): number =>
    Math.abs(getMinuteOfDay(time) - getMinuteOfDay(target));
  return [...times].sort((first, second) => getDistance(first) - getDistance(second))[0];
};

/**
 * Moves each log after `today` whose time the edit removes to the nearest time that it adds.
 * Otherwise a dose that was taken ahead would be due again at its new time.
 */
export const moveFutureLogs = async (
  transaction: Transaction,
  stored: MedicationInput,
  edited: MedicationInput,
  today: LocalDate,
): Promise<void> => {
  const addedTimes = listTimes(edited).filter(time => !listTimes(stored).includes(time));
  const logs = await transaction.selectRows<LocalDateTime>(
    'SELECT date, time FROM intake_logs WHERE medication_id = ? AND date > ? ORDER BY date, time',
    [edited.id, today],
  );
  for (const log of logs.filter(({time}) => !listTimes(edited).includes(time))) {
    const unmarkedTimes = addedTimes.filter(
      time => !logs.some(other => other.date === log.date && other.time === time),
    );
    const newTime = findNearestTime(unmarkedTimes, log.time);
    if (newTime) {
      await transaction.executeStatement(
        'UPDATE intake_logs SET time = ? WHERE medication_id = ? AND date = ? AND time = ?',
        [newTime, edited.id, log.date, log.time],
      );
      log.time = newTime;
    }
  }
};
