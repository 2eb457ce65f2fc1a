import type {WallClockTime} from '../../shared/datetime/wallClockTime';
import type {BloodPressureValues} from './definitions/bloodPressure';
import type {BloodSugarValues} from './definitions/bloodSugar';
import type {MenstrualValues} from './definitions/menstrual';
import type {MigraineValues} from './definitions/migraine';
import type {TemperatureValues} from './definitions/temperature';
import type {WeightValues} from './definitions/weight';

type MeasurementValues = {
  bloodPressure: BloodPressureValues;
  bloodSugar: BloodSugarValues;
  weight: WeightValues;
  temperature: TemperatureValues;
};

export type DiaryValues = MeasurementValues & {
  migraine: MigraineValues;
  menstrual: MenstrualValues;
};

export type DiaryType = keyof DiaryValues;

/** The diaries whose values come from a measuring device. */
export type MeasurementType = keyof MeasurementValues;

export type FieldName<Type extends DiaryType = DiaryType> = {
  [Key in Type]: keyof DiaryValues[Key];
}[Type];

type NumberKey<Values> = {
  [Name in keyof Values]: Values[Name] extends number | null ? Name : never;
}[keyof Values];

export type NumberFieldName<Type extends DiaryType> = {
  [Key in Type]: NumberKey<DiaryValues[Key]>;
}[Type];

/** The values of any diary, for code that iterates over its fields. */
export type ValuesByField = Partial<Record<FieldName, unknown>>;

/** What the user enters. `recordedAt` has no zone, so a morning reading stays one after travel. */
export type DiaryEntryContent<Type extends DiaryType = DiaryType> = {
  [Key in Type]: {type: Key; recordedAt: WallClockTime; note: string | null} & DiaryValues[Key];
}[Type];

export type DiaryEntry<Type extends DiaryType = DiaryType> = DiaryEntryContent<Type> & {
  id: string;
  profileId: string;
};

/** Identifies one diary of one profile. */
export type Diary<Type extends DiaryType = DiaryType> = {profileId: string; type: Type};
