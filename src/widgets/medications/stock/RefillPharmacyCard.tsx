import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useSetting} from '../../../features/core/settings/useSetting';
import {useExternalLinks} from '../../../features/links/useExternalLinks';
import {FAVOURITE_PHARMACY_SETTING} from '../../../features/pharmacies/favouritePharmacySetting';
import {formatPhoneNumber} from '../../../features/pharmacies/phoneNumberFormat';
import {AppText} from '../../../shared/ui/AppText';
import {Button} from '../../../shared/ui/buttons/Button';
import {Card} from '../../../shared/ui/layout/Card';

type RefillPharmacyCardProps = {onFindPharmacy: () => void};

export const RefillPharmacyCard = ({onFindPharmacy}: RefillPharmacyCardProps): ReactElement => {
  const {t} = useTranslation('stock');
  const pharmacy = useSetting(FAVOURITE_PHARMACY_SETTING);
  const {dialNumber} = useExternalLinks();
  const phone = pharmacy?.phone;
  return (
    <Card>
      {pharmacy ? (
        <View>
          <AppText variant="rowTitle">{pharmacy.name}</AppText>
          <AppText color="textSecondary">
            {phone ? formatPhoneNumber(phone) : t('refill.noPhone')}
          </AppText>
        </View>
      ) : (
        <AppText color="textSecondary">{t('refill.noFavourite')}</AppText>
      )}
      {phone ? (
        <Button
          title={t('refill.call')}
          label={t('refill.callLabel', {name: pharmacy.name})}
          icon={Phone}
          variant="tinted"
          onPress={() => dialNumber(phone)}
        />
      ) : (
        <Button
          title={t('refill.findPharmacy')}
          icon={MapPin}
          variant="tinted"
          onPress={onFindPharmacy}
        />
      )}
    </Card>
  );
};
