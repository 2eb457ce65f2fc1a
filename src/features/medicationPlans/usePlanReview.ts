import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useMemo, useState} from 'react';

import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {readZonedTime} from '../../shared/datetime/zonedTime';
import {useServices} from '../core/services/ServicesContext';
import {useSetting} from '../core/settings/useSetting';
import {usePersonalQuery} from '../core/storage/usePersonalQuery';
import {useActiveProfile, useProfiles} from '../profiles/useProfiles';
import {parseMedicationPlan} from './medicationPlanParser';
import type {MedicationPlanReviewParams} from './medicationPlanRouteParams';
import {findPatientProfile} from './patientMatching';
import {PERIOD_TIMES_SETTING, type PeriodTimes} from './periodTimes';
import {assemblePlan} from './planPages';
import {fetchPlanProducts, listPlanPzns, type PlanProducts} from './planProducts';
import {
  type PlanImport,
  type PlanReview,
  type ProfileRecords,
  readProfileRecords,
  reviewPlan,
} from './planReview';

type PlanReviewState = {
  planImport: PlanImport;
  /** Undefined until the profile's records are read. */
  review?: PlanReview;
  recordsQuery: UseQueryResult<ProfileRecords>;
  productsQuery: UseQueryResult<PlanProducts>;
  setProfileId: (profileId: string) => void;
  setTimes: (times: PeriodTimes) => void;
  setContinuation: (medicationId: string, isContinued: boolean) => void;
};

export const usePlanReview = ({
  pageTexts,
  edits = {},
}: MedicationPlanReviewParams): PlanReviewState => {
  const services = useServices();
  const {today} = useCurrentTime();
  const activeProfile = useActiveProfile();
  const profiles = useProfiles();
  const plan = useMemo(() => assemblePlan(pageTexts.map(parseMedicationPlan)), [pageTexts]);
  const [profileId, setProfileId] = useState(
    () => (findPatientProfile([activeProfile, ...profiles], plan.patient) ?? activeProfile).id,
  );
  const [times, setTimes] = useState(useSetting(PERIOD_TIMES_SETTING));
  const [continuations, setContinuations] = useState<PlanImport['continuations']>({});
  const profile = profiles.find(({id}) => id === profileId) ?? activeProfile;

  const pzns = listPlanPzns(plan);
  const productsQuery = useQuery({
    queryKey: ['medicationPlanProducts', pzns],
    queryFn: () => fetchPlanProducts(services, pzns),
    gcTime: 0,
  });
  const recordsQuery = usePersonalQuery(['medicationPlanRecords', profile.id], reader =>
    readProfileRecords(reader, profile.id, readZonedTime(services.clock)),
  );

  const products = productsQuery.data?.products ?? [];
  const planImport = {plan, products, profile, times, edits, continuations};
  return {
    planImport,
    review: recordsQuery.data && reviewPlan(planImport, recordsQuery.data, today),
    recordsQuery,
    productsQuery,
    setProfileId,
    setTimes,
    setContinuation: (medicationId, isContinued) =>
      setContinuations({...continuations, [medicationId]: isContinued}),
  };
};
