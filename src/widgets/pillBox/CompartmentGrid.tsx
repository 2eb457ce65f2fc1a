import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {DAY_PERIODS} from '../../features/medicationPlans/medicationPlan';
import {formatLineDates, type GridLine} from '../../features/pillBox/gridLines';
import {joinTexts} from '../../shared/text/joinTexts';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {useScaledWidth} from '../../shared/theme/useScaledWidth';
import {AppText} from '../../shared/ui/AppText';
import {Icon} from '../../shared/ui/Icon';

const PERIOD_ICONS = {morning: Sunrise, noon: Sun, evening: Sunset, night: Moon};

/** Below this scaled width, the days are named above their compartments. */
const MIN_INLINE_WIDTH = 300;
const LABEL_WIDTH = 60;
const MAX_HEADER_SCALE = 1.2;
/** At a larger scale, `12,5` would break across lines. */
const MAX_AMOUNT_SCALE = 1.5;

type CompartmentGridProps = {lines: GridLine[]; hasIcons?: boolean};

/** Morning, noon, evening and night, with a line for each day or group of days. */
export const CompartmentGrid = ({lines, hasIcons = false}: CompartmentGridProps): ReactElement => {
  const {t, i18n} = useTranslation(['pillBox', 'medicationPlans']);
  const {colors} = useTheme();
  const isInline = useScaledWidth() >= MIN_INLINE_WIDTH;
  const labelWidth = LABEL_WIDTH * useWindowDimensions().fontScale;
  const periodNames = DAY_PERIODS.map(period => t(`medicationPlans:times.${period}`));

  const getLineLabel = ({dates, cells}: GridLine): string => {
    const contents = joinTexts(
      cells.map((cell, index) => cell && `${periodNames[index]} ${cell}`),
      ', ',
    );
    return `${formatLineDates(dates, 'weekday', i18n)}: ${contents || t('noCompartment')}`;
  };

  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.cells, isInline && {marginLeft: labelWidth}]}>
        {DAY_PERIODS.map((period, index) => (
          <View key={period} style={styles.headerCell}>
            {hasIcons && <Icon icon={PERIOD_ICONS[period]} size={20} />}
            <AppText
              variant="tabLabel"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_HEADER_SCALE}
              isCentered>
              {periodNames[index]}
            </AppText>
          </View>
        ))}
      </View>
      {lines.map(line => (
        <View
          key={line.dates[0]}
          accessible
          aria-label={getLineLabel(line)}
          style={isInline && styles.inlineLine}>
          <AppText variant="button" style={isInline && {width: labelWidth}}>
            {formatLineDates(line.dates, 'shortWeekday', i18n)}
          </AppText>
          <View style={[styles.cells, isInline && styles.inlineCells]}>
            {line.cells.map((cell, index) => (
              <View
                key={DAY_PERIODS[index]}
                style={[
                  styles.cell,
                  {backgroundColor: cell ? colors.accentTint : colors.background},
                ]}>
                <AppText
                  variant={cell ? 'navigationTitle' : 'body'}
                  color={cell ? 'accent' : 'textSecondary'}
                  maxFontSizeMultiplier={MAX_AMOUNT_SCALE}
                  isCentered>
                  {cell || '–'}
                </AppText>
              </View>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {gap: SPACING.tight},
  cells: {flexDirection: 'row', gap: SPACING.tight},
  headerCell: {flex: 1, alignItems: 'center', gap: 2},
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 40,
    borderRadius: RADIUS.cell,
  },
  inlineLine: {flexDirection: 'row', alignItems: 'center'},
  inlineCells: {flex: 1},
});
