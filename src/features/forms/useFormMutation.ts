import type {UseMutationResult} from '@tanstack/react-query';
import {useRef} from 'react';

import type {Services} from '../services/services';
import {usePersonalMutation} from '../storage/usePersonalMutation';

/**
 * A personal mutation whose `mutate` does nothing while the previous call runs: a second tap can
 * arrive before the render that disables the button, and the keyboard's key is never disabled.
 */
export const useFormMutation = <Input, Result>(
  runAction: (services: Services, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> => {
  const mutation = usePersonalMutation(runAction);
  const isRunning = useRef(false);
  return {
    ...mutation,
    mutate: (...parameters) => {
      if (isRunning.current) {
        return;
      }
      isRunning.current = true;
      const clearRunningFlag = (): void => {
        isRunning.current = false;
      };
      mutation.mutateAsync(...parameters).then(clearRunningFlag, clearRunningFlag);
    },
  };
};
