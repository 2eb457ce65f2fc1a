import Star from 'lucide-react-native/icons/star';
import type {ReactElement} from 'react';

import {useSaveSetting, useSetting} from '../../features/core/settings/useSetting';
import type {TabScreenProps} from '../../features/navigation/routes';
import {
  FAVOURITE_PHARMACY_SETTING,
  toStoredPharmacy,
} from '../../features/pharmacies/favouritePharmacySetting';
import {formatDateAndTime} from '../../features/pharmacies/pharmacyFormat';
import {getPharmacyStatus} from '../../features/pharmacies/pharmacyStatus';
import {useFormatContext} from '../../features/pharmacies/useFormatContext';
import {IconButton} from '../../shared/ui/buttons/IconButton';
import {Banner} from '../../shared/ui/feedback/Banner';
import {useShowToast} from '../../shared/ui/feedback/ToastProvider';
import {Gutter} from '../../shared/ui/layout/Gutter';
import {ScrollScreen} from '../../shared/ui/layout/ScrollScreen';
import {SectionHeading} from '../../shared/ui/layout/SectionHeading';
import {DutyPeriodsCard} from '../../widgets/pharmacies/DutyPeriodsCard';
import {OpeningHoursCard} from '../../widgets/pharmacies/OpeningHoursCard';
import {PharmacyAddressCard} from '../../widgets/pharmacies/PharmacyAddressCard';
import {PharmacyContactCard} from '../../widgets/pharmacies/PharmacyContactCard';
import {PharmacySources} from '../../widgets/pharmacies/PharmacySources';
import {PharmacyStatusCard} from '../../widgets/pharmacies/PharmacyStatusCard';

export const PharmacyDetailScreen = ({route}: TabScreenProps<'PharmacyDetail'>): ReactElement => {
  const {pharmacy, distanceKm, dutyRosterValidUntil, laterTime, cachedAt} = route.params;
  const {t, language, currentTime} = useFormatContext();
  const showToast = useShowToast();
  const isFavourite = useSetting(FAVOURITE_PHARMACY_SETTING)?.id === pharmacy.id;
  const saveFavourite = useSaveSetting(FAVOURITE_PHARMACY_SETTING);

  const toggleFavourite = (): void =>
    saveFavourite(isFavourite ? null : toStoredPharmacy(pharmacy), {
      onSuccess: () => showToast(t(isFavourite ? 'favourite.removed' : 'favourite.saved')),
    });

  return (
    <ScrollScreen
      title={pharmacy.name}
      headerActions={
        <IconButton
          icon={Star}
          label={t(isFavourite ? 'favourite.remove' : 'favourite.save')}
          color="accent"
          iconFill={isFavourite ? 'accent' : undefined}
          onPress={toggleFavourite}
        />
      }>
      {cachedAt !== undefined && (
        <Gutter>
          <Banner
            tone="warning"
            message={t('detail.cached', {time: formatDateAndTime(new Date(cachedAt), language)})}
          />
        </Gutter>
      )}
      <PharmacyStatusCard
        pharmacy={pharmacy}
        dutyRosterValidUntil={dutyRosterValidUntil}
        laterTime={laterTime ? new Date(laterTime) : undefined}
      />
      <PharmacyAddressCard
        entry={{pharmacy, distanceKm, status: getPharmacyStatus(pharmacy, currentTime)}}
      />
      <SectionHeading title={t('hours.title')} />
      <OpeningHoursCard pharmacy={pharmacy} />
      <SectionHeading title={t('detail.duties')} />
      <DutyPeriodsCard pharmacy={pharmacy} dutyRosterValidUntil={dutyRosterValidUntil} />
      <SectionHeading title={t('contact.title')} />
      <PharmacyContactCard pharmacy={pharmacy} />
      <PharmacySources />
    </ScrollScreen>
  );
};
