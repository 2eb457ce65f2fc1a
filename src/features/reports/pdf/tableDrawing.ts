import {waitForTick} from '@cantoo/pdf-lib';

import type {TableBlock} from '../content/reportBlocks';
import {BLOCK_GAP} from './pageStyle';
import type {PageWriter} from './pageWriter';
import {
  DEFAULT_METRICS,
  getAnchorX,
  layOutRow,
  layOutTable,
  type TableLayout,
  type TableMetrics,
} from './tableLayout';

const TITLE_HEIGHT = 17;
const HEADER_HEIGHT = 19;
/** A longer row may continue on the next page, since it might not fit on any. */
const MAX_UNBROKEN_LINE_COUNT = 8;
/** Rendering and touches wait while rows are drawn, so a long table yields to them. */
const ROWS_PER_TICK = 500;

const getRowHeight = (lineCount: number, {lineHeight, verticalPadding}: TableMetrics): number =>
  lineCount * lineHeight + 2 * verticalPadding;

/** The most space that a table needs for its title, header and first row. */
export const TABLE_START_HEIGHT =
  TITLE_HEIGHT + HEADER_HEIGHT + getRowHeight(MAX_UNBROKEN_LINE_COUNT, DEFAULT_METRICS);

const drawHeader = (
  writer: PageWriter,
  {columns, labelSize}: TableLayout,
  tableTitle?: string,
): void => {
  const {left, width} = writer.format.content;
  if (tableTitle) {
    writer.drawText(tableTitle, 'emphasis', {x: left, y: writer.cursorY});
    writer.cursorY += TITLE_HEIGHT;
  }
  writer.drawBox(
    {x: left, y: writer.cursorY, width, height: HEADER_HEIGHT, radius: 6},
    'surfaceMuted',
  );
  const y = writer.cursorY + (HEADER_HEIGHT - labelSize) / 2 - 1;
  for (const column of columns) {
    writer.drawText(
      column.title,
      'label',
      {x: getAnchorX(column), y, align: column.align},
      labelSize,
    );
  }
  writer.cursorY += HEADER_HEIGHT;
};

/** Returns the height of the header and all rows. */
export const measureTable = (
  writer: PageWriter,
  table: TableBlock,
  metrics: TableMetrics,
): number => {
  const layout = layOutTable(writer, table.columns, metrics);
  return table.rows.reduce(
    (height, row) => height + getRowHeight(layOutRow(writer, row, layout).length, metrics),
    HEADER_HEIGHT,
  );
};

/** Repeats the title and the header on each page. A table without rows is left out. */
export const drawTable = async (
  writer: PageWriter,
  table: TableBlock,
  metrics = DEFAULT_METRICS,
): Promise<void> => {
  if (table.rows.length === 0) {
    return;
  }
  const layout = layOutTable(writer, table.columns, metrics);
  const ensureRowSpace = (height: number): void => {
    if (writer.ensureSpace(height)) {
      drawHeader(writer, layout, table.title);
    }
  };

  for (const [rowIndex, row] of table.rows.entries()) {
    if (rowIndex % ROWS_PER_TICK === 0) {
      await waitForTick();
    }
    const lines = layOutRow(writer, row, layout);
    const unbrokenHeight = getRowHeight(Math.min(lines.length, MAX_UNBROKEN_LINE_COUNT), metrics);
    if (rowIndex === 0) {
      writer.ensureSpace(TITLE_HEIGHT + HEADER_HEIGHT + unbrokenHeight);
      drawHeader(writer, layout, table.title);
    }
    ensureRowSpace(unbrokenHeight);
    writer.cursorY += metrics.verticalPadding;
    for (const textRuns of lines) {
      ensureRowSpace(metrics.lineHeight);
      for (const {text, style, fontSize, x, align} of textRuns) {
        writer.drawText(text, style, {x, y: writer.cursorY, align}, fontSize);
      }
      writer.cursorY += metrics.lineHeight;
    }
    writer.cursorY += metrics.verticalPadding;
    writer.drawRule(writer.cursorY);
  }
  writer.cursorY += BLOCK_GAP;
};
