import type {UseQueryResult} from '@tanstack/react-query';

import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import {readVaccinationRecords, type VaccinationRecords} from './vaccinationRepository';

export const useVaccinationRecords = (profileId: string): UseQueryResult<VaccinationRecords> =>
  usePersonalQuery(['vaccinations', 'records', profileId], reader =>
    readVaccinationRecords(reader, profileId),
  );
