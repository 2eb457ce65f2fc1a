import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {RADIUS, SPACING} from '../theme/metrics';
import {useTheme} from '../theme/ThemeContext';
import {AppText} from './AppText';

type StatisticPillProps = {
  label: string;
  value: string;
  /** From 0 to 1. */
  progress?: number;
};

/** Two of them share a line inside a `WrapRow`. */
export const StatisticPill = ({label, value, progress = 0}: StatisticPillProps): ReactElement => {
  const {colors} = useTheme();
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.pill, {backgroundColor: colors.surfaceMuted}]}>
      {/* Yoga would resolve the percentage against the pill's width without its padding. */}
      <View style={StyleSheet.absoluteFill}>
        <View
          style={[
            styles.progress,
            {width: `${progress * 100}%`, backgroundColor: colors.accentTint},
          ]}
        />
      </View>
      <AppText variant="metadata">{label}</AppText>
      <AppText variant="figure" color="accent">
        {value}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.chip,
    minHeight: 56,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.chip,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  progress: {flex: 1},
});
