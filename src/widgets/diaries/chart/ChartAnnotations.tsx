import type {ReactElement} from 'react';
import {Circle, G, Line, Rect, Text} from 'react-native-svg';

import type {ChartData, ChartSeries, DoseMarker} from '../../../features/diaries/chart/chartSeries';
import {TARGET_BAND_OPACITY} from '../../../features/diaries/chart/chartStyle';
import {useTheme} from '../../../shared/theme/ThemeContext';
import {FONTS} from '../../../shared/theme/typography';
import {DOSE_MARKER_SIZE, type PlotArea} from './plotArea';

type ChartAnnotationsProps = {chart: ChartData; area: PlotArea};

/** The target bands and dose markers behind the lines. */
export const ChartAnnotations = ({chart, area}: ChartAnnotationsProps): ReactElement => {
  const {colors} = useTheme();
  const {left, right, top, bottom, toX, toY} = area;

  const renderBand = ({name, color, target}: ChartSeries): ReactElement | null => {
    if (!target) {
      return null;
    }
    const upperY = target.max === null ? top : toY(target.max);
    const lowerY = target.min === null ? bottom : toY(target.min);
    return (
      <G key={name}>
        <Rect
          x={left}
          y={upperY}
          width={right - left}
          height={lowerY - upperY}
          fill={colors[color]}
          opacity={TARGET_BAND_OPACITY}
        />
        {[target.min, target.max]
          .filter(limit => limit !== null)
          .map(limit => (
            <Line
              key={limit}
              x1={left}
              x2={right}
              y1={toY(limit)}
              y2={toY(limit)}
              stroke={colors[color]}
              strokeDasharray="4 3"
            />
          ))}
      </G>
    );
  };

  const renderDose = ({timestamp, letter}: DoseMarker, index: number): ReactElement => {
    const x = toX(timestamp);
    const radius = DOSE_MARKER_SIZE / 2;
    return (
      <G key={index}>
        <Line
          x1={x}
          x2={x}
          y1={top}
          y2={bottom}
          stroke={colors.chartSecondary}
          strokeDasharray="2 3"
        />
        <Circle
          cx={x}
          cy={top - radius}
          r={radius}
          fill={colors.chartSecondary}
          stroke={colors.surface}
        />
        <Text
          x={x}
          y={top - 5}
          fill={colors.surface}
          fontFamily={FONTS.semiBold}
          fontSize={11}
          textAnchor="middle">
          {letter}
        </Text>
      </G>
    );
  };

  return (
    <G>
      {chart.series.map(renderBand)}
      {chart.doseMarkers.map(renderDose)}
    </G>
  );
};
