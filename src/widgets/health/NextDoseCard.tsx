import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {DueDose} from '../../features/medications/intakes/dueDoses';
import {formatDuration} from '../../features/medications/today/durationFormat';
import {HOUR_MS, type LocalDate} from '../../shared/datetime/localDate';
import {useCurrentTime} from '../../shared/datetime/useCurrentTime';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {AppText} from '../../shared/ui/AppText';
import {Touchable} from '../../shared/ui/buttons/Touchable';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {MedicationAvatar} from '../medications/MedicationAvatar';

/** An unmarked dose stays the next one for this long after its time. */
const DUE_PERIOD_MS = HOUR_MS;

type NextDoseCardProps = {doses: DueDose[]; onOpenDate: (date: LocalDate) => void};

export const NextDoseCard = ({doses, onOpenDate}: NextDoseCardProps): ReactElement | null => {
  const {t} = useTranslation('health', {keyPrefix: 'nextDose'});
  const {t: translateToday} = useTranslation('today');
  const {colors} = useTheme();
  const {currentTime} = useCurrentTime();
  const unmarkedDoses = doses.filter(dose => !dose.log);
  const nextDose = unmarkedDoses.find(
    dose => dose.dueAt.getTime() + DUE_PERIOD_MS > currentTime.getTime(),
  );
  if (!nextDose) {
    return null;
  }
  const duration = formatDuration(currentTime, nextDose.dueAt, translateToday);
  const countdown = duration ? t('countdown', {duration}) : t('dueNow');
  const names = unmarkedDoses
    .filter(({date, time}) => date === nextDose.date && time === nextDose.time)
    .map(dose => dose.medication.name)
    .join(', ');

  return (
    <Touchable
      aria-label={`${t('title')} ${countdown}: ${names}`}
      onPress={() => onOpenDate(nextDose.date)}
      style={[styles.card, {backgroundColor: colors.gradientScrim}]}>
      <WrapRow style={styles.heading}>
        <AppText color="textOnGradient">{t('title')}</AppText>
        <AppText variant="pageTitle" color="textOnGradient" maxFontSizeMultiplier={1.3}>
          {countdown}
        </AppText>
      </WrapRow>
      <View style={styles.medication}>
        <View style={[styles.avatarDisc, {backgroundColor: colors.surface}]}>
          <MedicationAvatar medication={nextDose.medication} size={28} />
        </View>
        <AppText variant="rowTitle" color="textOnGradient">
          {names}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.chip, padding: SPACING.card, borderRadius: RADIUS.card},
  heading: {justifyContent: 'space-between', rowGap: 0},
  medication: {flexDirection: 'row', alignItems: 'center', gap: 10},
  avatarDisc: {padding: SPACING.tight, borderRadius: RADIUS.full},
});
