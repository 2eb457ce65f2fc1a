import type {UseQueryResult} from '@tanstack/react-query';

import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import {listMedicationOverviews, type MedicationOverview} from './medicationOverviews';
import type {MedicationScope} from './medicationRepository';

export type {MedicationOverview};

/** Refreshes each minute, since a dose can fall due and a change can start at any time. */
export const useMedicationOverviews = (
  scope: MedicationScope,
): UseQueryResult<MedicationOverview[]> => {
  const clockReading = useCurrentTime();
  return usePersonalQuery(
    ['medicationOverviews', scope, clockReading],
    reader => listMedicationOverviews(reader, scope, clockReading),
    {keepsPreviousData: true},
  );
};
