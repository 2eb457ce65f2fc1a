import {readZonedTime} from '../../shared/datetime/zonedTime';
import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import type {PlanMedication} from './medicationPlan';
import {listSourcedMedications} from './planRepository';

/** Returns the medication's row in the profile's latest plan, if it has one. */
export const useListedPlanRow = (medicationId: string | undefined): PlanMedication | undefined => {
  const {clock} = useDependencies();
  const {data} = usePersonalQuery(['medicationPlanRow', medicationId], async reader =>
    medicationId === undefined
      ? []
      : listSourcedMedications(reader, {medicationId}, readZonedTime(clock)),
  );
  const source = data?.[0]?.source;
  return source?.isListed ? source.row : undefined;
};
