import type {i18n as Translator} from 'i18next';

import type {SqlReader} from '../../shared/database/database';
import type {DateRange} from '../../shared/datetime/localDate';
import {splitWallClockTime} from '../../shared/datetime/wallClockTime';
import {formatDateCells} from '../sharing/csvCells';
import {getDiaryDefinition, listFields} from './diaryDefinitions';
import type {Diary, DiaryType, ValuesByField} from './diaryEntry';
import {listEntriesInPeriod, readGlucoseUnit} from './diaryRepository';
import {createDiaryTextOptions} from './diaryText';
import type {DiaryTextOptions} from './valueText';

type CsvColumn = {
  header: string;
  formatCell: (entry: ValuesByField & {note: string | null}) => string;
};

const listCsvColumns = (type: DiaryType, options: DiaryTextOptions): CsvColumn[] =>
  getDiaryDefinition(type).csvColumns.map((name): CsvColumn => {
    const title = options.t(`columns.${name}`);
    const field = listFields(type).find(candidate => candidate.name === name);
    if (!field) {
      return {header: title, formatCell: entry => entry.note ?? ''};
    }
    const {control} = field;
    const unit = control.kind === 'number' && control.getRange(options.glucoseUnit).unit;
    return {
      header: unit ? `${title} (${unit})` : title,
      formatCell: entry => field.formatCell(entry[field.name], options),
    };
  });

export const readDiaryCsvRows = async (
  reader: SqlReader,
  diary: Diary,
  {period, i18n}: {period: DateRange; i18n: Translator},
): Promise<string[][]> => {
  const options = createDiaryTextOptions(i18n, await readGlucoseUnit(reader, diary.profileId));
  const columns = listCsvColumns(diary.type, options);
  const entries = await listEntriesInPeriod(reader, diary, period);
  return [
    [options.t('columns.date'), options.t('columns.time'), ...columns.map(({header}) => header)],
    ...entries.map(entry => [
      ...formatDateCells(splitWallClockTime(entry.recordedAt)),
      ...columns.map(({formatCell}) => formatCell(entry)),
    ]),
  ];
};
