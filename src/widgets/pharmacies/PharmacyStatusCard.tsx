import type {Pharmacy} from '@apobell/contract/pharmacies';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useExternalLinks} from '../../features/links/useExternalLinks';
import {isRosterValidAt} from '../../features/pharmacies/dutyPeriods';
import {isEarlyClosingDay} from '../../features/pharmacies/openingHours';
import {
  formatAddress,
  formatInstant,
  formatStatusNote,
} from '../../features/pharmacies/pharmacyFormat';
import {getPharmacyStatus, getScheduledStatus} from '../../features/pharmacies/pharmacyStatus';
import {useFormatContext} from '../../features/pharmacies/useFormatContext';
import {SPACING} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/buttons/Button';
import {Card} from '../../shared/ui/layout/Card';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {PharmacyStatusLine} from './PharmacyStatusLine';

type PharmacyStatusCardProps = {
  pharmacy: Pharmacy;
  dutyRosterValidUntil?: string | null;
  laterTime?: Date;
};

export const PharmacyStatusCard = ({
  pharmacy,
  dutyRosterValidUntil,
  laterTime,
}: PharmacyStatusCardProps): ReactElement => {
  const context = useFormatContext();
  const links = useExternalLinks();
  const {t, currentTime} = context;
  const {name, phone, lat, lon} = pharmacy;
  const hasLaterTime = laterTime !== undefined && laterTime > currentTime;

  const openDirections = (): void =>
    pharmacy.isPositionApproximate
      ? links.openAddressDirections(`${name}, ${formatAddress(pharmacy, t)}`)
      : links.openDirections({lat, lon}, name);

  const renderStatus = (time: Date, caption: string): ReactElement => {
    const status = (time > currentTime ? getScheduledStatus : getPharmacyStatus)(pharmacy, time);
    const isDutyKnown = isRosterValidAt(dutyRosterValidUntil, time);
    return (
      <View>
        {hasLaterTime && <AppText color="textSecondary">{caption}</AppText>}
        <PharmacyStatusLine
          status={status}
          note={formatStatusNote(status, isDutyKnown, {...context, laterTime: time})}
        />
        {(status.kind === 'standby' || status.kind === 'onCall') && (
          <AppText style={styles.advice}>{t(`dutyAdvice.${status.kind}`)}</AppText>
        )}
        {isEarlyClosingDay(time) && <AppText style={styles.advice}>{t('earlyClosing')}</AppText>}
      </View>
    );
  };

  return (
    <Card>
      {renderStatus(currentTime, t('time.now'))}
      {hasLaterTime &&
        renderStatus(laterTime, t('time.chosen', {time: formatInstant(laterTime, context)}))}
      <WrapRow>
        {phone !== null && (
          <Button
            title={t('detail.call')}
            icon={Phone}
            style={styles.button}
            onPress={() => links.dialNumber(phone)}
          />
        )}
        <Button
          title={t('detail.directions')}
          icon={Navigation}
          variant="tinted"
          style={styles.button}
          onPress={openDirections}
        />
      </WrapRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  advice: {marginTop: SPACING.chip},
  button: {flexGrow: 1},
});
