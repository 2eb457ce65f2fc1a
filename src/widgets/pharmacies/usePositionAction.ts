import {useTranslation} from 'react-i18next';

import {useExternalLinks} from '../../features/links/useExternalLinks';
import type {PositionControls} from '../../features/pharmacies/usePosition';
import type {Action} from '../../shared/ui/buttons/action';

/** Returns what the user can do about a missing position. */
export const usePositionAction = (controls: PositionControls): Action => {
  const {t} = useTranslation('pharmacies');
  const {openAppSettings} = useExternalLinks();
  return controls.position.kind === 'denied'
    ? {title: t('position.denied.action'), onPress: openAppSettings}
    : {title: t('position.unavailable.action'), onPress: controls.requestPosition};
};
