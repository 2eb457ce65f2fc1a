import type {Product} from '@apobell/contract/products';
import PackageX from 'lucide-react-native/icons/package-x';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {formatDate} from '../../shared/datetime/dateFormat';
import {joinTexts} from '../../shared/text/joinTexts';
import {Banner} from '../../shared/ui/feedback/Banner';
import {Gutter} from '../../shared/ui/layout/Gutter';

type ShortageBannerProps = {shortage: NonNullable<Product['shortage']>};

export const ShortageBanner = ({shortage}: ShortageBannerProps): ReactElement => {
  const {t, i18n} = useTranslation('products');
  const {expectedEndDate, reason} = shortage;
  const startDate = formatDate(shortage.startDate, 'medium', i18n.language);
  const period = expectedEndDate
    ? t('shortage.period', {
        startDate,
        endDate: formatDate(expectedEndDate, 'medium', i18n.language),
      })
    : t('shortage.openPeriod', {startDate});
  const lines = [period, reason && t('shortage.reason', {reason}), t('shortage.advice')];

  return (
    <Gutter>
      <Banner
        tone="warning"
        icon={PackageX}
        title={t('shortage.title')}
        message={joinTexts(lines, '\n')}
      />
    </Gutter>
  );
};
