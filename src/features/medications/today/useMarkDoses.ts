import {useTranslation} from 'react-i18next';

import {formatDate} from '../../../shared/datetime/dateFormat';
import {HOUR_MS} from '../../../shared/datetime/localDate';
import {getCurrentLocalDateTime} from '../../../shared/datetime/zonedTime';
import {useDependencies} from '../../../shared/dependencies/DependenciesContext';
import {useConfirmation} from '../../../shared/ui/overlays/ConfirmationProvider';
import {usePersonalMutation} from '../../core/storage/usePersonalMutation';
import type {DueDose} from '../intakes/dueDoses';
import {setDoseStates} from '../intakes/intakeLogging';
import type {IntakeState} from '../timeline/timeline';

/** Shortly after midnight, a dose this far ahead is easily mistaken for last evening's. */
const MAX_UNCONFIRMED_LEAD_MS = 18 * HOUR_MS;

/** `doses` are of one date and time. A `state` of null removes their mark. */
export type MarkDoses = (doses: DueDose[], state: IntakeState | null) => void;

export const useMarkDoses = (): MarkDoses => {
  const {t, i18n} = useTranslation('today');
  const {clock, screenReader} = useDependencies();
  const requestConfirmation = useConfirmation();
  const {mutate} = usePersonalMutation(({database}, [doses, state]: Parameters<MarkDoses>) =>
    database.runTransaction(transaction => setDoseStates(transaction, doses, state, clock)),
  );

  // Marking a later dose by mistake would cancel its reminder unnoticed.
  const confirmEarlyMark = async (dose: DueDose): Promise<boolean> => {
    const isLaterDate = dose.date > getCurrentLocalDateTime(clock).date;
    const leadMs = dose.dueAt.getTime() - clock.getCurrentTime().getTime();
    if (!isLaterDate && leadMs <= MAX_UNCONFIRMED_LEAD_MS) {
      return true;
    }
    return requestConfirmation({
      title: t(isLaterDate ? 'futureDose.title' : 'futureDose.tonightTitle'),
      message: isLaterDate
        ? t('futureDose.message', {date: formatDate(dose.date, 'weekdayAndDate', i18n.language)})
        : t('futureDose.tonightMessage', {time: dose.time}),
      confirmTitle: t('futureDose.confirm'),
      variant: 'primary',
    });
  };

  return async (doses, state) => {
    if (state === null || (await confirmEarlyMark(doses[0]))) {
      mutate([doses, state], {
        onSuccess: () => screenReader.announceText(t(`states.${state ?? 'overdue'}`)),
      });
    }
  };
};
