import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useMemo, useState} from 'react';

import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import type {WallClockTime} from '../../shared/datetime/wallClockTime';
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
import {fetchPlanProducts, type PlanProducts} from './planProducts';
import {
  type PlanImport,
  type PlanReview,
  type PlanRowReview,
  type ProfileRecords,
  readProfileRecords,
  reviewPlan,
} from './planReview';
import type {Answers} from './rowQuestions';
import type {ConfirmedStarts} from './rowStart';

type PlanReviewState = {
  planImport: PlanImport;
  /** Undefined until the profile's records are read. */
  review?: PlanReview;
  recordsQuery: UseQueryResult<ProfileRecords>;
  productsQuery: UseQueryResult<PlanProducts>;
  setProfileId: (profileId: string) => void;
  setTimes: (times: PeriodTimes) => void;
  setAnswer: (questionId: string, answer: boolean) => void;
  confirmStart: (review: PlanRowReview, startsAt: WallClockTime) => void;
  setContinuation: (medicationId: string, isContinued: boolean) => void;
};

export const usePlanReview = ({pageTexts, edits}: MedicationPlanReviewParams): PlanReviewState => {
  const services = useServices();
  const now = useCurrentTime();
  const activeProfile = useActiveProfile();
  const profiles = useProfiles();
  const plan = useMemo(() => assemblePlan(pageTexts.map(parseMedicationPlan)), [pageTexts]);
  const [profileId, setProfileId] = useState(
    () => (findPatientProfile([activeProfile, ...profiles], plan.patient) ?? activeProfile).id,
  );
  const [times, setTimes] = useState(useSetting(PERIOD_TIMES_SETTING));
  const [continuations, setContinuations] = useState<PlanImport['continuations']>({});
  const [answers, setAnswers] = useState<Answers>({});
  const [confirmedStarts, setConfirmedStarts] = useState<ConfirmedStarts>({});
  const profile = profiles.find(({id}) => id === profileId) ?? activeProfile;

  const productsQuery = useQuery({
    queryKey: ['medicationPlanProducts', pageTexts],
    queryFn: () => fetchPlanProducts(services, plan),
    gcTime: 0,
  });
  const recordsQuery = usePersonalQuery(['medicationPlanRecords', profile.id], reader =>
    readProfileRecords(reader, profile.id, readZonedTime(services.clock)),
  );

  const products = productsQuery.data?.products;
  const planImport = useMemo(
    () => ({
      plan,
      products: products ?? [],
      profile,
      times,
      edits: edits ?? {},
      answers,
      confirmedStarts,
      continuations,
    }),
    [plan, products, profile, times, edits, answers, confirmedStarts, continuations],
  );
  const records = recordsQuery.data;
  const review = useMemo(
    () => records && reviewPlan(planImport, records, now),
    [planImport, records, now],
  );
  return {
    planImport,
    review,
    recordsQuery,
    productsQuery,
    setProfileId,
    setTimes,
    setAnswer: (questionId, answer) => setAnswers({...answers, [questionId]: answer}),
    confirmStart: ({medication: {id, regimen}}, startsAt) =>
      setConfirmedStarts({...confirmedStarts, [id]: {regimen, startsAt}}),
    setContinuation: (medicationId, isContinued) =>
      setContinuations({...continuations, [medicationId]: isContinued}),
  };
};
