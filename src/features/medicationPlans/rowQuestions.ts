import type {Regimen} from '../medications/regimen/regimen';
import type {SourcedMedication} from './planRepository';

/** Each is answered with yes or no. The values apply until then, and never add a dose. */
const DEFAULT_ANSWERS = {
  /** Is the row this stored medication? */
  sameMedicine: true,
  /** Does the row replace this stored medication of another strength or form? */
  replacement: true,
  /** Does the stored schedule still apply? */
  storedSchedule: false,
  /** Does the proposed schedule apply? */
  proposedSchedule: false,
  /** Does the medication continue after its stored end date? */
  continuation: false,
  /** Is a weekly medicine really prescribed on more than one day in seven? */
  weeklyException: false,
};

export type QuestionKind = keyof typeof DEFAULT_ANSWERS;

/** By question id. */
export type Answers = Record<string, boolean | undefined>;

type QuestionSubject = {
  rowIndex: number;
  kind: QuestionKind;
  stored?: SourcedMedication;
  /** The schedule that the question shows. */
  regimen: Regimen;
};

export type RowQuestion = QuestionSubject & {id: string; answer?: boolean};

/** The id includes the medication, so an answer never carries over to another one. */
export const createQuestion = (subject: QuestionSubject, answers: Answers): RowQuestion => {
  const id = [subject.rowIndex, subject.kind, subject.stored?.id].join('/');
  return {...subject, id, answer: answers[id]};
};

export const isAffirmed = ({kind, answer}: RowQuestion): boolean => answer ?? DEFAULT_ANSWERS[kind];

export const isUnanswered = ({answer}: RowQuestion): boolean => answer === undefined;
