import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {TextSections} from '../../widgets/legal/TextSections';

export const PrivacyScreen = (): ReactElement => {
  const {t} = useTranslation('legal');
  return (
    <ScrollScreen title={t('privacy.title')}>
      <TextSections sections={t('privacy.sections', {returnObjects: true})} />
    </ScrollScreen>
  );
};
