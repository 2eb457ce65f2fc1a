import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Circle, Line, Svg} from 'react-native-svg';

import type {ChartData} from '../../../features/diaries/chart/chartSeries';
import {RADIUS, SPACING} from '../../../shared/theme/metrics';
import {useTheme} from '../../../shared/theme/ThemeContext';
import {AppText} from '../../../shared/ui/AppText';
import {useAnnouncement} from '../../../shared/ui/feedback/useAnnouncement';
import type {PlotArea} from './plotArea';

/** The tooltip must fit above the plot. */
const MAX_TEXT_SCALE = 1.3;

type ChartSelectionProps = {
  chart: ChartData;
  area: PlotArea;
  index: number;
  title: string;
  details: string[];
};

/** Marks the tapped point, with a tooltip above the plot. */
export const ChartSelection = ({
  chart,
  area,
  index,
  title,
  details,
}: ChartSelectionProps): ReactElement => {
  const {colors} = useTheme();
  const x = area.toX(chart.series[0].points[index].timestamp);
  useAnnouncement([title, ...details].join(', '));

  return (
    <View style={styles.overlay}>
      <Svg width={area.width} height={area.height}>
        <Line x1={x} x2={x} y1={0} y2={area.bottom} stroke={colors.textPrimary} />
        {chart.kind === 'line' &&
          chart.series.map(({name, color, points}) => (
            <Circle
              key={name}
              cx={x}
              cy={area.toY(points[index].mean)}
              r={5}
              fill={colors.surface}
              stroke={colors[color]}
              strokeWidth={3}
            />
          ))}
      </Svg>
      <View style={[styles.tooltipRow, {bottom: area.height}]}>
        <View style={{flexGrow: x}} />
        <View style={[styles.tooltip, {backgroundColor: colors.textPrimary}]}>
          <AppText variant="figure" color="surface" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {title}
          </AppText>
          <AppText variant="metadata" color="surface" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {details.join(' · ')}
          </AppText>
        </View>
        <View style={{flexGrow: area.width - x}} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none'},
  tooltipRow: {position: 'absolute', left: 0, right: 0, flexDirection: 'row'},
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.chip,
    borderRadius: RADIUS.cell,
  },
});
