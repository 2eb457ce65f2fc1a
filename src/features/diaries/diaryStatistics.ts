import {computeMean, summariseValues, type Summary} from './aggregation';
import {type DiaryEntry, GLUCOSE_CONTEXTS, type GlucoseContext} from './diaryEntry';
import {getIntensity, listEntryDates, listMedicationDates, type SymptomDay} from './symptomDays';
import {splitWallClockTime} from './wallClockTime';

type Pressure = {systolic: number; diastolic: number};

/** Unrounded. Blood sugar is in mg/dl. A mean over no values is null. */
export type DiaryStatistics =
  | {
      type: 'bloodPressure';
      min: Pressure;
      max: Pressure;
      mean: Pressure;
      morningMean: Pressure | null;
      eveningMean: Pressure | null;
      meanPulse: number | null;
    }
  | (Summary & {type: 'bloodSugar'; contextMeans: {context: GlucoseContext; mean: number | null}[]})
  | (Summary & {type: 'weight'; changeKg: number})
  | (Summary & {
      type: 'migraine';
      symptomDayCount: number;
      medicationDayCount: number;
      meanDurationMinutes: number | null;
    })
  | (Summary & {type: 'menstrual'; symptomDayCount: number; bleedingDayCount: number});

const MORNING = {startTime: '04:00', endTime: '11:59'};
const EVENING = {startTime: '17:00', endTime: '23:59'};

const summarisePressure = (entries: Pressure[]): Record<keyof Summary, Pressure> => {
  const systolic = summariseValues(entries.map(entry => entry.systolic));
  const diastolic = summariseValues(entries.map(entry => entry.diastolic));
  return {
    min: {systolic: systolic.min, diastolic: diastolic.min},
    max: {systolic: systolic.max, diastolic: diastolic.max},
    mean: {systolic: systolic.mean, diastolic: diastolic.mean},
  };
};

const computeMeanPressure = (
  entries: DiaryEntry<'bloodPressure'>[],
  {startTime, endTime}: typeof MORNING,
): Pressure | null => {
  const matchingEntries = entries.filter(entry => {
    const {time} = splitWallClockTime(entry.recordedAt);
    return time >= startTime && time <= endTime;
  });
  return matchingEntries.length > 0 ? summarisePressure(matchingEntries).mean : null;
};

// Each of the following takes at least one entry, oldest first.

export const computeBloodPressureStatistics = (
  entries: DiaryEntry<'bloodPressure'>[],
): DiaryStatistics => ({
  type: 'bloodPressure',
  ...summarisePressure(entries),
  morningMean: computeMeanPressure(entries, MORNING),
  eveningMean: computeMeanPressure(entries, EVENING),
  meanPulse: computeMean(entries.map(entry => entry.pulse)),
});

export const computeBloodSugarStatistics = (
  entries: DiaryEntry<'bloodSugar'>[],
): DiaryStatistics => ({
  type: 'bloodSugar',
  ...summariseValues(entries.map(entry => entry.glucoseMgPerDl)),
  contextMeans: GLUCOSE_CONTEXTS.map(context => ({
    context,
    mean: computeMean(
      entries.filter(entry => entry.context === context).map(entry => entry.glucoseMgPerDl),
    ),
  })),
});

export const computeWeightStatistics = (entries: DiaryEntry<'weight'>[]): DiaryStatistics => ({
  type: 'weight',
  ...summariseValues(entries.map(entry => entry.weightKg)),
  changeKg: entries[entries.length - 1].weightKg - entries[0].weightKg,
});

export const computeMigraineStatistics = (
  entries: DiaryEntry<'migraine'>[],
  symptomDays: SymptomDay[],
): DiaryStatistics => ({
  type: 'migraine',
  ...summariseValues(entries.map(getIntensity)),
  symptomDayCount: symptomDays.length,
  medicationDayCount: listMedicationDates(entries).length,
  meanDurationMinutes: computeMean(entries.map(entry => entry.durationMinutes)),
});

export const computeMenstrualStatistics = (
  entries: DiaryEntry<'menstrual'>[],
  symptomDays: SymptomDay[],
): DiaryStatistics => ({
  type: 'menstrual',
  ...summariseValues(entries.map(getIntensity)),
  symptomDayCount: symptomDays.length,
  bleedingDayCount: listEntryDates(entries.filter(entry => entry.flow > 0)).length,
});
