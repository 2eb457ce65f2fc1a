import {useReducer} from 'react';

import {MedicationPlanError, type MedicationPlanPage, type PlanFailure} from './medicationPlan';
import {parseMedicationPlan} from './medicationPlanParser';
import {addPlanPage} from './planPages';

type ScanState = {
  pages: (MedicationPlanPage & {text: string})[];
  failure?: PlanFailure;
  lastText?: string;
};

type PlanScan = ScanState & {
  isComplete: boolean;
  handleScan: (text: string) => void;
  restartScan: () => void;
};

const hasAllPages = ({pages}: ScanState): boolean => pages.length === pages[0]?.pageCount;

/** A null `text` discards the scanned pages. */
const reduceScan = (state: ScanState, text: string | null): ScanState => {
  if (text === null) {
    return {pages: []};
  }
  // The camera reports a code in every frame.
  if (text === state.lastText || hasAllPages(state)) {
    return state;
  }
  try {
    return {pages: addPlanPage(state.pages, {...parseMedicationPlan(text), text}), lastText: text};
  } catch (error) {
    const failure = error instanceof MedicationPlanError ? error.failure : 'damaged';
    return {pages: state.pages, failure, lastText: text};
  }
};

export const usePlanScan = (): PlanScan => {
  const [state, dispatch] = useReducer(reduceScan, {pages: []});
  return {
    ...state,
    isComplete: hasAllPages(state),
    handleScan: dispatch,
    restartScan: () => dispatch(null),
  };
};
