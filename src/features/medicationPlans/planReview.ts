import type {ProductSummary} from '@apobell/contract/products';

import type {SqlReader} from '../../shared/database/database';
import type {LocalDate} from '../../shared/datetime/localDate';
import type {ZonedTime} from '../../shared/datetime/zonedTime';
import type {Profile} from '../profiles/profileRepository';
import type {MedicationPlan} from './medicationPlan';
import {hasOtherBirthDate, hasPatientName} from './patientMatching';
import type {PeriodTimes} from './periodTimes';
import {getRelatedNoteText} from './planRemarks';
import {
  findSavedPlan,
  listSourcedMedications,
  type SavedPlan,
  type SourcedMedication,
} from './planRepository';
import type {RowEdit} from './rowEdit';
import {matchRows} from './rowMatching';
import {reviewRow, type RowReview} from './rowReview';

/** By row index. */
export type RowEdits = Record<number, RowEdit | undefined>;

/** A plan with everything that the user chose in its review. */
export type PlanImport = {
  plan: MedicationPlan;
  products: ProductSummary[];
  profile: Profile;
  times: PeriodTimes;
  edits: RowEdits;
  /** By medication id: whether one that the plan omits is continued. */
  continuations: Record<string, boolean | undefined>;
};

export type ProfileRecords = {medications: SourcedMedication[]; savedPlan: SavedPlan | null};

export type OmittedMedication = {
  medication: SourcedMedication;
  /** True when the earlier plan listed it. */
  isRemoved: boolean;
  isContinued: boolean;
};

type PlanWarning = 'name' | 'birthDate' | 'olderPlan';

export type PlanReview = {
  rows: RowReview[];
  omissions: OmittedMedication[];
  warnings: PlanWarning[];
};

export const readProfileRecords = async (
  reader: SqlReader,
  profileId: string,
  now: ZonedTime,
): Promise<ProfileRecords> => ({
  medications: await listSourcedMedications(reader, {profileId}, now),
  savedPlan: await findSavedPlan(reader, profileId),
});

const listWarnings = ({plan, profile}: PlanImport, savedPlan: SavedPlan | null): PlanWarning[] => {
  const warnings: PlanWarning[] = [];
  if (!hasPatientName(profile, plan.patient)) {
    warnings.push('name');
  }
  if (hasOtherBirthDate(profile, plan.patient)) {
    warnings.push('birthDate');
  }
  if (plan.issuedAt && savedPlan?.issuedAt && plan.issuedAt < savedPlan.issuedAt) {
    warnings.push('olderPlan');
  }
  return warnings;
};

/** Describes what saving `planImport` would do to the profile's records. */
export const reviewPlan = (
  planImport: PlanImport,
  {medications, savedPlan}: ProfileRecords,
  today: LocalDate,
): PlanReview => {
  const {plan, products, profile, times, edits, continuations} = planImport;
  const resolvedRows = plan.rows.flatMap((row, rowIndex) =>
    row.kind === 'note' ? [] : {row, rowIndex, product: products.find(({id}) => id === row.pzn)},
  );
  const matches = matchRows(resolvedRows, medications);
  const matchedMedications = new Set(matches.values());
  return {
    rows: resolvedRows.map(resolvedRow =>
      reviewRow(resolvedRow, {
        profileId: profile.id,
        times,
        today,
        stored: matches.get(resolvedRow.rowIndex),
        edit: edits[resolvedRow.rowIndex],
        noteText: getRelatedNoteText(plan.rows, resolvedRow.rowIndex),
      }),
    ),
    omissions: medications
      .filter(medication => !matchedMedications.has(medication) && medication.status !== 'ended')
      .map(medication => {
        const isRemoved = medication.source?.isListed ?? false;
        return {medication, isRemoved, isContinued: continuations[medication.id] ?? !isRemoved};
      }),
    warnings: listWarnings(planImport, savedPlan),
  };
};
