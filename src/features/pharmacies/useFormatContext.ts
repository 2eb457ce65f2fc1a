import {useTranslation} from 'react-i18next';

import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import type {FormatContext} from './pharmacyFormat';

export const useFormatContext = (): FormatContext => {
  const {t, i18n} = useTranslation('pharmacies');
  const {currentTime} = useCurrentTime();
  return {t, language: i18n.language, currentTime};
};
