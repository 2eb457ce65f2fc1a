import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';

import type {ClockReading} from '../../../shared/datetime/useCurrentTime';
import {usePersonalMutation} from '../../core/storage/usePersonalMutation';
import {usePersonalQuery} from '../../core/storage/usePersonalQuery';
import {type DayStatuses, readDayStatuses} from './dayStatus';
import type {DoseKey, DoseQuery, DueDose} from './dueDoses';
import type {IntakeHistory} from './intakeHistory';
import {readIntakeHistory} from './intakeHistory';
import {correctIntakeTime} from './intakeLogging';
import {type IntakeMonth, type IntakeMonthQuery, readIntakeMonth} from './intakeMonth';
import {setIntakeReminder} from './intakeReminders';

export const useIntakeHistory = (
  query: DoseQuery,
  clockReading: ClockReading,
): UseQueryResult<IntakeHistory> =>
  usePersonalQuery(
    ['intakeHistory', query, clockReading],
    reader => readIntakeHistory(reader, query, clockReading),
    {keepsPreviousData: true},
  );

export const useIntakeMonth = (
  query: IntakeMonthQuery,
  clockReading: ClockReading,
): UseQueryResult<IntakeMonth> =>
  usePersonalQuery(
    ['intakeMonth', query, clockReading],
    reader => readIntakeMonth(reader, query, clockReading),
    {keepsPreviousData: true},
  );

export const useDayStatuses = (
  query: DoseQuery,
  clockReading: ClockReading,
): UseQueryResult<DayStatuses> =>
  usePersonalQuery(
    ['dayStatuses', query, clockReading],
    reader => readDayStatuses(reader, query, clockReading),
    {keepsPreviousData: true},
  );

export const useSetIntakeReminder = (): UseMutationResult<
  void,
  Error,
  {dose: DueDose; isOn: boolean}
> =>
  usePersonalMutation(({clock, database}, {dose, isOn}) =>
    database.runTransaction(transaction => setIntakeReminder(transaction, dose, isOn, clock)),
  );

export const useCorrectIntakeTime = (key: DoseKey): UseMutationResult<void, Error, Date> =>
  usePersonalMutation(({database}, takenAt) =>
    database.runTransaction(transaction => correctIntakeTime(transaction, key, takenAt)),
  );
