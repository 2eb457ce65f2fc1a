import type {ProductSummary} from '@apobell/contract/products';
import {useState} from 'react';

import {readZonedTime} from '../../../shared/datetime/zonedTime';
import {usePersonalMutation} from '../../core/storage/usePersonalMutation';
import type {MedicationDraft} from '../form/medicationFormSchema';
import {listOverlaps, type MedicationMatch} from './packMatches';

export type OverlapCheck = {
  matches: MedicationMatch[];
  isQuestionOpen: boolean;
  /** Submits a draft that shares no substance, and otherwise opens the question. */
  checkDraft: (draft: MedicationDraft) => void;
  confirmDraft: () => void;
  closeQuestion: () => void;
};

export const useOverlapCheck = (
  product: ProductSummary | undefined,
  submitDraft: (draft: MedicationDraft) => void,
): OverlapCheck => {
  const [isQuestionOpen, setIsQuestionOpen] = useState(false);
  const lookup = usePersonalMutation(({clock, database}, draft: MedicationDraft) =>
    listOverlaps(database, draft, product, readZonedTime(clock)),
  );
  return {
    matches: lookup.data ?? [],
    isQuestionOpen,
    checkDraft: draft =>
      lookup.mutate(draft, {
        onSuccess: matches => (matches.length > 0 ? setIsQuestionOpen(true) : submitDraft(draft)),
      }),
    confirmDraft: () => {
      setIsQuestionOpen(false);
      if (lookup.variables) {
        submitDraft(lookup.variables);
      }
    },
    closeQuestion: () => setIsQuestionOpen(false),
  };
};
