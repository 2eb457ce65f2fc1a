import {memo, type ReactElement, type ReactNode} from 'react';
import {G, Svg} from 'react-native-svg';
import {
  VictoryArea,
  VictoryAxis,
  VictoryBar,
  VictoryChart,
  VictoryLine,
  VictoryScatter,
} from 'victory-native';

import type {ChartData, ChartPoint} from '../../../features/diaries/chart/chartSeries';
import {getBarValue, getBarWidth} from '../../../features/diaries/chart/chartStyle';
import {useTheme} from '../../../shared/theme/ThemeContext';
import {TYPOGRAPHY} from '../../../shared/theme/typography';
import {ChartAnnotations} from './ChartAnnotations';
import type {PlotArea} from './plotArea';

const SINGLE_RANGE_WIDTH = 10;
const MIN_MARKER_SPACING = 8;

type ChartPlotProps = {chart: ChartData; area: PlotArea};

// This is the only module that imports victory-native, which is slow to evaluate.
export const ChartPlot = memo(({chart, area}: ChartPlotProps): ReactElement => {
  const {colors} = useTheme();
  const {timeAxis, valueAxis} = chart;
  const {width, height, left, right, top, bottom} = area;
  const plotWidth = right - left;
  const {fontFamily, fontSize} = TYPOGRAPHY.caption;
  const tickLabels = {fontFamily, fontSize, fill: colors.textSecondary, padding: 8};

  // Victory reads the props of its direct children, so a series cannot be a component of its own.
  const renderBars = (points: ChartPoint[], color: string): ReactNode => {
    const barWidth = getBarWidth(plotWidth, timeAxis);
    return (
      <VictoryBar
        key={color}
        data={points.map(point => ({x: point.timestamp, y: getBarValue(point)}))}
        barWidth={barWidth}
        cornerRadius={{top: Math.min(barWidth / 2, 4)}}
        style={{data: {fill: color}}}
      />
    );
  };

  const renderRange = (points: ChartPoint[], color: string): ReactNode => {
    const key = `range${color}`;
    const data = points.map(point => ({x: point.timestamp, y0: point.min, y: point.max}));
    // Without `stroke`, Victory outlines the whole shape in its fill; with it, only the top edge.
    const style = {data: {fill: color, fillOpacity: 0.2, strokeWidth: 0.75}};
    // An area of one point has no width, which would hide the extremes.
    return points.length === 1 ? (
      <VictoryBar key={key} data={data} barWidth={SINGLE_RANGE_WIDTH} style={style} />
    ) : (
      <VictoryArea key={key} groupComponent={<G />} data={data} style={style} />
    );
  };

  const renderLine = (points: ChartPoint[], color: string): ReactNode => {
    const means = points.map(point => ({x: point.timestamp, y: point.mean}));
    return [
      chart.isMerged && renderRange(points, color),
      <VictoryLine
        key={`line${color}`}
        groupComponent={<G />}
        data={means}
        style={{
          data: {stroke: color, strokeWidth: 2, strokeLinecap: 'round', strokeLinejoin: 'round'},
        }}
      />,
      points.length * MIN_MARKER_SPACING <= plotWidth && (
        <VictoryScatter
          key={`markers${color}`}
          data={means}
          size={3}
          style={{data: {fill: color}}}
        />
      ),
    ];
  };

  const renderSeries = chart.kind === 'bar' ? renderBars : renderLine;

  // Victory's own container would claim the touches that scroll the list.
  return (
    <Svg width={width} height={height}>
      <ChartAnnotations chart={chart} area={area} />
      <VictoryChart
        standalone={false}
        width={width}
        height={height}
        padding={{top, left, right: width - right, bottom: height - bottom}}
        domain={{x: [timeAxis.min, timeAxis.max], y: [valueAxis.min, valueAxis.max]}}>
        <VictoryAxis
          tickValues={timeAxis.ticks.map(tick => tick.value)}
          tickFormat={timeAxis.ticks.map(tick => tick.label)}
          style={{
            axis: {stroke: 'none'},
            ticks: {stroke: colors.iconDecorative, size: 4},
            tickLabels: {...tickLabels, padding: 4},
          }}
        />
        <VictoryAxis
          dependentAxis
          crossAxis={false}
          tickValues={valueAxis.ticks.map(tick => tick.value)}
          tickFormat={valueAxis.ticks.map(tick => tick.label)}
          style={{axis: {stroke: 'none'}, grid: {stroke: colors.surfaceStrong}, tickLabels}}
        />
        {chart.series.map(
          ({points, color}) => points.length > 0 && renderSeries(points, colors[color]),
        )}
      </VictoryChart>
    </Svg>
  );
});
