import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';

import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {getCurrentLocalDateTime} from '../../shared/datetime/zonedTime';
import {useFormMutation} from '../core/forms/useFormMutation';
import type {Submission} from '../core/forms/useSubmitGuard';
import {usePersonalMutation} from '../core/storage/usePersonalMutation';
import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import {setOrderDate} from '../medications/stock/stock';
import {listPractices, type Practice, setPractice, type StoredPractice} from './practiceRepository';
import {
  DEFAULT_WEEK_COUNT,
  listUnorderedMedications,
  readSupplyList,
  type SupplyList,
} from './supplyList';

type OrderChange = {medicationIds: string[]; isOrdered: boolean};

export const useSupplyList = (weekCount: number): UseQueryResult<SupplyList> => {
  const clockReading = useCurrentTime();
  return usePersonalQuery(
    ['supplyList', weekCount, clockReading],
    reader => readSupplyList(reader, weekCount, clockReading),
    {keepsPreviousData: true},
  );
};

/** Counts the medications that are due within the default period and not on order. */
export const useUnorderedCount = (): number =>
  useSupplyList(DEFAULT_WEEK_COUNT).data?.groups.flatMap(listUnorderedMedications).length ?? 0;

export const usePractices = (): UseQueryResult<StoredPractice[]> =>
  usePersonalQuery(['practices'], listPractices);

export const useSetPractice = (medicationId: string): Submission<Practice | null> =>
  useFormMutation(({database}, practice) =>
    database.runTransaction(transaction => setPractice(transaction, medicationId, practice)),
  );

export const useChangeOrders = (): UseMutationResult<void, Error, OrderChange> =>
  usePersonalMutation(({clock, database}, {medicationIds, isOrdered}) =>
    database.runTransaction(async transaction => {
      const orderDate = isOrdered ? getCurrentLocalDateTime(clock).date : null;
      for (const medicationId of medicationIds) {
        await setOrderDate(transaction, medicationId, orderDate);
      }
    }),
  );
