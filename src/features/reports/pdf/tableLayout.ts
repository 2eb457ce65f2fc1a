import type {Paragraph, TableCell, TableColumn} from '../content/reportBlocks';
import {ALIGNMENT_OFFSETS, TEXT_STYLES, type TextStyle} from './pageStyle';
import type {PageWriter} from './pageWriter';

export type TableMetrics = {
  fontSize: number;
  lineHeight: number;
  /** The font size of the header and of captions. */
  labelSize: number;
  horizontalPadding: number;
  verticalPadding: number;
};

export const DEFAULT_METRICS: TableMetrics = {
  fontSize: TEXT_STYLES.body.size,
  lineHeight: 12,
  labelSize: TEXT_STYLES.label.size,
  horizontalPadding: 6,
  verticalPadding: 3,
};

/** `left` and `right` are the bounds of the column's text. */
type ColumnLayout = TableColumn & {left: number; right: number};

export type TableLayout = TableMetrics & {columns: ColumnLayout[]};

type TextRun = {
  text: string;
  style: TextStyle;
  fontSize: number;
  x: number;
  align: keyof typeof ALIGNMENT_OFFSETS;
};

export const layOutTable = (
  writer: PageWriter,
  columns: TableColumn[],
  metrics: TableMetrics,
): TableLayout => {
  const {content} = writer.format;
  const totalWeight = columns.reduce((sum, column) => sum + column.weight, 0);
  let nextX = content.left;
  return {
    ...metrics,
    columns: columns.map(column => {
      const left = Math.floor(nextX + metrics.horizontalPadding);
      nextX += (content.width * column.weight) / totalWeight;
      return {...column, left, right: Math.ceil(nextX - metrics.horizontalPadding)};
    }),
  };
};

export const getColumnSpan = (cell: TableCell): number =>
  typeof cell === 'string' ? 1 : (cell.columnSpan ?? 1);

export const listParagraphs = (cell: TableCell, {isEmphasised}: TableColumn): Paragraph[] =>
  typeof cell === 'string'
    ? [{text: cell, style: isEmphasised ? 'emphasis' : 'body'}]
    : cell.paragraphs;

export const getFontSize = (style: TextStyle, {fontSize, labelSize}: TableMetrics): number =>
  style === 'caption' ? labelSize : fontSize;

export const getAnchorX = ({left, right, align}: ColumnLayout): number =>
  left + ALIGNMENT_OFFSETS[align ?? 'left'] * (right - left);

/** Wraps the cells of a row, and returns the text runs of each of its lines. */
export const layOutRow = (
  writer: PageWriter,
  row: TableCell[],
  layout: TableLayout,
): TextRun[][] => {
  const lines: TextRun[][] = [];
  let columnIndex = 0;
  for (const cell of row) {
    const column = layout.columns[columnIndex];
    columnIndex += getColumnSpan(cell);
    const lastColumn = layout.columns[columnIndex - 1];
    const align = (lastColumn === column && column.align) || 'left';
    const x = align === 'left' ? column.left : getAnchorX(column);
    let lineIndex = 0;
    for (const {text, style} of listParagraphs(cell, column)) {
      const fontSize = getFontSize(style, layout);
      const texts = text
        ? writer.wrapText(text, style, lastColumn.right - column.left, fontSize)
        : [];
      for (const lineText of texts) {
        (lines[lineIndex++] ??= []).push({text: lineText, style, fontSize, x, align});
      }
    }
  }
  return lines;
};
