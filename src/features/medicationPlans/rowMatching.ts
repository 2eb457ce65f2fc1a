import {classifyDosageForm, type FormCategory} from '@apobell/contract/dosageForms';
import type {ProductSummary} from '@apobell/contract/products';

import {
  compareMedicines,
  type Medicine,
  type MedicineRelation,
} from '../medications/comparison/medicineComparison';
import {getLatestRegimen} from '../medications/medicationState';
import {listRegimenTimes} from '../medications/regimen/regimen';
import {exceedsOneDayInSeven, namesWeeklyOnlyMedicine} from '../medications/regimen/weeklyRule';
import {type PlanMedication} from './medicationPlan';
import {isWeeklyRow} from './planDosing';
import type {SourcedMedication} from './planRepository';
import {findRowName, getFormName, hasFallbackName, listRowSubstances} from './planWording';
import {
  type Answers,
  createQuestion,
  isAffirmed,
  type QuestionKind,
  type RowQuestion,
} from './rowQuestions';

export type ResolvedRow = {
  rowIndex: number;
  row: PlanMedication;
  product?: ProductSummary;
  /** Its `name` is empty when neither the plan nor the catalogue has one. */
  medicine: Medicine;
  /** Set by `mergeSteps`: the printed rows for which `row` stands. */
  steps?: PlanMedication[];
};

export type MatchedRow = ResolvedRow & {stored?: SourcedMedication; questions: RowQuestion[]};

type Matcher = (resolvedRow: ResolvedRow, medication: SourcedMedication) => boolean;

/** With a PZN, the form stays null until the catalogue was asked; see `listPendingLookups`. */
const findPlanFormCategory = (row: PlanMedication): FormCategory | null =>
  row.form && !row.pzn ? classifyDosageForm(getFormName(row)).formCategory : null;

export const resolveRow = (
  row: PlanMedication,
  rowIndex: number,
  products: ProductSummary[],
): ResolvedRow => {
  const product = products.find(({id}) => id === row.pzn);
  const medicine = {
    name: findRowName(row, product) ?? '',
    productId: row.pzn ?? null,
    substances: product?.baseSubstances.length ? product.baseSubstances : listRowSubstances(row),
    compositionKey: product?.compositionKey ?? null,
    formCategory: product?.formCategory ?? findPlanFormCategory(row),
  };
  return {rowIndex, row, product, medicine};
};

export const hasSameWording: Matcher = ({row}, {source}) =>
  row.pzn === source?.row.pzn &&
  row.name === source?.row.name &&
  JSON.stringify(row) === JSON.stringify(source?.row);

export const hasSamePzn: Matcher = ({row: {pzn}}, {productId, source}) =>
  pzn !== undefined && (pzn === productId || pzn === source?.row.pzn);

const hasSamePznAndSection: Matcher = (resolvedRow, medication) =>
  hasSamePzn(resolvedRow, medication) &&
  resolvedRow.row.sectionTitle === medication.source?.row.sectionTitle;

/** Two plans that prescribe by name, strength and form, with no PZN. */
const createPlanNameMatcher = (medications: SourcedMedication[]): Matcher => {
  const planNames = new Map(
    medications.map(({id, source}) => [id, source && findRowName(source.row)]),
  );
  return ({row, medicine}, {id, source}) =>
    !row.pzn &&
    !source?.row.pzn &&
    row.form === source?.row.form &&
    medicine.name === planNames.get(id);
};

const createRelationMatcher =
  (relation: MedicineRelation): Matcher =>
  ({medicine}, medication) => {
    const comparison = compareMedicines(medicine, medication);
    return comparison?.relation === relation && comparison.hasSameSubstances;
  };

const isTakenWeekly = (medication: SourcedMedication): boolean => {
  const regimen = getLatestRegimen(medication);
  return listRegimenTimes(regimen).length > 0 && !exceedsOneDayInSeven(regimen);
};

/** Without a name there is no substance to compare, but the user can read it on the sheet. */
const resemblesUnnamed: Matcher = ({row, medicine}, medication) => {
  if (medicine.name !== '' && !hasFallbackName(medication)) {
    return false;
  }
  const names = [medicine, medication].flatMap(({name, substances}) => [...substances, name]);
  const mayBeWeekly = isWeeklyRow(row) || namesWeeklyOnlyMedicine(names.join(' '));
  return row.reason === medication.reason || (mayBeWeekly && isTakenWeekly(medication));
};

const SAME_MEDICINE_MATCHERS = [
  createRelationMatcher('sameComposition'),
  createRelationMatcher('possiblySame'),
];

/**
 * Pairs rows with stored medications one to one. The strictest matcher runs over all rows first,
 * because one PZN can fill several rows, such as a daily and an as-needed one.
 */
export const matchRows = (
  resolvedRows: ResolvedRow[],
  medications: SourcedMedication[],
  answers: Answers,
): MatchedRow[] => {
  const rows: MatchedRow[] = resolvedRows.map(resolvedRow => ({...resolvedRow, questions: []}));
  const unmatched = new Set(medications);

  const askQuestion = (row: MatchedRow, stored: SourcedMedication, kind: QuestionKind): boolean => {
    if (row.questions.some(question => question.stored === stored)) {
      return false;
    }
    const regimen = getLatestRegimen(stored);
    const question = createQuestion({rowIndex: row.rowIndex, kind, stored, regimen}, answers);
    row.questions.push(question);
    return isAffirmed(question);
  };

  const pairRows = (
    candidates: SourcedMedication[],
    isMatch: Matcher,
    kind?: QuestionKind,
  ): void => {
    for (const row of rows.filter(({stored}) => !stored)) {
      row.stored = candidates.find(
        candidate =>
          unmatched.has(candidate) &&
          isMatch(row, candidate) &&
          (!kind || askQuestion(row, candidate, kind)),
      );
      if (row.stored) {
        unmatched.delete(row.stored);
      }
    }
  };

  const certainMatchers = [
    hasSameWording,
    hasSamePznAndSection,
    hasSamePzn,
    createPlanNameMatcher(medications),
  ];
  const listed = medications.filter(({source}) => source?.isListed);
  const current = medications.filter(({status}) => status !== 'ended');
  pairRows(listed, hasSameWording);
  certainMatchers.forEach(isMatch => pairRows(current, isMatch));
  SAME_MEDICINE_MATCHERS.forEach(isMatch => pairRows(current, isMatch, 'sameMedicine'));
  pairRows(current, createRelationMatcher('sharedSubstance'), 'replacement');
  pairRows(current, resemblesUnnamed, 'sameMedicine');
  // Ended medications come last: restarting one beside a current one would double the dose.
  certainMatchers.forEach(isMatch => pairRows(medications, isMatch));
  SAME_MEDICINE_MATCHERS.forEach(isMatch => pairRows(medications, isMatch, 'sameMedicine'));
  return rows;
};
