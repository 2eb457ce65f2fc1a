import {toWallTimestamp} from '../../../shared/datetime/wallClockTime';
import type {ColorToken} from '../../../shared/theme/colors';
import type {MeasurementDefinition} from '../definitions/diaryDefinition';
import {listSeriesFields} from '../diaryDefinitions';
import type {DiaryDose} from '../diaryDoses';
import type {ValuesByField} from '../diaryEntry';
import type {DiaryRecords} from '../diaryRecords';
import {type MeasurementRange, toDisplayedValue} from '../measurementRange';
import type {TargetLimits} from '../target/targetRepository';
import {describeTarget} from '../target/targetText';
import type {DiaryTextOptions} from '../valueText';
import {createValueAxis} from './chartAxes';
import {
  bucketSamples,
  type ChartData,
  type ChartSeries,
  type DoseMarker,
  listPoints,
} from './chartSeries';

const SERIES_COLORS: ColorToken[] = ['accentGraphic', 'chartSecondary'];
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Assigns one letter to each medicine. `keys` explains the letters. */
const createDoseMarkers = (doses: DiaryDose[]): {markers: DoseMarker[]; keys: string[]} => {
  const names = [...new Set(doses.map(dose => dose.name))].sort();
  const getLetter = (name: string): string => LETTERS[names.indexOf(name) % LETTERS.length];
  return {
    markers: doses.map(({takenAt, name}) => ({
      timestamp: toWallTimestamp(takenAt),
      letter: getLetter(name),
    })),
    keys: names.map(name => `${getLetter(name)}\u00A0=\u00A0${name}`),
  };
};

const toDisplayedLimits = ({min, max}: TargetLimits, range: MeasurementRange): TargetLimits => ({
  min: min === null ? null : toDisplayedValue(min, range),
  max: max === null ? null : toDisplayedValue(max, range),
});

const listDrawnValues = ({points, target}: ChartSeries): number[] =>
  [...points, ...(target ? [target] : [])]
    .flatMap(({min, max}) => [min, max])
    .filter(value => value !== null);

/** `records` must have at least one entry. */
export const createLineChart = (
  records: DiaryRecords,
  definition: MeasurementDefinition,
  options: DiaryTextOptions,
): ChartData => {
  const {t, language, glucoseUnit} = options;
  const fields = listSeriesFields(records.type, glucoseUnit);
  const listValues = (entry: ValuesByField): number[] =>
    fields.map(({name}) => Number(entry[name]));
  const samples = records.entries.map(entry => ({
    timestamp: toWallTimestamp(entry.recordedAt),
    values: listValues(entry),
    entry,
  }));
  const base = bucketSamples('line', samples, records.period, options);
  const series = fields.map(({name, range}, index): ChartSeries => {
    const limits = records.target[name];
    return {
      name: t('chart.series', {name: t(`fields.${name}`), unit: range.unit}),
      color: SERIES_COLORS[index],
      points: listPoints(base.buckets, sample => toDisplayedValue(sample.values[index], range)),
      target: limits ? toDisplayedLimits(limits, range) : null,
    };
  });
  const minSpan = toDisplayedValue(definition.minAxisSpan, fields[0].range);
  const targetTexts = describeTarget(records, options);
  const {markers, keys} = createDoseMarkers(records.doses);
  return {
    ...base,
    valueAxis: createValueAxis(series.flatMap(listDrawnValues), minSpan, language),
    series,
    doseMarkers: markers,
    captions: [
      ...base.captions,
      ...(targetTexts.length > 0 ? [t('chart.target', {limits: targetTexts.join(', ')})] : []),
      ...(keys.length > 0 ? [t('chart.doses', {keys: keys.join(', ')})] : []),
    ],
    formatValues: values => definition.formatValues(values, options).value,
  };
};
