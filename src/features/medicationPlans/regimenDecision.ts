import {getLastDate, hasSchedule, type Regimen} from '../medications/regimen/regimen';
import {setCourseEnd} from '../medications/regimen/regimenEdits';
import {hasSameFrequency, removeSchedule} from './planRegimen';
import type {QuestionKind} from './rowQuestions';

/** Records a question about `regimen` for the user, and returns its answer so far. */
export type AskQuestion = (kind: QuestionKind, regimen: Regimen) => boolean;

export type DecisionFacts = {
  /** The row's own dosing. It has no schedule when that cannot be read. */
  proposal: Regimen;
  /** Undefined for a new medication. */
  storedRegimen?: Regimen;
  /** The stored medication has ended, and the row starts it again. */
  isRestart: boolean;
  /** The earlier plan prescribed the same. */
  isDosingUnchanged: boolean;
  /** The row has advice that is not known to be harmless. */
  hasRemarks: boolean;
  /** Nothing says which medicine the row is. */
  isUnresolved: boolean;
};

const isPlainDaily = ({phases}: Regimen): boolean =>
  phases.length === 1 && phases[0].kind === 'daily';

const decideSchedule = (facts: DecisionFacts, askQuestion: AskQuestion): Regimen => {
  const {proposal, storedRegimen, isRestart, isDosingUnchanged, hasRemarks, isUnresolved} = facts;
  // A plan cannot state an interval, a cycle or phases, so a daily row may stand for one of them.
  const turnsDaily = storedRegimen && isPlainDaily(proposal) && !isPlainDaily(storedRegimen);
  const isCertain = hasSchedule(proposal) && !hasRemarks && !turnsDaily;

  if (storedRegimen && hasSchedule(storedRegimen) && !isRestart) {
    const mayStillApply = !isCertain && !hasSameFrequency(storedRegimen, proposal);
    if (isDosingUnchanged || (mayStillApply && askQuestion('storedSchedule', storedRegimen))) {
      return storedRegimen;
    }
  }
  const isAccepted =
    (isCertain && !isUnresolved) ||
    (hasSchedule(proposal) && askQuestion('proposedSchedule', proposal));
  return isAccepted ? proposal : removeSchedule(proposal);
};

/** Chooses between the stored schedule, the row's and none, for a row that the user has not edited. */
export const decideRegimen = (facts: DecisionFacts, askQuestion: AskQuestion): Regimen => {
  const regimen = decideSchedule(facts, askQuestion);
  // Unchanged remarks, such as `für 10 Tage`, are the likely source of the stored end.
  const isEndExplained = facts.isDosingUnchanged && facts.hasRemarks;
  const isEndUncertain = hasSchedule(regimen) && getLastDate(regimen) !== null && !isEndExplained;
  return isEndUncertain && askQuestion('continuation', regimen)
    ? setCourseEnd(regimen, {})
    : regimen;
};
