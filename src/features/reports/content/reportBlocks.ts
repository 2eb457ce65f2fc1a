import type {ChartData} from '../../diaries/chart/chartSeries';

/** `weight` is the column's share of the table's width, relative to the other columns. */
export type TableColumn = {
  title: string;
  weight: number;
  isEmphasised?: boolean;
  align?: 'center' | 'right';
};

export type Paragraph = {text: string; style: 'body' | 'emphasis' | 'caption'};

/** Plain text takes the style of its column. A cell with a `columnSpan` replaces that many cells. */
export type TableCell = string | {paragraphs: Paragraph[]; columnSpan?: number};

export type TableBlock = {
  kind: 'table';
  title?: string;
  columns: TableColumn[];
  rows: TableCell[][];
};

export type StatisticsBlock = {kind: 'statistics'; statistics: {label: string; value: string}[]};

export type ChartBlock = {kind: 'chart'; chart: ChartData};

export type ReportBlock =
  TableBlock | StatisticsBlock | ChartBlock | {kind: 'footnote'; text: string};

/** The one-page medication list. */
export type MedicationSheet = {title: string; subtitle: string; table: TableBlock};

/** The translated content of a report, with no layout. */
export type ReportContent = {
  language: string;
  createdAt: Date;
  title: string;
  profileName: string;
  /** The birth date and the period. */
  subtitle: string;
  footer: string;
  medicationSheet: MedicationSheet | null;
  sections: {title: string; continuationTitle: string; blocks: ReportBlock[]}[];
  formatPageNumber: (pageNumber: number, pageCount: number) => string;
};
