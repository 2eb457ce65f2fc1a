import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {PrivacyContact} from '../../widgets/legal/PrivacyContact';
import {TextSections} from '../../widgets/legal/TextSections';

export const PrivacyScreen = (): ReactElement => {
  const {t} = useTranslation('legal');
  const {publisher} = useDependencies();
  return (
    <ScrollScreen title={t('privacy.title')}>
      <TextSections sections={t('privacy.sections', {returnObjects: true})} />
      {publisher && <PrivacyContact publisher={publisher} />}
    </ScrollScreen>
  );
};
