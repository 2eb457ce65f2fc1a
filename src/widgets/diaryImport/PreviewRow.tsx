import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {describeEntryRow} from '../../features/diaries/diaryText';
import type {GlucoseUnit} from '../../features/diaries/glucoseUnit';
import {useDiaryTextOptions} from '../../features/diaries/useDiaryTextOptions';
import type {RefusedRow, ValidRow} from '../../features/diaryImport/readingValidation';
import type {LocalDate} from '../../shared/datetime/localDate';
import {joinTexts} from '../../shared/text/joinTexts';
import {RowLayout} from '../../shared/ui/rows/RowLayout';
import {truncateCell} from './truncateCell';

type PreviewRowProps = {row: ValidRow | RefusedRow; glucoseUnit: GlucoseUnit; today: LocalDate};

export const PreviewRow = ({row, glucoseUnit, today}: PreviewRowProps): ReactElement => {
  const {t} = useTranslation(['diaryImport', 'diaries']);
  const options = useDiaryTextOptions(glucoseUnit);

  const describeRefusedRow = (refusedRow: RefusedRow): ReturnType<typeof describeEntryRow> => {
    const {rowNumber, field, value, message} = refusedRow;
    const column = field && t(`diaries:columns.${field}`);
    const subject = value ? t('quotedValue', {column, value: truncateCell(value)}) : column;
    const title = joinTexts([t('row', {rowNumber}), subject], ': ');
    return {title, subtitle: message, label: `${title}, ${message}`};
  };

  const {label, ...texts} =
    'entry' in row ? describeEntryRow(row.entry, today, options) : describeRefusedRow(row);
  return (
    <View accessible aria-label={label}>
      <RowLayout {...texts} />
    </View>
  );
};
