import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import {type ConfirmedStarts, readRowOutlook, type RowOutlook, type StartingRow} from './rowStart';

/** Undefined until it is read. */
export const useRowOutlook = (
  row: StartingRow,
  confirmedStarts: ConfirmedStarts,
): RowOutlook | undefined => {
  const now = useCurrentTime();
  return usePersonalQuery(
    ['medicationPlanOutlook', row, confirmedStarts, now],
    reader => readRowOutlook(reader, row, confirmedStarts, now),
    {keepsPreviousData: true},
  ).data;
};
