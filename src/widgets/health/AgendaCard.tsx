import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {type AgendaSlot, summariseSlots} from '../../features/health/agenda';
import {formatDate} from '../../shared/datetime/dateFormat';
import type {LocalDate} from '../../shared/datetime/localDate';
import {joinTexts} from '../../shared/text/joinTexts';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {REGULAR_WIDTH} from '../../shared/theme/useScaledWidth';
import {AppText} from '../../shared/ui/AppText';
import {Touchable} from '../../shared/ui/buttons/Touchable';
import {Icon} from '../../shared/ui/Icon';
import {Decoration} from '../../shared/ui/layout/Decoration';
import {WrapRow} from '../../shared/ui/layout/WrapRow';
import {AgendaLine} from './AgendaLine';

const MAX_LINE_COUNT = 4;

type AgendaCardProps = {
  today: LocalDate;
  /** Set when the phone has several profiles. */
  personName?: string;
  /** Undefined until they are loaded. */
  slots: AgendaSlot[] | undefined;
  onPress: () => void;
};

export const AgendaCard = ({today, personName, slots, onPress}: AgendaCardProps): ReactElement => {
  const {t, i18n} = useTranslation('health', {keyPrefix: 'today'});
  const {colors} = useTheme();
  const {itemCount, markedCount, visibleSlots, laterSlotCount} = summariseSlots(
    slots ?? [],
    MAX_LINE_COUNT,
  );

  const describeProgress = (): string => {
    if (markedCount < itemCount) {
      return t('progress', {markedCount, count: itemCount});
    }
    return t(itemCount > 0 ? 'complete' : 'none');
  };
  const progressText = slots ? describeProgress() : '';

  return (
    <Touchable
      aria-label={joinTexts([t('title'), personName, progressText], ', ')}
      onPress={onPress}
      style={[styles.card, {backgroundColor: colors.surface}]}>
      <Decoration minScaledWidth={itemCount > 0 ? REGULAR_WIDTH : undefined}>
        <View style={[styles.dateCapsule, {backgroundColor: colors.successTint}]}>
          <AppText variant="caption" color="success" maxFontSizeMultiplier={1.3}>
            {formatDate(today, 'shortWeekday', i18n.language)}
          </AppText>
          <AppText variant="navigationTitle" color="success" maxFontSizeMultiplier={1.3}>
            {Number(today.slice(8))}
          </AppText>
          <AppText variant="caption" color="success" maxFontSizeMultiplier={1.3}>
            {formatDate(today, 'shortMonth', i18n.language)}
          </AppText>
        </View>
      </Decoration>
      <View style={styles.lines}>
        <WrapRow style={styles.heading}>
          <AppText variant="navigationTitle">{joinTexts([t('title'), personName], ' · ')}</AppText>
          <AppText variant="metadata" color="textSecondary">
            {progressText}
          </AppText>
        </WrapRow>
        {visibleSlots.map(slot => (
          <AgendaLine key={slot.time} slot={slot} />
        ))}
        {laterSlotCount > 0 && (
          <AppText variant="metadata" color="textSecondary">
            {t('laterSlots', {count: laterSlotCount})}
          </AppText>
        )}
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
    paddingLeft: SPACING.row,
    paddingRight: SPACING.gutter,
    borderRadius: RADIUS.card,
  },
  dateCapsule: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    minHeight: 72,
    maxHeight: 132,
    borderRadius: RADIUS.control,
  },
  lines: {flex: 1, gap: 6},
  heading: {rowGap: 0},
});
