import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {DueDose} from '../../features/medications/intakes/dueDoses';
import {formatDate} from '../../shared/datetime/dateFormat';
import type {LocalDate} from '../../shared/datetime/localDate';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {AppText} from '../../shared/ui/AppText';
import {Badge} from '../../shared/ui/Badge';
import {Touchable} from '../../shared/ui/buttons/Touchable';
import {Icon} from '../../shared/ui/Icon';
import {Decoration} from '../../shared/ui/layout/Decoration';
import {WrapRow} from '../../shared/ui/layout/WrapRow';

const MAX_LINE_COUNT = 3;

type AgendaCardProps = {
  today: LocalDate;
  /** Undefined until they are loaded. */
  doses: DueDose[] | undefined;
  onPress: () => void;
};

export const AgendaCard = ({today, doses, onPress}: AgendaCardProps): ReactElement => {
  const {t, i18n} = useTranslation('health', {keyPrefix: 'today'});
  const {colors} = useTheme();
  const todayDoses = doses?.filter(dose => dose.date === today) ?? [];
  const unmarkedDoses = todayDoses.filter(dose => !dose.log);

  const describeProgress = (): string => {
    if (unmarkedDoses.length > 0) {
      return t('progress', {
        markedCount: todayDoses.length - unmarkedDoses.length,
        count: todayDoses.length,
      });
    }
    return t(todayDoses.length > 0 ? 'complete' : 'none');
  };
  const progressText = doses ? describeProgress() : '';

  return (
    <Touchable
      aria-label={`${t('title')}, ${progressText}`}
      onPress={onPress}
      style={[styles.card, {backgroundColor: colors.surface}]}>
      <Decoration>
        <View style={[styles.dateCapsule, {backgroundColor: colors.successTint}]}>
          <AppText variant="navigationTitle" color="success" maxFontSizeMultiplier={1.3}>
            {Number(today.slice(8))}
          </AppText>
          <AppText variant="caption" color="success" maxFontSizeMultiplier={1.3}>
            {formatDate(today, 'shortMonth', i18n.language)}
          </AppText>
        </View>
      </Decoration>
      <View style={styles.lines}>
        <WrapRow style={styles.line}>
          <AppText variant="navigationTitle">{t('title')}</AppText>
          <AppText variant="metadata" color="textSecondary">
            {progressText}
          </AppText>
        </WrapRow>
        {unmarkedDoses.slice(0, MAX_LINE_COUNT).map(dose => (
          <WrapRow key={dose.id} style={styles.line}>
            <Badge text={dose.time} />
            <AppText>{dose.medication.name}</AppText>
          </WrapRow>
        ))}
      </View>
      <Icon icon={ChevronRight} color="iconDecorative" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gutter,
    padding: SPACING.card,
    paddingRight: SPACING.chip,
    borderRadius: RADIUS.card,
  },
  dateCapsule: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: 44,
    minHeight: 72,
    maxHeight: 132,
    borderRadius: RADIUS.control,
  },
  lines: {flex: 1, gap: 6},
  line: {rowGap: 0},
});
