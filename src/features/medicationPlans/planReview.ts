import type {ProductSummary} from '@apobell/contract/products';

import type {SqlReader} from '../../shared/database/database';
import {toLocalDateTime, type ZonedTime} from '../../shared/datetime/zonedTime';
import {listMedicineMatches} from '../medications/comparison/medicineComparison';
import type {Medication} from '../medications/medication';
import {getMedicationState} from '../medications/medicationState';
import type {Profile} from '../profiles/profileRepository';
import type {MedicationPlan} from './medicationPlan';
import {hasOtherBirthDate, hasPatientName} from './patientMatching';
import {addProductDetails} from './pendingLookups';
import type {PeriodTimes} from './periodTimes';
import {
  findSavedPlan,
  listSourcedMedications,
  type SavedPlan,
  type SourcedMedication,
} from './planRepository';
import {mergeSteps} from './planSteps';
import type {RowEdit} from './rowEdit';
import {matchRows, resolveRow} from './rowMatching';
import {type Answers, isUnanswered, type RowQuestion} from './rowQuestions';
import {reviewRow, type RowReview} from './rowReview';
import type {ConfirmedStarts, StartingRow} from './rowStart';

/** By row index. */
export type RowEdits = Record<number, RowEdit | undefined>;

/** A plan with everything that the user chose in its review. */
export type PlanImport = {
  plan: MedicationPlan;
  products: ProductSummary[];
  profile: Profile;
  times: PeriodTimes;
  edits: RowEdits;
  answers: Answers;
  confirmedStarts: ConfirmedStarts;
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

/** Another medicine on the list after saving that contains `substances` too. */
type SubstanceOverlap = {name: string; substances: string[]};

export type PlanRowReview = RowReview & StartingRow & {overlaps: SubstanceOverlap[]};

export type PlanReview = {
  rows: PlanRowReview[];
  omissions: OmittedMedication[];
  /** All of the profile's, ended ones included. */
  medications: Medication[];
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

const listOmissions = (
  unpaired: SourcedMedication[],
  {continuations}: PlanImport,
): OmittedMedication[] =>
  unpaired
    .filter(({status}) => status !== 'ended')
    .map(medication => {
      const isRemoved = medication.source?.isListed ?? false;
      return {medication, isRemoved, isContinued: continuations[medication.id] ?? !isRemoved};
    });

const listOverlaps = (
  review: RowReview,
  rows: RowReview[],
  continued: Medication[],
): SubstanceOverlap[] => {
  // One product in several rows is one prescription, such as a daily and an as-needed dose.
  const otherRows = rows.filter(
    other =>
      other !== review &&
      !other.notices.includes('ended') &&
      (!other.row.pzn || other.row.pzn !== review.row.pzn),
  );
  const others = [...continued, ...otherRows.map(({medication}) => medication)];
  return listMedicineMatches(review.medication, others).map(({medication, sharedSubstances}) => ({
    name: medication.name,
    substances: sharedSubstances,
  }));
};

/** Describes what saving `planImport` would do to the profile's records. */
export const reviewPlan = (
  planImport: PlanImport,
  records: ProfileRecords,
  now: ZonedTime,
): PlanReview => {
  const {plan, products, profile, times, edits, answers} = planImport;
  const today = toLocalDateTime(now.currentTime, now.timeZone).date;
  const medications = records.medications.map(stored => ({
    ...addProductDetails(stored, products),
    // Doses become due while the review is open.
    ...getMedicationState(stored.timeline, now),
  }));
  const resolvedRows = plan.rows.flatMap((row, rowIndex) =>
    row.kind === 'note' ? [] : resolveRow(row, rowIndex, products),
  );
  const rows = matchRows(mergeSteps(resolvedRows, medications), medications, answers).map(
    matchedRow =>
      reviewRow(matchedRow, {
        profileId: profile.id,
        planRows: plan.rows,
        times,
        today,
        answers,
        edit: edits[matchedRow.rowIndex],
      }),
  );
  const unpaired = medications.filter(({id}) => !rows.some(({stored}) => stored?.id === id));
  const omissions = listOmissions(unpaired, planImport);
  const continued = omissions.filter(item => item.isContinued).map(({medication}) => medication);
  const ended = unpaired.filter(medication => !continued.includes(medication));
  return {
    rows: rows.map(review => {
      const related = listMedicineMatches(review.medication, medications).map(
        match => match.medication,
      );
      return {
        ...review,
        overlaps: listOverlaps(review, rows, continued),
        predecessors: related.filter(medication => ended.includes(medication)),
        omitsPassedDoses: related.length > 0 || omissions.some(({isContinued}) => !isContinued),
      };
    }),
    omissions,
    medications,
    warnings: listWarnings(planImport, records.savedPlan),
  };
};

/** Returns the next question of each row. An answer can raise a further one. */
export const listOpenQuestions = ({rows}: PlanReview): RowQuestion[] =>
  rows.flatMap(({questions}) => questions.find(isUnanswered) ?? []);
