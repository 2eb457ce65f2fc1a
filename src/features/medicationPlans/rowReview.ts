import type {LocalDate} from '../../shared/datetime/localDate';
import {createBlankMedication} from '../medications/blankMedication';
import {haveOtherStrengths} from '../medications/comparison/medicineComparison';
import type {MedicationInput} from '../medications/medication';
import {toMedicationInput} from '../medications/medicationState';
import {
  hasEndedBefore,
  hasSchedule,
  isSameRegimen,
  listRegimenTimes,
  type Regimen,
} from '../medications/regimen/regimen';
import {needsWeeklyWarning} from '../medications/regimen/weeklyRule';
import type {PlanRow} from './medicationPlan';
import type {PeriodTimes} from './periodTimes';
import {
  getDosingKey,
  getPlanDosing,
  isWeeklyRow,
  type PlanDosing,
  type UnscheduledReason,
} from './planDosing';
import {getPlanRegimen, hasSameDosage, hasSameFrequency, removeSchedule} from './planRegimen';
import {listConditions, listRelatedNotes, listRemarks} from './planRemarks';
import {getStepRegimen} from './planSteps';
import {getFallbackName} from './planWording';
import {type AskQuestion, decideRegimen, type DecisionFacts} from './regimenDecision';
import {applyRowDetails, isReplacement} from './rowDetails';
import {findEditedRegimen, type RowEdit} from './rowEdit';
import {hasSamePzn, hasSameWording, type MatchedRow} from './rowMatching';
import {type Answers, createQuestion, isAffirmed, isUnanswered} from './rowQuestions';

export type RowNotice =
  | 'unnamed'
  | 'scheduleStopped'
  | 'frequencyChanged'
  | 'differsFromPlan'
  | 'stockCleared'
  | 'paused'
  | 'ended';

type RowFacts = DecisionFacts & {
  dosingKey: string;
  /** The texts to show beside the proposed schedule. */
  remarks: string[];
  isStrengthChanged: boolean;
  /** Set while `proposal` has no schedule. */
  unscheduledReason?: UnscheduledReason;
  /** Prefills the form of a row that stands for several steps. */
  stepRegimen?: Regimen;
};

export type RowReview = MatchedRow &
  RowFacts & {
    change: 'added' | 'changed' | 'unchanged';
    /** What is saved. A new one has no `id` yet. */
    medication: MedicationInput;
    notices: RowNotice[];
  };

type RowContext = {
  profileId: string;
  planRows: PlanRow[];
  times: PeriodTimes;
  today: LocalDate;
  answers: Answers;
  edit?: RowEdit;
};

const collectFacts = (
  matchedRow: MatchedRow,
  details: MedicationInput,
  {planRows, times, today}: RowContext,
): RowFacts => {
  const {row, rowIndex, product, medicine, stored, steps} = matchedRow;
  const adviceRemarks = listRemarks(row, listRelatedNotes(planRows, rowIndex, details));
  const remarks = [...adviceRemarks, ...listConditions(row)];
  const hasRemarks = remarks.length > 0 || steps !== undefined;
  const dosingKey = getDosingKey(row, adviceRemarks);
  const isStrengthChanged =
    stored !== undefined &&
    (isReplacement(matchedRow) || haveOtherStrengths(stored.name, details.name));
  const isDosingUnchanged =
    stored?.source?.isListed === true &&
    stored.source.dosingKey === dosingKey &&
    !isStrengthChanged;
  // A course that is over and now listed without a limit keeps its end, to ask about it.
  const isNowLongTerm = hasEndedBefore(details.regimen, today) && !hasRemarks;
  const rowDosing = getPlanDosing(row, details, product);
  const isRestart =
    stored?.status === 'ended' && !isDosingUnchanged && !(isNowLongTerm && rowDosing.frequency);
  const dosing: PlanDosing = steps
    ? {doses: rowDosing.doses, frequency: null, unscheduledReason: 'steps'}
    : rowDosing;
  const base = isRestart
    ? {...details.regimen, startDate: today, startTime: '00:00', endDate: null}
    : details.regimen;
  const isKnownPack = stored && hasSamePzn(matchedRow, stored) && stored.substances.length > 0;
  const proposal = getPlanRegimen(matchedRow, dosing, base, times);
  return {
    proposal,
    stepRegimen: steps && getStepRegimen(steps, proposal.doseUnit, times, today),
    storedRegimen: stored && details.regimen,
    unscheduledReason: dosing.unscheduledReason,
    isUnresolved: medicine.name === '' && !isKnownPack,
    remarks,
    hasRemarks,
    dosingKey,
    isDosingUnchanged,
    isStrengthChanged,
    isRestart,
  };
};

const chooseRegimen = (
  {row, rowIndex, stored, questions: matchQuestions}: MatchedRow,
  details: MedicationInput,
  facts: RowFacts,
  {edit = {}, answers, today}: RowContext,
): Pick<MatchedRow, 'questions'> & {regimen: Regimen} => {
  const questions = [...matchQuestions];
  const askQuestion: AskQuestion = (kind, regimen) => {
    const question = createQuestion({rowIndex, kind, stored, regimen}, answers);
    questions.push(question);
    return isAffirmed(question);
  };
  const regimen = findEditedRegimen(edit, details, today) ?? decideRegimen(facts, askQuestion);
  const isAllowed =
    !needsWeeklyWarning({...details, regimen}, isWeeklyRow(row)) ||
    edit.isWeeklyException ||
    askQuestion('weeklyException', regimen);
  return {questions, regimen: isAllowed ? regimen : removeSchedule(regimen)};
};

export const reviewRow = (matchedRow: MatchedRow, context: RowContext): RowReview => {
  const {row, stored} = matchedRow;
  const {profileId, edit, today} = context;
  const base = stored ? toMedicationInput(stored) : createBlankMedication(profileId, today);
  const details = applyRowDetails(matchedRow, base, edit?.name);
  const facts = collectFacts(matchedRow, details, context);
  const {regimen, questions} = chooseRegimen(matchedRow, details, facts, context);

  const clearsStock =
    stored !== undefined &&
    stored.stockCount !== null &&
    (regimen.doseUnit !== stored.stockUnit || facts.isStrengthChanged);
  const medication: MedicationInput = {
    ...details,
    regimen,
    hasIntakeReminders: edit?.hasIntakeReminders ?? base.hasIntakeReminders,
    ...(clearsStock && {stockCount: null, refillThreshold: null, refillReminder: false}),
  };

  const continuesCourse = hasEndedBefore(base.regimen, today) && !hasEndedBefore(regimen, today);
  const isAdded = !stored || facts.isRestart || continuesCourse;
  const hasNewFrequency =
    !isAdded && hasSchedule(base.regimen) && !hasSameFrequency(base.regimen, regimen);
  const isComparable = hasSchedule(regimen) && hasSchedule(facts.proposal) && !facts.hasRemarks;
  const noticeConditions: [RowNotice, boolean][] = [
    ['scheduleStopped', hasNewFrequency && !hasSchedule(regimen)],
    ['frequencyChanged', hasNewFrequency && listRegimenTimes(regimen).length > 0],
    ['differsFromPlan', isComparable && !hasSameDosage(regimen, facts.proposal)],
    ['stockCleared', clearsStock],
    ['unnamed', details.name === getFallbackName(row)],
    ['paused', !isAdded && stored?.status === 'paused'],
    ['ended', !isAdded && stored?.status === 'ended'],
  ];
  const isUnchanged =
    isSameRegimen(base.regimen, regimen) &&
    !facts.isStrengthChanged &&
    (!stored?.source || hasSameWording(matchedRow, stored));
  const storedChange = isUnchanged ? 'unchanged' : 'changed';
  return {
    ...matchedRow,
    ...facts,
    questions,
    change: isAdded ? 'added' : storedChange,
    medication,
    notices: noticeConditions.filter(([, applies]) => applies).map(([notice]) => notice),
  };
};

/** While the pairing is in question, the stored name would suggest the answer. */
export const getRowTitle = ({row, medicine, medication, questions}: RowReview): string =>
  questions.find(isUnanswered)?.kind === 'sameMedicine'
    ? medicine.name || getFallbackName(row)
    : medication.name;
