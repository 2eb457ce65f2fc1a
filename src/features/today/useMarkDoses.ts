import {useTranslation} from 'react-i18next';

import {formatDate} from '../../shared/datetime/dateFormat';
import {getCurrentLocalDateTime} from '../../shared/datetime/zonedTime';
import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {useConfirmation} from '../../shared/ui/overlays/ConfirmationProvider';
import type {DueDose, IntakeState} from '../intakes/dueDoses';
import {setDoseStates} from '../intakes/intakeLogging';
import {usePersonalMutation} from '../storage/usePersonalMutation';

/** `doses` are of one date. A `state` of null removes their mark. */
export type MarkDoses = (doses: DueDose[], state: IntakeState | null) => void;

export const useMarkDoses = (): MarkDoses => {
  const {t, i18n} = useTranslation('today');
  const {clock, screenReader} = useDependencies();
  const requestConfirmation = useConfirmation();
  const {mutate} = usePersonalMutation(({database}, [doses, state]: Parameters<MarkDoses>) =>
    database.runTransaction(transaction => setDoseStates(transaction, doses, state, clock)),
  );

  // Marking tomorrow's dose by mistake would cancel its reminder unnoticed.
  const confirmDate = async ({date}: DueDose): Promise<boolean> =>
    date <= getCurrentLocalDateTime(clock).date ||
    requestConfirmation({
      title: t('futureDose.title'),
      message: t('futureDose.message', {date: formatDate(date, 'weekdayAndDate', i18n.language)}),
      confirmTitle: t('futureDose.confirm'),
      variant: 'primary',
    });

  return async (doses, state) => {
    if (state === null || (await confirmDate(doses[0]))) {
      mutate([doses, state], {
        onSuccess: () => screenReader.announceText(t(`states.${state ?? 'unmarked'}`)),
      });
    }
  };
};
