import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {StatisticText} from '../../../features/diaries/analysisText';
import {RADIUS, SPACING} from '../../../shared/theme/metrics';
import {useTheme} from '../../../shared/theme/ThemeContext';
import {AppText} from '../../../shared/ui/AppText';
import {WrapRow} from '../../../shared/ui/layout/WrapRow';

type StatisticsGridProps = {statistics: StatisticText[]};

/** Two pills a line. Values carry their unit, so each stands below its label. */
export const StatisticsGrid = ({statistics}: StatisticsGridProps): ReactElement => {
  const {colors} = useTheme();
  return (
    <WrapRow style={styles.grid}>
      {statistics.map(({label, value, spokenValue}) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${spokenValue}`}
          style={[styles.pill, {backgroundColor: colors.surfaceMuted}]}>
          <AppText variant="metadata">{label}</AppText>
          <AppText variant="figure" color="accent">
            {value}
          </AppText>
        </View>
      ))}
    </WrapRow>
  );
};

const styles = StyleSheet.create({
  grid: {alignItems: 'stretch'},
  pill: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    paddingHorizontal: SPACING.card,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
  },
});
