import type {UseMutationResult} from '@tanstack/react-query';
import {useRef} from 'react';

export type Submission<Input = void, Result = void> = UseMutationResult<Result, Error, Input> & {
  isBusy: boolean;
};

/**
 * Lets `mutation` succeed once: `mutate` does nothing until the previous call fails or `reset` is
 * called. A second tap can arrive after the first is saved and before the form has closed.
 */
export const useSubmitGuard = <Input, Result>(
  mutation: UseMutationResult<Result, Error, Input>,
): Submission<Input, Result> => {
  const isSubmitted = useRef(false);
  return {
    ...mutation,
    isBusy: mutation.isPending || mutation.isSuccess,
    mutate: (...parameters) => {
      if (!isSubmitted.current) {
        isSubmitted.current = true;
        mutation.mutateAsync(...parameters).catch(() => {
          isSubmitted.current = false;
        });
      }
    },
    reset: () => {
      isSubmitted.current = false;
      mutation.reset();
    },
  };
};
