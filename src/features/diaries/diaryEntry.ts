import type {WallClockTime} from './wallClockTime';

export const DIARY_TYPES = [
  'bloodPressure',
  'bloodSugar',
  'weight',
  'migraine',
  'menstrual',
] as const;
export type DiaryType = (typeof DIARY_TYPES)[number];

/** The diaries whose values come from a measuring device. */
export type MeasurementType = Extract<DiaryType, 'bloodPressure' | 'bloodSugar' | 'weight'>;

export const GLUCOSE_CONTEXTS = ['fasting', 'beforeMeal', 'afterMeal', 'bedtime'] as const;
export type GlucoseContext = (typeof GLUCOSE_CONTEXTS)[number];

/** The index is the stored `flow`. */
export const FLOW_LEVELS = ['none', 'light', 'medium', 'heavy'] as const;

export const MENSTRUAL_SYMPTOMS = [
  'cramps',
  'headache',
  'backPain',
  'nausea',
  'breastTenderness',
  'bloating',
  'fatigue',
  'poorSleep',
  'moodSwings',
] as const;
type MenstrualSymptom = (typeof MENSTRUAL_SYMPTOMS)[number];

/** What the user enters. */
export type DiaryEntryContent = {recordedAt: WallClockTime; note: string | null} & (
  | {type: 'bloodPressure'; systolic: number; diastolic: number; pulse: number | null}
  | {type: 'bloodSugar'; glucoseMgPerDl: number; context: GlucoseContext}
  | {type: 'weight'; weightKg: number}
  | {
      type: 'migraine';
      intensity: number;
      durationMinutes: number | null;
      medicationTaken: string | null;
    }
  | {type: 'menstrual'; flow: number; pain: number; symptoms: MenstrualSymptom[]}
);

export type DiaryEntry<Type extends DiaryType = DiaryType> = Extract<
  DiaryEntryContent & {id: string; profileId: string},
  {type: Type}
>;

/** Identifies one diary of one profile. */
export type Diary<Type extends DiaryType = DiaryType> = {profileId: string; type: Type};
