import {MINUTE_MS} from '../../shared/datetime/localDate';
import {toInstant} from '../../shared/datetime/zonedTime';
import {formatFixedDecimal} from '../../shared/numbers/decimalFormat';
import type {DiaryEntry, DiaryEntryContent, DiaryType} from './diaryEntry';
import {type DiaryTextOptions, formatGlucoseNumber} from './diaryText';
import {MEASUREMENT_RANGES} from './measurementRanges';
import {splitWallClockTime, type WallClockTime} from './wallClockTime';

/** An entry as text. `glucose` is in the profile's unit. */
export type DiaryFormValues = {recordedAt: WallClockTime; note: string} & (
  | {type: 'bloodPressure'; systolic: string; diastolic: string; pulse: string}
  | {type: 'bloodSugar'; glucose: string; context: string}
  | {type: 'weight'; weightKg: string}
  | {type: 'migraine'; intensity: string; hours: string; minutes: string; medicationTaken: string}
  | {type: 'menstrual'; flow: string; pain: string; symptoms: string[]}
);

type DurationValues = {hours: string; minutes: string};

/** No value is preselected: a default that the user overlooks would distort the statistics. */
export const createEmptyFormValues = (
  type: DiaryType,
  recordedAt: WallClockTime,
): DiaryFormValues => {
  const base = {recordedAt, note: ''};
  switch (type) {
    case 'bloodPressure':
      return {...base, type, systolic: '', diastolic: '', pulse: ''};
    case 'bloodSugar':
      return {...base, type, glucose: '', context: ''};
    case 'weight':
      return {...base, type, weightKg: ''};
    case 'migraine':
      return {...base, type, intensity: '', hours: '', minutes: '', medicationTaken: ''};
    case 'menstrual':
      return {...base, type, flow: '', pain: '', symptoms: []};
  }
};

const toDurationValues = (durationMinutes: number | null): DurationValues =>
  durationMinutes === null
    ? {hours: '', minutes: ''}
    : {hours: String(Math.floor(durationMinutes / 60)), minutes: String(durationMinutes % 60)};

/** Returns the duration of an attack that ends at `currentTime`, or null when it is out of range. */
export const getElapsedDuration = (
  recordedAt: WallClockTime,
  currentTime: Date,
  timeZone: string,
): DurationValues | null => {
  const startTime = toInstant(splitWallClockTime(recordedAt), timeZone);
  const minuteCount = Math.floor((currentTime.getTime() - startTime.getTime()) / MINUTE_MS);
  const isInRange = minuteCount > 0 && minuteCount <= MEASUREMENT_RANGES.hours.max * 60;
  return isInRange ? toDurationValues(minuteCount) : null;
};

export const toFormValues = (entry: DiaryEntry, options: DiaryTextOptions): DiaryFormValues => {
  const {type} = entry;
  const base = {recordedAt: entry.recordedAt, note: entry.note ?? ''};
  switch (type) {
    case 'bloodPressure':
      return {
        ...base,
        type,
        systolic: String(entry.systolic),
        diastolic: String(entry.diastolic),
        pulse: String(entry.pulse ?? ''),
      };
    case 'bloodSugar':
      return {
        ...base,
        type,
        glucose: formatGlucoseNumber(entry.glucoseMgPerDl, options),
        context: entry.context,
      };
    case 'weight':
      return {...base, type, weightKg: formatFixedDecimal(entry.weightKg, options.language, 1)};
    case 'migraine':
      return {
        ...base,
        type,
        intensity: String(entry.intensity),
        ...toDurationValues(entry.durationMinutes),
        medicationTaken: entry.medicationTaken ?? '',
      };
    case 'menstrual':
      return {
        ...base,
        type,
        flow: String(entry.flow),
        pain: String(entry.pain),
        symptoms: entry.symptoms,
      };
  }
};

/** 100 mg/dl shows as 5.6 mmol/L, which converts back to 101. An unedited value must not change. */
export const keepUneditedGlucose = (
  content: DiaryEntryContent,
  storedEntry: DiaryEntry | null,
  options: DiaryTextOptions,
): DiaryEntryContent => {
  if (content.type !== 'bloodSugar' || storedEntry?.type !== 'bloodSugar') {
    return content;
  }
  const {glucoseMgPerDl} = storedEntry;
  const isEdited =
    formatGlucoseNumber(content.glucoseMgPerDl, options) !==
    formatGlucoseNumber(glucoseMgPerDl, options);
  return isEdited ? content : {...content, glucoseMgPerDl};
};
