import type {Services} from '../services/services';
import {usePersonalMutation} from '../storage/usePersonalMutation';
import {type Submission, useSubmitGuard} from './useSubmitGuard';

/** A personal mutation that saves a form once. */
export const useFormMutation = <Input, Result>(
  runAction: (services: Services, input: Input) => Promise<Result>,
): Submission<Input, Result> => useSubmitGuard(usePersonalMutation(runAction));
