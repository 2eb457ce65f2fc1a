import type {UseQueryResult} from '@tanstack/react-query';

import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import type {VaccineChoice} from './vaccination';
import {
  listVaccinationsByEntry,
  readVaccinationRecords,
  type VaccinationRecords,
} from './vaccinationRepository';
import {selectRecentVaccines} from './vaccinePick';

export const useVaccinationRecords = (profileId: string): UseQueryResult<VaccinationRecords> =>
  usePersonalQuery(['vaccinations', 'records', profileId], reader =>
    readVaccinationRecords(reader, profileId),
  );

export const useRecentVaccines = (profileId: string): VaccineChoice[] =>
  usePersonalQuery(['vaccinations', 'recentVaccines', profileId], async reader =>
    selectRecentVaccines(await listVaccinationsByEntry(reader, profileId)),
  ).data ?? [];
