import {DAY_MS} from '../../../shared/datetime/localDate';
import type {ChartAxis} from './chartAxes';
import type {ChartPoint} from './chartSeries';

export const TARGET_BAND_OPACITY = 0.09;

const BAR_WIDTH = {min: 2, max: 22, dayFraction: 0.7};
/** Keeps a day with symptoms but no pain visible. */
const MIN_BAR_VALUE = 0.25;

export const getBarWidth = (plotWidth: number, timeAxis: ChartAxis): number => {
  const dayWidth = (plotWidth * DAY_MS) / (timeAxis.max - timeAxis.min);
  return Math.min(Math.max(dayWidth * BAR_WIDTH.dayFraction, BAR_WIDTH.min), BAR_WIDTH.max);
};

export const getBarValue = (point: ChartPoint): number => Math.max(point.max, MIN_BAR_VALUE);
