import type {UseQueryResult} from '@tanstack/react-query';

import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import type {SavedPlan} from './planRepository';
import {findSavedPlan} from './planRepository';

export const useSavedPlan = (profileId: string): UseQueryResult<SavedPlan | null> =>
  usePersonalQuery(['savedMedicationPlan', profileId], reader => findSavedPlan(reader, profileId));
