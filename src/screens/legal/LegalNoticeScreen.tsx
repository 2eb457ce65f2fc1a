import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useExternalLinks} from '../../features/links/useExternalLinks';
import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {TextSections} from '../../widgets/legal/TextSections';

const OPTIONAL_FIELDS = ['representative', 'register', 'vatId'] as const;

/** More links here only when the build has a publisher. */
export const LegalNoticeScreen = (): ReactElement | null => {
  const {t} = useTranslation('legal', {keyPrefix: 'notice'});
  const {publisher} = useDependencies();
  const {composeEmail, dialNumber} = useExternalLinks();
  if (!publisher) {
    return null;
  }
  const sections = [
    {title: t('publisher'), text: `${publisher.name}\n${publisher.address}`},
    ...OPTIONAL_FIELDS.map(field => ({title: t(field), text: publisher[field] ?? ''})),
  ].filter(({text}) => text !== '');

  return (
    <ScrollScreen title={t('title')}>
      <TextSections sections={sections} />
      <RowGroup>
        <ActionRow
          role="link"
          icon={Mail}
          caption={t('email')}
          title={publisher.email}
          onPress={() => composeEmail(publisher.email)}
        />
        <ActionRow
          role="link"
          icon={Phone}
          caption={t('phone')}
          title={publisher.phone}
          onPress={() => dialNumber(publisher.phone)}
        />
      </RowGroup>
    </ScrollScreen>
  );
};
