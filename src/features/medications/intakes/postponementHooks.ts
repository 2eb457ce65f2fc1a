import type {UseMutationResult} from '@tanstack/react-query';

import {readZonedTime} from '../../../shared/datetime/zonedTime';
import {usePersonalMutation} from '../../core/storage/usePersonalMutation';
import type {DueDose} from './dueDoses';
import {postponeDose} from './postponements';

export const usePostponeDose = (): UseMutationResult<
  void,
  Error,
  {dose: DueDose; until: Date | null}
> =>
  usePersonalMutation(({clock, database}, {dose, until}) =>
    database.runTransaction(transaction =>
      postponeDose(transaction, dose, until, readZonedTime(clock)),
    ),
  );
