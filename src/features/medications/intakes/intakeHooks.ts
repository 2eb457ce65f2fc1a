import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';

import type {ClockReading} from '../../../shared/datetime/useCurrentTime';
import {useFormMutation} from '../../core/forms/useFormMutation';
import type {Submission} from '../../core/forms/useSubmitGuard';
import {usePersonalMutation} from '../../core/storage/usePersonalMutation';
import {usePersonalQuery} from '../../core/storage/usePersonalQuery';
import {logAsNeededDose, undoAsNeededDose} from './asNeededIntakes';
import type {DoseQuery, DueDose} from './dueDoses';
import type {IntakeHistory} from './intakeHistory';
import {readIntakeHistory} from './intakeHistory';
import {setIntakeReminder} from './scheduleRepository';

export const useIntakeHistory = (
  query: DoseQuery,
  clockReading: ClockReading,
): UseQueryResult<IntakeHistory> =>
  usePersonalQuery(
    ['intakeHistory', query, clockReading],
    reader => readIntakeHistory(reader, query, clockReading),
    {keepsPreviousData: true},
  );

export const useSetIntakeReminder = (): UseMutationResult<
  void,
  Error,
  {dose: DueDose; isOn: boolean}
> =>
  usePersonalMutation(({database}, {dose, isOn}) =>
    database.runTransaction(transaction => setIntakeReminder(transaction, dose, isOn)),
  );

export const useLogAsNeededDose = (
  medicationId: string,
): Submission<{amount: number; takenAt: Date}, string> =>
  useFormMutation(({clock, database}, intake) =>
    database.runTransaction(transaction =>
      logAsNeededDose(transaction, {medicationId, ...intake}, clock),
    ),
  );

export const useUndoAsNeededDose = (): UseMutationResult<void, Error, string> =>
  usePersonalMutation(({clock, database}, logId) =>
    database.runTransaction(transaction => undoAsNeededDose(transaction, logId, clock)),
  );
