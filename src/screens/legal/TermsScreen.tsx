import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {TextSections} from '../../widgets/legal/TextSections';

export const TermsScreen = (): ReactElement => {
  const {t} = useTranslation('legal');
  return (
    <ScrollScreen title={t('terms.title')}>
      <TextSections sections={t('terms.sections', {returnObjects: true})} />
    </ScrollScreen>
  );
};
