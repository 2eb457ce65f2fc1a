import Mail from 'lucide-react-native/icons/mail';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useExternalLinks} from '../../features/links/useExternalLinks';
import type {Publisher} from '../../shared/dependencies/dependencies';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {TextSections} from './TextSections';

type PrivacyContactProps = {publisher: Publisher};

export const PrivacyContact = ({
  publisher: {name, address, privacyEmail},
}: PrivacyContactProps): ReactElement => {
  const {t} = useTranslation('legal', {keyPrefix: 'privacy'});
  const {composeEmail} = useExternalLinks();
  return (
    <>
      <TextSections
        sections={[
          {title: t('rights.title'), text: t('rights.text')},
          {title: t('controller'), text: `${name}\n${address}`},
        ]}
      />
      <RowGroup>
        <ActionRow
          role="link"
          icon={Mail}
          title={t('contact')}
          subtitle={privacyEmail}
          onPress={() => composeEmail(privacyEmail)}
        />
      </RowGroup>
    </>
  );
};
