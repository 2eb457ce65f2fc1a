import type {Pharmacy} from '@apobell/contract/pharmacies';
import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useExternalLinks} from '../../features/links/useExternalLinks';
import {formatPhoneNumber} from '../../features/pharmacies/phoneNumberFormat';
import {ActionRow} from '../../shared/ui/rows/ActionRow';
import {RowGroup} from '../../shared/ui/rows/RowGroup';
import {RowLayout} from '../../shared/ui/rows/RowLayout';

type PharmacyContactCardProps = {pharmacy: Pharmacy};

export const PharmacyContactCard = ({
  pharmacy: {phone, email, web},
}: PharmacyContactCardProps): ReactElement => {
  const {t} = useTranslation('pharmacies');
  const {dialNumber, composeEmail, openWebsite} = useExternalLinks();
  return (
    <RowGroup>
      {phone ? (
        <ActionRow
          role="link"
          icon={Phone}
          caption={t('contact.phone')}
          title={formatPhoneNumber(phone)}
          onPress={() => dialNumber(phone)}
        />
      ) : (
        <RowLayout icon={PhoneOff} caption={t('contact.phone')} title={t('contact.noPhone')} />
      )}
      {email && (
        <ActionRow
          role="link"
          icon={Mail}
          caption={t('contact.email')}
          title={email}
          onPress={() => composeEmail(email)}
        />
      )}
      {web && (
        <ActionRow
          role="link"
          icon={Globe}
          caption={t('contact.website')}
          title={web.replace(/^https?:\/\/|\/$/g, '')}
          onPress={() => openWebsite(web)}
        />
      )}
    </RowGroup>
  );
};
