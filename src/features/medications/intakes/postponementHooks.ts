import type {UseMutationResult, UseQueryResult} from '@tanstack/react-query';

import {useCurrentTime} from '../../../shared/datetime/useCurrentTime';
import {readZonedTime} from '../../../shared/datetime/zonedTime';
import {usePersonalMutation} from '../../core/storage/usePersonalMutation';
import {usePersonalQuery} from '../../core/storage/usePersonalQuery';
import type {DueDose} from './dueDoses';
import {postponeDose, type Postponements, readPostponements} from './postponements';

/** Returns the postponements that are still ahead. */
export const usePostponements = (): UseQueryResult<Postponements> => {
  const {currentTime} = useCurrentTime();
  return usePersonalQuery(
    ['postponements', currentTime],
    reader => readPostponements(reader, currentTime),
    {keepsPreviousData: true},
  );
};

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
