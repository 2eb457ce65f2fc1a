import type {UseQueryResult} from '@tanstack/react-query';

import type {LocalDate} from '../../shared/datetime/localDate';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import type {Medication} from './medication';
import {listMedications, type MedicationScope} from './medicationRepository';
import {getRunOutDate} from './stock/stockForecast';

export type MedicationOverview = {medication: Medication; runOutDate: LocalDate | null};

/** Refreshes each minute, since a planned change or a phase can start at any time. */
export const useMedicationOverviews = (
  scope: MedicationScope,
): UseQueryResult<MedicationOverview[]> => {
  const clockReading = useCurrentTime();
  return usePersonalQuery(
    ['medicationOverviews', scope, clockReading],
    async reader =>
      (await listMedications(reader, scope, clockReading)).map(medication => ({
        medication,
        runOutDate: getRunOutDate(medication, clockReading),
      })),
    {keepsPreviousData: true},
  );
};
