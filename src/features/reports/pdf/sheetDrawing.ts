import type {MedicationSheet, TableBlock} from '../content/reportBlocks';
import {splitSegments} from './lineWrapping';
import type {PageWriter} from './pageWriter';
import {drawTable, measureTable} from './tableDrawing';
import {getColumnSpan, getFontSize, listParagraphs, type TableMetrics} from './tableLayout';

const TITLE = {y: 22, fontSize: 20};
const SUBTITLE = {y: 48, fontSize: 10};
const FONT_SIZES = [14, 13, 12, 11, 10];
const MULTI_PAGE_FONT_SIZE = 11;
/** A longer word is broken, so that it cannot take the width of the other columns. */
const MAX_WORD_WIDTH_EM = 14;

const sumValues = (values: number[]): number => values.reduce((sum, value) => sum + value, 0);

const createMetrics = (fontSize: number): TableMetrics => ({
  fontSize,
  lineHeight: fontSize + 2,
  labelSize: 9,
  horizontalPadding: 4,
  verticalPadding: Math.max(fontSize - 9, 2),
});

/** Returns the width at which each column breaks no word. */
const listMinimumWidths = (
  writer: PageWriter,
  {columns, rows}: TableBlock,
  metrics: TableMetrics,
): number[] => {
  const widths = columns.map(({title}) => writer.measureText(title, 'label', metrics.labelSize));
  for (const row of rows) {
    let columnIndex = 0;
    for (const cell of row) {
      const paragraphs =
        getColumnSpan(cell) === 1 ? listParagraphs(cell, columns[columnIndex]) : [];
      const wordWidths = paragraphs.flatMap(({text, style}) =>
        splitSegments(text.replaceAll('\n', ' ')).map(word =>
          writer.measureText(word.trimEnd(), style, getFontSize(style, metrics)),
        ),
      );
      widths[columnIndex] = Math.max(widths[columnIndex], ...wordWidths);
      columnIndex += getColumnSpan(cell);
    }
  }
  return widths.map(
    width => Math.min(width, MAX_WORD_WIDTH_EM * metrics.fontSize) + 2 * metrics.horizontalPadding,
  );
};

type SheetLayout = {table: TableBlock; metrics: TableMetrics; fitsPage: boolean};

/** Each column gets its minimum width, and a share of the remaining width by its weight. */
const layOutSheet = (
  writer: PageWriter,
  sourceTable: TableBlock,
  fontSize: number,
): SheetLayout => {
  const {width, top, bottom} = writer.format.content;
  const metrics = createMetrics(fontSize);
  const minimumWidths = listMinimumWidths(writer, sourceTable, metrics);
  const remainingWidth = width - sumValues(minimumWidths);
  const widthPerWeight =
    Math.max(remainingWidth, 0) / sumValues(sourceTable.columns.map(({weight}) => weight));
  const table = {
    ...sourceTable,
    columns: sourceTable.columns.map((column, index) => ({
      ...column,
      weight: minimumWidths[index] + widthPerWeight * column.weight,
    })),
  };
  return {
    table,
    metrics,
    fitsPage: remainingWidth >= 0 && measureTable(writer, table, metrics) <= bottom - top,
  };
};

/** A long name shrinks the title, so that the table starts at the same height on every page. */
export const drawSheetTitle = (writer: PageWriter, {title, subtitle}: MedicationSheet): void => {
  const {left, width} = writer.format.content;
  const fontSize = Math.min(
    TITLE.fontSize,
    Math.floor(width / writer.measureText(title, 'title', 1)),
  );
  writer.drawText(title, 'title', {x: left, y: TITLE.y}, fontSize);
  writer.drawText(subtitle, 'body', {x: left, y: SUBTITLE.y}, SUBTITLE.fontSize);
};

/** Uses the largest font size that fits one page. If none does, the table continues on further pages. */
export const drawMedicationSheet = (writer: PageWriter, sheet: MedicationSheet): Promise<void> => {
  const layouts = FONT_SIZES.map(fontSize => layOutSheet(writer, sheet.table, fontSize));
  const {table, metrics} =
    layouts.find(({fitsPage}) => fitsPage) ??
    layOutSheet(writer, sheet.table, MULTI_PAGE_FONT_SIZE);
  return drawTable(writer, table, metrics);
};
