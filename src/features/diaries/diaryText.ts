import type {i18n, TFunction} from 'i18next';

import {formatDate} from '../../shared/datetime/dateFormat';
import {addDays, type LocalDate} from '../../shared/datetime/localDate';
import {formatDecimal, formatFixedDecimal} from '../../shared/numbers/decimalFormat';
import {type DiaryEntryContent, FLOW_LEVELS} from './diaryEntry';
import {convertFromMgPerDl, type GlucoseUnit} from './glucoseUnit';
import {MEASUREMENT_RANGES} from './measurementRanges';
import {splitWallClockTime, type WallClockTime} from './wallClockTime';

export type DiaryTextOptions = {
  t: TFunction<'diaries'>;
  language: string;
  glucoseUnit: GlucoseUnit;
};

export const createDiaryTextOptions = (
  translator: i18n,
  glucoseUnit: GlucoseUnit,
): DiaryTextOptions => ({
  t: translator.getFixedT(null, 'diaries'),
  language: translator.language,
  glucoseUnit,
});

/** `spokenValue` spells out the units and the slash, which screen readers misread. */
export type ValueText = {value: string; spokenValue: string};

export const toValueText = (value: string): ValueText => ({value, spokenValue: value});

export const formatGlucoseNumber = (
  mgPerDl: number,
  {language, glucoseUnit}: DiaryTextOptions,
): string =>
  formatFixedDecimal(
    convertFromMgPerDl(mgPerDl, glucoseUnit),
    language,
    MEASUREMENT_RANGES[glucoseUnit].fractionDigits,
  );

const appendUnit = (
  number: string,
  name: GlucoseUnit | 'weightKg' | 'pulse',
  {t}: DiaryTextOptions,
): ValueText => ({
  value: `${number} ${MEASUREMENT_RANGES[name].unit}`,
  spokenValue: `${number} ${t(`spokenUnits.${name}`)}`,
});

export const formatGlucose = (mgPerDl: number, options: DiaryTextOptions): ValueText =>
  appendUnit(formatGlucoseNumber(mgPerDl, options), options.glucoseUnit, options);

export const formatWeight = (weightKg: number, options: DiaryTextOptions): ValueText =>
  appendUnit(formatFixedDecimal(weightKg, options.language, 1), 'weightKg', options);

export const formatWeightChange = (changeKg: number, options: DiaryTextOptions): ValueText => {
  const magnitude = formatFixedDecimal(Math.abs(changeKg), options.language, 1);
  const sign = changeKg < 0 ? '−' : '+';
  return appendUnit(changeKg === 0 ? magnitude : sign + magnitude, 'weightKg', options);
};

export const formatPulse = (pulse: number, options: DiaryTextOptions): ValueText =>
  appendUnit(pulse.toFixed(0), 'pulse', options);

export const formatBloodPressure = (
  pressure: {systolic: number; diastolic: number},
  {t}: DiaryTextOptions,
): ValueText => {
  const systolic = Math.round(pressure.systolic);
  const diastolic = Math.round(pressure.diastolic);
  return {
    value: `${systolic}/${diastolic} ${MEASUREMENT_RANGES.systolic.unit}`,
    spokenValue: t('values.spokenBloodPressure', {systolic, diastolic}),
  };
};

export const formatIntensity = (intensity: number, {t, language}: DiaryTextOptions): ValueText =>
  toValueText(t('values.outOfTen', {value: formatDecimal(intensity, language, 1)}));

export const formatDuration = (durationMinutes: number, {t}: DiaryTextOptions): ValueText => {
  const hours = Math.floor(Math.round(durationMinutes) / 60);
  const minutes = Math.round(durationMinutes) % 60;
  const parts = [
    hours > 0 && t('values.hours', {hours}),
    minutes > 0 && t('values.minutes', {minutes}),
  ];
  return toValueText(parts.filter(Boolean).join(' '));
};

/** Formats an entry as its main value and the further details, without the note. */
export const describeDiaryEntry = (
  entry: DiaryEntryContent,
  options: DiaryTextOptions,
): ValueText & {details: string[]} => {
  const {t} = options;
  switch (entry.type) {
    case 'bloodPressure':
      return {
        ...formatBloodPressure(entry, options),
        details: entry.pulse === null ? [] : [t('values.pulse', {pulse: entry.pulse})],
      };
    case 'bloodSugar':
      return {
        ...formatGlucose(entry.glucoseMgPerDl, options),
        details: [t(`contexts.${entry.context}`)],
      };
    case 'weight':
      return {...formatWeight(entry.weightKg, options), details: []};
    case 'migraine': {
      const duration =
        entry.durationMinutes === null
          ? t('values.durationMissing')
          : formatDuration(entry.durationMinutes, options).value;
      return {
        ...toValueText(t('values.intensity', {intensity: entry.intensity})),
        details: entry.medicationTaken ? [duration, entry.medicationTaken] : [duration],
      };
    }
    case 'menstrual':
      return {
        ...toValueText(t(`flowDescriptions.${FLOW_LEVELS[entry.flow]}`)),
        details: [
          t('values.pain', {pain: entry.pain}),
          ...entry.symptoms.map(symptom => t(`symptoms.${symptom}`)),
        ],
      };
  }
};

export const formatRecordedAt = (
  recordedAt: WallClockTime,
  today: LocalDate,
  {t, language}: DiaryTextOptions,
): string => {
  const {date, time} = splitWallClockTime(recordedAt);
  if (date === today) {
    return t('values.today', {time});
  }
  if (date === addDays(today, -1)) {
    return t('values.yesterday', {time});
  }
  return `${formatDate(date, 'medium', language)}, ${time}`;
};
