import {type ReactElement, useMemo, useState} from 'react';
import {type GestureResponderEvent, StyleSheet, useWindowDimensions, View} from 'react-native';

import {describeBucket, findNearestBucket} from '../../../features/diaries/chart/chartSelection';
import type {ChartData} from '../../../features/diaries/chart/chartSeries';
import type {DiaryTextOptions} from '../../../features/diaries/valueText';
import type {LocalDate} from '../../../shared/datetime/localDate';
import {RADIUS, SPACING} from '../../../shared/theme/metrics';
import {useTheme} from '../../../shared/theme/ThemeContext';
import {AppText} from '../../../shared/ui/AppText';
import {WrapRow} from '../../../shared/ui/layout/WrapRow';
import {ChartPlot} from './ChartPlot';
import {ChartSelection} from './ChartSelection';
import {createPlotArea} from './plotArea';

type TrendChartProps = {chart: ChartData; today: LocalDate; options: DiaryTextOptions};

export const TrendChart = ({chart, today, options}: TrendChartProps): ReactElement => {
  const {colors} = useTheme();
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * SPACING.row);
  const area = useMemo(() => createPlotArea(chart, width), [chart, width]);
  // An index is valid only for the chart in which it was selected.
  const [selection, setSelection] = useState<{chart: ChartData; index: number | null}>();
  const selectedIndex = selection?.chart === chart ? selection.index : null;
  const seriesNames = chart.series.map(({name}) => name).join(', ');

  const toggleNearestPoint = ({nativeEvent}: GestureResponderEvent): void => {
    const index = findNearestBucket(chart, {
      x: (nativeEvent.locationX - area.left) / (area.right - area.left),
      y: (area.bottom - nativeEvent.locationY) / (area.bottom - area.top),
    });
    setSelection({chart, index: index === selectedIndex ? null : index});
  };

  return (
    <View style={styles.chart}>
      <View
        accessible
        role="img"
        aria-label={options.t(`chart.label.${chart.kind}`, {series: seriesNames})}
        // A hidden screen reports a width of 0.
        onLayout={event => setWidth(event.nativeEvent.layout.width || width)}
        // The list takes the responder over when a touch becomes a scroll.
        onStartShouldSetResponder={() => true}
        onResponderRelease={toggleNearestPoint}
        style={styles.plot}>
        <ChartPlot chart={chart} area={area} />
      </View>
      {selectedIndex !== null && (
        <ChartSelection
          chart={chart}
          area={area}
          index={selectedIndex}
          {...describeBucket(chart, selectedIndex, today, options)}
        />
      )}
      <WrapRow aria-hidden style={styles.legend}>
        {chart.series.map(({name, color}) => (
          <View key={name} style={styles.legendItem}>
            <View style={[styles.swatch, {backgroundColor: colors[color]}]} />
            <AppText variant="metadata">{name}</AppText>
          </View>
        ))}
      </WrapRow>
      {chart.captions.length > 0 && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {chart.captions.join('\n')}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: {gap: SPACING.chip},
  // A touch's location is relative to its target, which must not be a shape of the plot.
  plot: {pointerEvents: 'box-only'},
  legend: {justifyContent: 'center', columnGap: SPACING.card},
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%'},
  swatch: {width: 10, height: 10, borderRadius: RADIUS.full},
});
