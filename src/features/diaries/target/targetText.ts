import {joinTexts} from '../../../shared/text/joinTexts';
import {listSeriesFields} from '../diaryDefinitions';
import type {ValuesByField} from '../diaryEntry';
import type {DiaryRecords} from '../diaryRecords';
import {formatMeasurement, type MeasurementRange, roundMeasurement} from '../measurementRange';
import {type DiaryTextOptions, type StatisticText, toValueText} from '../valueText';
import type {TargetLimits} from './targetRepository';

const formatLimits = (
  {min, max}: TargetLimits,
  range: MeasurementRange,
  {t, language}: DiaryTextOptions,
): string => {
  const formatLimit = (limit: number): string => formatMeasurement(limit, range, language);
  const parts =
    min !== null && max !== null
      ? [t('target.between', {min: formatLimit(min), max: formatLimit(max)})]
      : [
          min !== null && t('target.atLeast', {min: formatLimit(min)}),
          max !== null && t('target.atMost', {max: formatLimit(max)}),
        ];
  return joinTexts([...parts, range.unit], ' ');
};

/** Returns one text for each series that has a target range. */
export const describeTarget = (
  {type, target}: Pick<DiaryRecords, 'type' | 'target'>,
  options: DiaryTextOptions,
): string[] => {
  const fields = listSeriesFields(type, options.glucoseUnit);
  return fields.flatMap(({name, range}) => {
    const limits = target[name];
    const label = fields.length > 1 && options.t(`fields.${name}`);
    return limits ? [joinTexts([label, formatLimits(limits, range, options)], ' ')] : [];
  });
};

/** Compares as displayed: 100 and 101 mg/dl are both 5.6 mmol/L. */
const countEntriesInTarget = ({type, glucoseUnit, target, entries}: DiaryRecords): number => {
  const bounds = listSeriesFields(type, glucoseUnit).map(({name, range}) => ({
    name,
    range,
    min: roundMeasurement(target[name]?.min ?? -Infinity, range),
    max: roundMeasurement(target[name]?.max ?? Infinity, range),
  }));
  return entries.filter((entry: ValuesByField) =>
    bounds.every(({name, range, min, max}) => {
      const value = roundMeasurement(Number(entry[name]), range);
      return value >= min && value <= max;
    }),
  ).length;
};

/** Returns no statistic without a target range. */
export const describeTargetShare = (
  records: DiaryRecords,
  {t}: DiaryTextOptions,
): StatisticText[] => {
  if (Object.keys(records.target).length === 0) {
    return [];
  }
  const insideCount = countEntriesInTarget(records);
  const totalCount = records.entries.length;
  // Rounding must not claim that every reading is inside.
  const maxPercent = insideCount < totalCount ? 99 : 100;
  const percent = Math.min(Math.round((100 * insideCount) / totalCount), maxPercent);
  const share = t('target.share', {percent, insideCount, totalCount});
  return [{label: t('statistics.targetShare'), ...toValueText(share)}];
};
