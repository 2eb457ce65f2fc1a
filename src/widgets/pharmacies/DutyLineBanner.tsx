import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useExternalLinks} from '../../features/links/useExternalLinks';
import type {DutyNotice} from '../../features/pharmacies/dutyNotice';
import {EMERGENCY_NUMBERS} from '../../features/pharmacies/emergencyNumbers';
import {Banner} from '../../shared/ui/feedback/Banner';
import {Gutter} from '../../shared/ui/layout/Gutter';

type DutyLineBannerProps = {reason: DutyNotice};

/** Refers to the pharmacy duty line when the data cannot say who is on duty. */
export const DutyLineBanner = ({reason}: DutyLineBannerProps): ReactElement => {
  const {t} = useTranslation('pharmacies');
  const {dialNumber} = useExternalLinks();
  const number = EMERGENCY_NUMBERS.dutyLine;
  return (
    <Gutter>
      <Banner
        tone="warning"
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
        action={{title: t('callNumber', {number}), onPress: () => dialNumber(number)}}
      />
    </Gutter>
  );
};
