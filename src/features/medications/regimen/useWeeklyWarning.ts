import {useTranslation} from 'react-i18next';

import {useConfirmation} from '../../../shared/ui/overlays/ConfirmationProvider';
import {needsWeeklyWarning} from './weeklyRule';

type ConfirmFrequency = (...parameters: Parameters<typeof needsWeeklyWarning>) => Promise<boolean>;

/** The result resolves to true when the regimen needs no warning, or the user confirms it. */
export const useWeeklyWarning = (): ConfirmFrequency => {
  const {t} = useTranslation('medications', {keyPrefix: 'weeklyWarning'});
  const requestConfirmation = useConfirmation();
  return async (medication, isPrescribedWeekly) =>
    !needsWeeklyWarning(medication, isPrescribedWeekly) ||
    requestConfirmation({
      title: t('title'),
      message: t(isPrescribedWeekly ? 'planMessage' : 'message', {name: medication.name}),
      confirmTitle: t('confirm'),
    });
};
