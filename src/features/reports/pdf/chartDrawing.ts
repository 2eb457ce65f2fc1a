import {LineJoinStyle, setLineJoin} from '@cantoo/pdf-lib';

import {DAY_MS} from '../../../shared/datetime/localDate';
import type {ColorToken} from '../../../shared/theme/colors';
import type {ChartAxis} from '../../diaries/chartAxes';
import type {ChartPoint} from '../../diaries/chartSeries';
import {getBarValue, getBarWidth, SERIES_COLORS} from '../../diaries/chartStyle';
import type {ChartBlock} from '../content/reportBlocks';
import {BLOCK_GAP, CONTENT, getColor} from './pageStyle';
import type {PageWriter} from './pageWriter';

const AXIS_WIDTH = 28;
const PLOT = {
  left: CONTENT.left + AXIS_WIDTH,
  width: CONTENT.width - AXIS_WIDTH,
  height: 124,
  topMargin: 6,
};
const LEGEND_OFFSET = 24;

export const CHART_HEIGHT = PLOT.topMargin + PLOT.height + LEGEND_OFFSET + 10;

type Plot = {
  writer: PageWriter;
  block: ChartBlock;
  toX: (timestamp: number) => number;
  toY: (value: number) => number;
};

const getAxisFraction = (value: number, {min, max}: ChartAxis): number =>
  (value - min) / (max - min);

const drawAxes = ({writer, block, toX, toY}: Plot): void => {
  for (const {value, label} of block.valueAxis.ticks) {
    writer.drawRule(toY(value), PLOT.left);
    writer.drawText(label, 'caption', {x: PLOT.left - 6, y: toY(value) - 5, align: 'right'});
  }
  const bottomY = toY(block.valueAxis.min);
  for (const {value, label} of block.timeAxis.ticks) {
    writer.drawPath(`M${toX(value)} ${bottomY}v3`, {
      borderColor: getColor('controlBorder'),
      borderWidth: 0.5,
    });
    writer.drawText(label, 'caption', {x: toX(value), y: bottomY + 5, align: 'center'});
  }
};

const drawBars = (
  {writer, block, toX, toY}: Plot,
  points: ChartPoint[],
  color: ColorToken,
): void => {
  const width = getBarWidth(PLOT.width, (block.timeAxis.max - block.timeAxis.min) / DAY_MS);
  for (const point of points) {
    const y = toY(getBarValue(point));
    writer.drawBox(
      {x: toX(point.timestamp) - width / 2, y, width, height: toY(0) - y, radius: 1},
      color,
    );
  }
};

const drawLine = (
  {writer, block, toX, toY}: Plot,
  points: ChartPoint[],
  color: ColorToken,
): void => {
  const listVertices = (key: 'min' | 'max' | 'mean'): string[] =>
    points.map(point => `${toX(point.timestamp)} ${toY(point[key])}`);
  if (block.chart.bucketDayCount !== null) {
    const outline = [...listVertices('max'), ...listVertices('min').reverse()];
    // The range of a single point has no area, so only its border shows the extremes.
    writer.drawPath(`M${outline.join('L')}Z`, {
      color: getColor(color),
      opacity: 0.18,
      borderColor: getColor(color),
      borderWidth: 0.5,
    });
  }
  writer.page.pushOperators(setLineJoin(LineJoinStyle.Round));
  writer.drawPath(`M${listVertices('mean').join('L')}`, {
    borderColor: getColor(color),
    borderWidth: 1.2,
  });
  for (const point of points) {
    writer.drawDot(toX(point.timestamp), toY(point.mean), 1.6, color);
  }
};

const drawLegend = ({writer, block}: Plot, y: number): void => {
  let x = PLOT.left;
  block.seriesNames.forEach((name, index) => {
    writer.drawDot(x + 3, y + 5, 3, SERIES_COLORS[index]);
    writer.drawText(name, 'caption', {x: x + 10, y});
    x += writer.measureText(name, 'caption') + 22;
  });
  if (block.caption) {
    writer.drawText(block.caption.replace('\n', ' '), 'caption', {
      x: CONTENT.right,
      y,
      align: 'right',
    });
  }
};

export const drawChart = (writer: PageWriter, block: ChartBlock): void => {
  writer.ensureSpace(CHART_HEIGHT);
  const bottomY = writer.cursorY + PLOT.topMargin + PLOT.height;
  const plot: Plot = {
    writer,
    block,
    toX: timestamp => PLOT.left + PLOT.width * getAxisFraction(timestamp, block.timeAxis),
    toY: value => bottomY - PLOT.height * getAxisFraction(value, block.valueAxis),
  };
  const drawSeries = block.chart.kind === 'bar' ? drawBars : drawLine;
  drawAxes(plot);
  block.chart.series.forEach((points, index) => drawSeries(plot, points, SERIES_COLORS[index]));
  drawLegend(plot, bottomY + LEGEND_OFFSET);
  writer.cursorY += CHART_HEIGHT + BLOCK_GAP;
};
