import ChartSpline from 'lucide-react-native/icons/chart-spline';
import {type ReactElement, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {describeChart} from '../../../features/diaries/analysisText';
import {SERIES_COLORS} from '../../../features/diaries/chartStyle';
import type {DiaryAnalysis} from '../../../features/diaries/diaryAnalysis';
import {useDiaryTextOptions} from '../../../features/diaries/useDiaryTextOptions';
import {RADIUS, SPACING} from '../../../shared/theme/metrics';
import {useTheme} from '../../../shared/theme/ThemeContext';
import {AppText} from '../../../shared/ui/AppText';
import {EmptyState} from '../../../shared/ui/feedback/EmptyState';
import {WrapRow} from '../../../shared/ui/layout/WrapRow';
import {ChartPlot} from './ChartPlot';

type TrendChartProps = {analysis: DiaryAnalysis};

export const TrendChart = ({analysis}: TrendChartProps): ReactElement => {
  const {type, period, trend, glucoseUnit} = analysis;
  const {colors} = useTheme();
  const options = useDiaryTextOptions(glucoseUnit);
  const {t} = options;
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * SPACING.row);

  if (trend === null) {
    return (
      <EmptyState
        icon={ChartSpline}
        title={t('chart.notEnoughData')}
        message={t('chart.notEnoughDataMessage')}
      />
    );
  }
  const {seriesNames, caption} = describeChart(type, trend.chart, options);
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t(`chart.label.${trend.chart.kind}`, {series: seriesNames.join(', ')})}
        // A hidden screen reports a width of 0.
        onLayout={event => setWidth(event.nativeEvent.layout.width || width)}>
        <ChartPlot chart={trend.chart} period={period} width={width} />
        <WrapRow style={styles.legend}>
          {seriesNames.map((name, index) => (
            <View key={name} style={styles.legendItem}>
              <View style={[styles.swatch, {backgroundColor: colors[SERIES_COLORS[index]]}]} />
              <AppText variant="metadata">{name}</AppText>
            </View>
          ))}
        </WrapRow>
      </View>
      {caption !== null && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {caption}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  legend: {justifyContent: 'center', columnGap: SPACING.card, paddingTop: SPACING.chip},
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%'},
  swatch: {width: 10, height: 10, borderRadius: RADIUS.full},
});
