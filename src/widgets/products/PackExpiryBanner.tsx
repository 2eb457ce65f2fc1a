import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatDate} from '../../shared/datetime/dateFormat';
import type {LocalDate} from '../../shared/datetime/localDate';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {Banner} from '../../shared/ui/feedback/Banner';

type PackExpiryBannerProps = {expiryDate: LocalDate};

export const PackExpiryBanner = ({expiryDate}: PackExpiryBannerProps): ReactElement => {
  const {t, i18n} = useTranslation('scanner');
  const isExpired = expiryDate < useCurrentTime().today;
  const date = formatDate(expiryDate, 'medium', i18n.language);
  return isExpired ? (
    <Banner tone="danger" icon={CalendarX} message={t('expired', {date})} />
  ) : (
    <Banner icon={CalendarCheck} message={t('expiry', {date})} />
  );
};
