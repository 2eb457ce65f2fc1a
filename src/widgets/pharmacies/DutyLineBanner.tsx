import ExternalLink from 'lucide-react-native/icons/external-link';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useExternalLinks} from '../../features/links/useExternalLinks';
import type {DutyNotice} from '../../features/pharmacies/dutyNotice';
import {DUTY_SEARCH_URL, EMERGENCY_NUMBERS} from '../../features/pharmacies/emergencyNumbers';
import {Button} from '../../shared/ui/buttons/Button';
import {Banner} from '../../shared/ui/feedback/Banner';
import {Gutter} from '../../shared/ui/layout/Gutter';

type DutyLineBannerProps = {reason: DutyNotice};

/** Refers to the pharmacy duty line when the data cannot say who is on duty. */
export const DutyLineBanner = ({reason}: DutyLineBannerProps): ReactElement => {
  const {t} = useTranslation('pharmacies');
  const {dialNumber, openWebsite} = useExternalLinks();
  const number = EMERGENCY_NUMBERS.mobileDutyLine;
  return (
    <Gutter>
      <Banner
        tone="warning"
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
        action={{title: t('callNumber', {number}), onPress: () => dialNumber(number)}}
      />
      <Button
        title={t('openDutySearch')}
        icon={ExternalLink}
        variant="link"
        onPress={() => openWebsite(DUTY_SEARCH_URL)}
      />
    </Gutter>
  );
};
