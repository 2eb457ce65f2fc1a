import type {DiaryType, MeasurementType} from './diaryEntry';

export type DiaryChartParams = {type: DiaryType};
export type DiaryEntryParams = {type: DiaryType; entryId?: string};
export type DiaryImportParams = {type: MeasurementType};
