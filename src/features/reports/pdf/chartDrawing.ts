import {LineJoinStyle, setLineJoin} from '@cantoo/pdf-lib';

import {getAxisFraction} from '../../diaries/chart/chartAxes';
import type {ChartData, ChartSeries, DoseMarker} from '../../diaries/chart/chartSeries';
import {getBarValue, getBarWidth, TARGET_BAND_OPACITY} from '../../diaries/chart/chartStyle';
import type {ChartBlock} from '../content/reportBlocks';
import {BLOCK_GAP, CONTENT, getColor} from './pageStyle';
import type {PageWriter} from './pageWriter';

const AXIS_WIDTH = 36;
const PLOT = {
  left: CONTENT.left + AXIS_WIDTH,
  width: CONTENT.width - AXIS_WIDTH,
  height: 124,
  topMargin: 6,
};
const LEGEND_OFFSET = 24;
const CAPTION_LINE_HEIGHT = 12;

export const CHART_HEIGHT = PLOT.topMargin + PLOT.height + LEGEND_OFFSET + 10;

type Plot = {
  writer: PageWriter;
  chart: ChartData;
  toX: (timestamp: number) => number;
  toY: (value: number) => number;
};

const drawAxes = ({writer, chart, toX, toY}: Plot): void => {
  for (const {value, label} of chart.valueAxis.ticks) {
    writer.drawRule(toY(value), PLOT.left);
    writer.drawText(label, 'caption', {x: PLOT.left - 6, y: toY(value) - 5, align: 'right'});
  }
  const bottomY = toY(chart.valueAxis.min);
  for (const {value, label} of chart.timeAxis.ticks) {
    writer.drawPath(`M${toX(value)} ${bottomY}v3`, {
      borderColor: getColor('controlBorder'),
      borderWidth: 0.5,
    });
    writer.drawText(label, 'caption', {x: toX(value), y: bottomY + 5, align: 'center'});
  }
};

const drawBars = ({writer, chart, toX, toY}: Plot, {points, color}: ChartSeries): void => {
  const width = getBarWidth(PLOT.width, chart.timeAxis);
  for (const point of points) {
    const y = toY(getBarValue(point));
    writer.drawBox(
      {x: toX(point.timestamp) - width / 2, y, width, height: toY(0) - y, radius: 1},
      color,
    );
  }
};

const drawLine = ({writer, chart, toX, toY}: Plot, {points, color}: ChartSeries): void => {
  const listVertices = (key: 'min' | 'max' | 'mean'): string[] =>
    points.map(point => `${toX(point.timestamp)} ${toY(point[key])}`);
  if (chart.isMerged) {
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

const drawDashedPath = (writer: PageWriter, path: string, color: ChartSeries['color']): void =>
  writer.drawPath(path, {borderColor: getColor(color), borderWidth: 0.6, borderDashArray: [3, 2]});

const drawTargetBand = ({writer, chart, toY}: Plot, {target, color}: ChartSeries): void => {
  if (!target) {
    return;
  }
  const upperY = toY(target.max ?? chart.valueAxis.max);
  const lowerY = toY(target.min ?? chart.valueAxis.min);
  writer.drawPath(`M${PLOT.left} ${upperY}h${PLOT.width}V${lowerY}H${PLOT.left}Z`, {
    color: getColor(color),
    opacity: TARGET_BAND_OPACITY,
  });
  for (const limit of [target.min, target.max].filter(value => value !== null)) {
    drawDashedPath(writer, `M${PLOT.left} ${toY(limit)}h${PLOT.width}`, color);
  }
};

const drawDoseMarker = ({writer, chart, toX, toY}: Plot, {timestamp, letter}: DoseMarker): void => {
  const topY = toY(chart.valueAxis.max);
  drawDashedPath(writer, `M${toX(timestamp)} ${topY}v${PLOT.height}`, 'chartSecondary');
  writer.drawText(letter, 'caption', {x: toX(timestamp), y: topY - 10, align: 'center'});
};

const drawLegend = ({writer, chart}: Plot, y: number): void => {
  let x = PLOT.left;
  for (const {name, color} of chart.series) {
    writer.drawDot(x + 3, y + 5, 3, color);
    writer.drawText(name, 'caption', {x: x + 10, y});
    x += writer.measureText(name, 'caption') + 22;
  }
};

export const drawChart = (writer: PageWriter, {chart}: ChartBlock): void => {
  const caption = chart.captions.join(' ').replaceAll('\n', ' ');
  const captionLines = caption ? writer.wrapText(caption, 'caption', PLOT.width) : [];
  const height = CHART_HEIGHT + captionLines.length * CAPTION_LINE_HEIGHT;
  writer.ensureSpace(height);
  const bottomY = writer.cursorY + PLOT.topMargin + PLOT.height;
  const plot: Plot = {
    writer,
    chart,
    toX: timestamp => PLOT.left + PLOT.width * getAxisFraction(timestamp, chart.timeAxis),
    toY: value => bottomY - PLOT.height * getAxisFraction(value, chart.valueAxis),
  };
  const drawSeries = chart.kind === 'bar' ? drawBars : drawLine;
  drawAxes(plot);
  chart.series.forEach(series => drawTargetBand(plot, series));
  chart.doseMarkers.forEach(marker => drawDoseMarker(plot, marker));
  chart.series.forEach(series => drawSeries(plot, series));
  drawLegend(plot, bottomY + LEGEND_OFFSET);
  captionLines.forEach((line, index) => {
    const y = bottomY + LEGEND_OFFSET + (index + 1) * CAPTION_LINE_HEIGHT;
    writer.drawText(line, 'caption', {x: PLOT.left, y});
  });
  writer.cursorY += height + BLOCK_GAP;
};
