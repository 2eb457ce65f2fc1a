import type {DateRange} from '../../shared/datetime/localDate';
import type {WallClockTime} from '../../shared/datetime/wallClockTime';
import type {DiaryType, MeasurementType} from './diaryEntry';

/** `dates` are those that the chart opens on. */
export type SavedImport = {id: string; profileId: string; dates: DateRange};

export type DiaryChartParams = {type: DiaryType; savedImport?: SavedImport};

/** `profileId` defaults to the active profile, and the `recordedAt` of a new entry to now. */
export type DiaryEntryParams = {
  type: DiaryType;
  entryId?: string;
  profileId?: string;
  recordedAt?: WallClockTime;
};

export type DiaryImportParams = {type: MeasurementType};
export type DiaryTargetParams = {type: MeasurementType};
