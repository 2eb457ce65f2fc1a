import {waitForTick} from '@cantoo/pdf-lib';

import type {TableBlock, TableColumn} from '../content/reportBlocks';
import {BLOCK_GAP, CONTENT, type TextStyle} from './pageStyle';
import type {PageWriter} from './pageWriter';

const TITLE_HEIGHT = 17;
const HEADER_HEIGHT = 19;
const LINE_HEIGHT = 12;
const CELL_PADDING = {horizontal: 6, vertical: 3};
/** A longer row may continue on the next page, since it might not fit on any. */
const MAX_UNBROKEN_LINE_COUNT = 8;
/** Rendering and touches wait while rows are drawn, so a long table yields to them. */
const ROWS_PER_TICK = 200;

/** The most space that a table needs for its title, header and first row. */
export const TABLE_START_HEIGHT =
  TITLE_HEIGHT + HEADER_HEIGHT + MAX_UNBROKEN_LINE_COUNT * LINE_HEIGHT + 2 * CELL_PADDING.vertical;

type ColumnLayout = {
  title: string;
  style: TextStyle;
  textWidth: number;
  x: number;
  align?: 'right';
};

const layOutColumns = (columns: TableColumn[]): ColumnLayout[] => {
  const totalWeight = columns.reduce((sum, column) => sum + column.weight, 0);
  let nextX = CONTENT.left + CELL_PADDING.horizontal;
  return columns.map(({title, weight, isEmphasised, isNumeric}) => {
    const width = (CONTENT.width * weight) / totalWeight;
    const textWidth = width - 2 * CELL_PADDING.horizontal;
    const x = Math.round(isNumeric ? nextX + textWidth : nextX);
    nextX += width;
    return {
      title,
      textWidth,
      x,
      style: isEmphasised ? 'emphasis' : 'body',
      align: isNumeric ? 'right' : undefined,
    };
  });
};

const drawHeader = (writer: PageWriter, columns: ColumnLayout[], tableTitle?: string): void => {
  if (tableTitle) {
    writer.drawText(tableTitle, 'emphasis', {x: CONTENT.left, y: writer.cursorY});
    writer.cursorY += TITLE_HEIGHT;
  }
  const y = writer.cursorY;
  writer.drawBox(
    {x: CONTENT.left, y, width: CONTENT.width, height: HEADER_HEIGHT, radius: 6},
    'surfaceMuted',
  );
  for (const {title, x, align} of columns) {
    writer.drawText(title, 'label', {x, y: y + 4.5, align});
  }
  writer.cursorY += HEADER_HEIGHT;
};

/** Repeats the title and the header on each page. A table without rows is left out. */
export const drawTable = async (writer: PageWriter, table: TableBlock): Promise<void> => {
  if (table.rows.length === 0) {
    return;
  }
  const columns = layOutColumns(table.columns);
  const ensureRowSpace = (height: number): void => {
    if (writer.ensureSpace(height)) {
      drawHeader(writer, columns, table.title);
    }
  };

  for (const [rowIndex, row] of table.rows.entries()) {
    if (rowIndex % ROWS_PER_TICK === 0) {
      await waitForTick();
    }
    const cells = columns.map(({style, textWidth}, index) =>
      writer.wrapText(row[index], style, textWidth),
    );
    const lineCount = Math.max(...cells.map(lines => lines.length));
    const unbrokenHeight =
      Math.min(lineCount, MAX_UNBROKEN_LINE_COUNT) * LINE_HEIGHT + 2 * CELL_PADDING.vertical;
    if (rowIndex === 0) {
      writer.ensureSpace(TITLE_HEIGHT + HEADER_HEIGHT + unbrokenHeight);
      drawHeader(writer, columns, table.title);
    }
    ensureRowSpace(unbrokenHeight);
    writer.cursorY += CELL_PADDING.vertical;
    for (let lineIndex = 0; lineIndex < lineCount; lineIndex++) {
      ensureRowSpace(LINE_HEIGHT);
      columns.forEach(({style, x, align}, index) => {
        const line = cells[index][lineIndex];
        if (line) {
          writer.drawText(line, style, {x, y: writer.cursorY, align});
        }
      });
      writer.cursorY += LINE_HEIGHT;
    }
    writer.cursorY += CELL_PADDING.vertical;
    writer.drawRule(writer.cursorY);
  }
  writer.cursorY += BLOCK_GAP;
};
