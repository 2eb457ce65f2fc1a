import type {ColorToken} from '../../shared/theme/colors';
import type {ChartPoint} from './chartSeries';

export const SERIES_COLORS: ColorToken[] = ['accentGraphic', 'chartSecondary'];

const BAR_WIDTH = {min: 2, max: 22, dayFraction: 0.7};
/** Keeps a day with symptoms but no pain visible. */
const MIN_BAR_VALUE = 0.25;

export const getBarWidth = (plotWidth: number, dayCount: number): number =>
  Math.min(Math.max((plotWidth / dayCount) * BAR_WIDTH.dayFraction, BAR_WIDTH.min), BAR_WIDTH.max);

export const getBarValue = (point: ChartPoint): number => Math.max(point.max, MIN_BAR_VALUE);
