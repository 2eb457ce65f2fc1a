import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import {
  type ConfirmedStarts,
  type DosePreview,
  readDosePreview,
  type StartingRow,
} from './rowStart';

/** Undefined until it is read. */
export const useDosePreview = (
  row: StartingRow,
  confirmedStarts: ConfirmedStarts,
): DosePreview | undefined => {
  const now = useCurrentTime();
  return usePersonalQuery(
    ['medicationPlanDosePreview', row, confirmedStarts, now],
    reader => readDosePreview(reader, row, confirmedStarts, now),
    {keepsPreviousData: true},
  ).data;
};
