import type {UseQueryResult} from '@tanstack/react-query';

import type {SqlReader} from '../../shared/database/database';
import type {LocalDate} from '../../shared/datetime/localDate';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import {listDueDoses} from './intakes/dueDoses';
import {getMedicationStatus, type Medication, type MedicationStatus} from './medication';
import {getScopeCondition, type MedicationScope, selectMedications} from './medicationRepository';
import {getRunOutDate} from './stock/stockForecast';

export type MedicationOverview = {
  medication: Medication;
  status: MedicationStatus;
  runOutDate: LocalDate | null;
};

const listMedicationOverviews = async (
  reader: SqlReader,
  scope: MedicationScope,
  today: LocalDate,
): Promise<MedicationOverview[]> => {
  const medications = await selectMedications(reader, getScopeCondition(scope));
  const todayDoses = await listDueDoses(reader, {...scope, startDate: today, endDate: today});
  return medications.map(medication => ({
    medication,
    status: getMedicationStatus(medication, today),
    runOutDate: getRunOutDate(medication, todayDoses, today),
  }));
};

export const useMedicationOverviews = (
  scope: MedicationScope,
): UseQueryResult<MedicationOverview[]> => {
  const {today} = useCurrentTime();
  return usePersonalQuery(['medicationOverviews', scope, today], reader =>
    listMedicationOverviews(reader, scope, today),
  );
};
