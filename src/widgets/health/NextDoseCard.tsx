import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {DoseSlot} from '../../features/medications/today/doseSlots';
import {formatRelativeTime, formatSlotTitle} from '../../features/medications/today/doseText';
import {formatDuration} from '../../features/medications/today/durationFormat';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {joinTexts} from '../../shared/text/joinTexts';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {AppText} from '../../shared/ui/AppText';
import {Touchable} from '../../shared/ui/buttons/Touchable';
import {Decoration} from '../../shared/ui/layout/Decoration';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {AvatarStack} from './AvatarStack';

type NextDoseCardProps = {slot: DoseSlot; personName?: string; width: number; onPress: () => void};

export const NextDoseCard = ({
  slot,
  personName,
  width,
  onPress,
}: NextDoseCardProps): ReactElement => {
  const {t, i18n} = useTranslation('health', {keyPrefix: 'nextDose'});
  const {t: translateToday} = useTranslation('today');
  const {colors} = useTheme();
  const {currentTime, today} = useCurrentTime();
  const duration = formatDuration(currentTime, slot.doses[0].dueAt, translateToday);
  const countdown = duration ? t('countdown', {duration}) : t('dueNow');
  const title = formatSlotTitle(slot.doses, i18n);
  const details = [
    personName,
    translateToday('slot.time', {time: formatRelativeTime(slot, today, i18n)}),
  ];

  return (
    <Touchable
      aria-label={joinTexts([`${t('title')} ${countdown}: ${title}`, ...details], ', ')}
      onPress={onPress}
      style={[styles.card, {width, backgroundColor: colors.gradientScrim}]}>
      <WrapRow style={styles.heading}>
        <AppText variant="metadata" color="textOnGradient">
          {t('title')}
        </AppText>
        <AppText variant="navigationTitle" color="textOnGradient" maxFontSizeMultiplier={1.5}>
          {countdown}
        </AppText>
      </WrapRow>
      <View style={styles.medication}>
        <Decoration>
          <AvatarStack doses={slot.doses} />
        </Decoration>
        <View style={styles.texts}>
          <AppText variant="rowTitle" color="textOnGradient" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="metadata" color="textOnGradient">
            {joinTexts(details, ' · ')}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: SPACING.chip,
    paddingHorizontal: SPACING.row,
    paddingTop: SPACING.gutter,
    paddingBottom: SPACING.card,
    borderRadius: RADIUS.card,
  },
  heading: {justifyContent: 'space-between', rowGap: 0},
  medication: {flexDirection: 'row', alignItems: 'center', gap: SPACING.gutter},
  texts: {flex: 1},
});
