import {getAxisFraction} from '../../../features/diaries/chart/chartAxes';
import type {ChartData} from '../../../features/diaries/chart/chartSeries';

const HEIGHTS = {line: 220, bar: 160};
/** The value axis of a bar chart may have words as labels. */
const AXIS_WIDTHS = {line: 40, bar: 56};
export const DOSE_MARKER_SIZE = 18;

export type PlotArea = {
  width: number;
  height: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
  toX: (timestamp: number) => number;
  toY: (value: number) => number;
};

/** Returns the size of the drawing, and the coordinates of the plot inside it. */
export const createPlotArea = (chart: ChartData, width: number): PlotArea => {
  const markerHeight = chart.doseMarkers.length > 0 ? DOSE_MARKER_SIZE : 0;
  const height = HEIGHTS[chart.kind] + markerHeight;
  const [left, right, top, bottom] = [
    AXIS_WIDTHS[chart.kind],
    width - 16,
    12 + markerHeight,
    height - 28,
  ];
  return {
    width,
    height,
    left,
    right,
    top,
    bottom,
    toX: timestamp => left + (right - left) * getAxisFraction(timestamp, chart.timeAxis),
    toY: value => bottom - (bottom - top) * getAxisFraction(value, chart.valueAxis),
  };
};
