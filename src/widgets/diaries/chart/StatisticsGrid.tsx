import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {StatisticText} from '../../../features/diaries/valueText';
import {RADIUS, SPACING} from '../../../shared/theme/metrics';
import {useTheme} from '../../../shared/theme/ThemeContext';
import {AppText} from '../../../shared/ui/AppText';

type StatisticsGridProps = {statistics: StatisticText[]};

/** Two pills a line. Values carry their unit, so each stands below its label. */
export const StatisticsGrid = ({statistics}: StatisticsGridProps): ReactElement => {
  const {colors} = useTheme();
  return (
    <View style={styles.grid}>
      {statistics.map(({label, value, spokenValue}) => (
        <View key={label} accessible aria-label={`${label}: ${spokenValue}`} style={styles.cell}>
          <View style={[styles.pill, {backgroundColor: colors.surfaceMuted}]}>
            <AppText variant="metadata">{label}</AppText>
            <AppText variant="figure" color="accent">
              {value}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  cell: {flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: SPACING.tight},
  pill: {
    paddingLeft: SPACING.card,
    paddingRight: SPACING.chip,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
  },
});
