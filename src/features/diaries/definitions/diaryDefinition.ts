import type {DateRange, LocalTime} from '../../../shared/datetime/localDate';
import type {ChartData} from '../chart/chartSeries';
import type {
  DiaryEntryContent,
  DiaryType,
  DiaryValues,
  FieldName,
  NumberFieldName,
} from '../diaryEntry';
import type {ChartRanges} from '../diaryPeriod';
import type {DiaryRecords} from '../diaryRecords';
import type {DiaryTextOptions, StatisticText, TableText, ValueText} from '../valueText';
import type {DiaryField} from './diaryField';
import type {ImportFormat} from './importFormat';

/** The main value of an entry and its further details, without the note. */
export type EntryText = ValueText & {details: string[]};

type CommonDefinition<Type extends DiaryType> = {
  fields: {[Name in keyof DiaryValues[Type]]: DiaryField<DiaryValues[Type][Name]>};
  /** The fields of each card of the form. */
  formCards: FieldName<Type>[][];
  /** A rule across `fieldNames`. Its message appears at the first of them. */
  constraint?: {
    fieldNames: FieldName<Type>[];
    isSatisfied: (values: DiaryValues[Type]) => boolean;
    formatMessage: (options: DiaryTextOptions) => string;
  };
  /** The columns after the date and the time. */
  csvColumns: (FieldName<Type> | 'note')[];
  chartRanges: ChartRanges;
  /** With `countsWholeDay`, an entry counts for a reminder however long before it was made. */
  reminder: {defaultTime: LocalTime; countsWholeDay: boolean};
  describeEntry: (entry: DiaryEntryContent<Type>, options: DiaryTextOptions) => EntryText;
  /** The most important first. `records` has at least one entry. */
  describeStatistics?: (records: DiaryRecords<Type>, options: DiaryTextOptions) => StatisticText[];
  describeTable?: (records: DiaryRecords<Type>, options: DiaryTextOptions) => TableText;
};

/** It gets a line chart, a target range, the import, and the mean, extremes and count. */
export type MeasurementDefinition<Type extends DiaryType = DiaryType> = CommonDefinition<Type> & {
  kind: 'measurement';
  importFormat: ImportFormat<NumberFieldName<Type>>;
  /** The number fields that are drawn as lines. */
  seriesNames: FieldName<Type>[];
  /** In the stored unit. It keeps a small variation from filling the chart's height. */
  minAxisSpan: number;
  showsDoses?: boolean;
  /** The number of readings that one form can save, if more than one. */
  maxReadingCount?: number;
  /** `values` has one stored value for each series. */
  formatValues: (values: number[], options: DiaryTextOptions) => ValueText;
};

/** It gets the month calendar. */
export type SymptomDefinition<Type extends DiaryType = DiaryType> = CommonDefinition<Type> & {
  kind: 'symptom';
  /** Returns the dates of `surroundingEntries`. */
  extendPeriod: (period: DateRange) => DateRange;
  createCharts: (records: DiaryRecords<Type>, options: DiaryTextOptions) => ChartData[];
};

export type DiaryDefinition<Type extends DiaryType> =
  MeasurementDefinition<Type> | SymptomDefinition<Type>;
