import type {i18n, TFunction} from 'i18next';

import {formatDecimal} from '../../shared/numbers/decimalFormat';
import {joinTexts} from '../../shared/text/joinTexts';
import {summarisePain, summariseValues} from './aggregation';
import type {GlucoseUnit} from './glucoseUnit';

export type DiaryTextOptions = {
  t: TFunction<'diaries'>;
  translator: i18n;
  language: string;
  glucoseUnit: GlucoseUnit;
};

/** `spokenValue` spells out the units and the slash, which screen readers misread. */
export type ValueText = {value: string; spokenValue: string};

export type StatisticText = ValueText & {label: string};

export type TableText = {title: string; columns: string[]; rows: string[][]};

export const toValueText = (value: string): ValueText => ({value, spokenValue: value});

export const appendUnit = (number: string, unit: string, spokenUnit: string): ValueText => ({
  value: `${number} ${unit}`,
  spokenValue: `${number} ${spokenUnit}`,
});

export const formatIntensity = (intensity: number, {t, language}: DiaryTextOptions): string =>
  t('values.outOfTen', {value: formatDecimal(intensity, language, 1)});

export const formatDuration = (durationMinutes: number, {t}: DiaryTextOptions): string => {
  const hours = Math.floor(Math.round(durationMinutes) / 60);
  const minutes = Math.round(durationMinutes) % 60;
  return joinTexts(
    [hours > 0 && t('values.hours', {hours}), minutes > 0 && t('values.minutes', {minutes})],
    ' ',
  );
};

export const describeCount = (label: string, count: number): StatisticText => ({
  label,
  ...toValueText(String(count)),
});

/** A missing value is left out, never counted as zero. Returns no statistic when none remains. */
export const describeMean = (
  label: string,
  values: (number | null)[],
  formatMean: (mean: number) => ValueText,
): StatisticText[] => {
  const recordedValues = values.filter(value => value !== null);
  return recordedValues.length > 0
    ? [{label, ...formatMean(summariseValues(recordedValues).mean)}]
    : [];
};

export const describePainLevels = (
  meanLabel: string,
  levels: number[],
  options: DiaryTextOptions,
): StatisticText[] => {
  const summary = summarisePain(levels);
  if (summary === null) {
    return [];
  }
  return (['mean', 'min', 'max'] as const).map(name => ({
    label: name === 'mean' ? meanLabel : options.t(`statistics.${name}`),
    ...toValueText(formatIntensity(summary[name], options)),
  }));
};
