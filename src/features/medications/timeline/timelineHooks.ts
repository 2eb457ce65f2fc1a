import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';

import {readZonedTime} from '../../../shared/datetime/zonedTime';
import {useDependencies} from '../../../shared/dependencies/DependenciesContext';
import {usePersonalMutation} from '../../core/storage/usePersonalMutation';
import {usePersonalQuery} from '../../core/storage/usePersonalQuery';
import type {Medication} from '../medication';
import {listMedications} from '../medicationRepository';
import {getLatestRegimen} from '../medicationState';
import {listRegimenTimes, type Regimen} from '../regimen/regimen';
import {continueCourse} from './courseContinuation';
import {setRegimenTimeZone} from './homeTime';
import type {Timeline} from './timeline';
import {readRegimenHistory} from './timelineRepository';
import {useClockCheck} from './useClockCheck';

export const useRegimenHistory = (medicationId: string): UseQueryResult<Omit<Timeline, 'logs'>> =>
  usePersonalQuery(['regimenHistory', medicationId], reader =>
    readRegimenHistory(reader, medicationId),
  );

export const useContinueCourse = (medicationId: string): UseMutationResult<void, Error, Regimen> =>
  usePersonalMutation(({clock, database}, regimen) =>
    database.runTransaction(transaction =>
      continueCourse(transaction, medicationId, regimen, clock),
    ),
  );

/** The family's running medications that have intake times. */
export const useTimedMedications = (): UseQueryResult<Medication[]> => {
  const {clock} = useDependencies();
  return usePersonalQuery(['timedMedications'], async reader =>
    (await listMedications(reader, {}, readZonedTime(clock))).filter(
      medication =>
        medication.status === 'active' && listRegimenTimes(getLatestRegimen(medication)).length > 0,
    ),
  );
};

export type SetRegimenTimeZone = (medication: Medication, timeZone: string | null) => Promise<void>;

export const useSetRegimenTimeZone = (): SetRegimenTimeZone => {
  const checkClock = useClockCheck();
  const {mutate} = usePersonalMutation(
    ({clock, database}, {id, timeZone}: {id: string; timeZone: string | null}) =>
      database.runTransaction(transaction => setRegimenTimeZone(transaction, id, timeZone, clock)),
  );
  return async (medication, timeZone) => {
    if (await checkClock([medication])) {
      mutate({id: medication.id, timeZone});
    }
  };
};
