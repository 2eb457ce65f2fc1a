import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {describeDiaryEntry, formatRecordedAt} from '../../features/diaries/diaryText';
import type {GlucoseUnit} from '../../features/diaries/glucoseUnit';
import {useDiaryTextOptions} from '../../features/diaries/useDiaryTextOptions';
import type {RefusedRow, ValidRow} from '../../features/diaryImport/rowValidation';
import type {LocalDate} from '../../shared/datetime/localDate';
import {RowLayout} from '../../shared/ui/rows/RowLayout';

const MAX_QUOTED_LENGTH = 40;

type RowText = {title: string; spokenTitle: string; lines: string[]};

type PreviewRowProps = {row: ValidRow | RefusedRow; glucoseUnit: GlucoseUnit; today: LocalDate};

export const PreviewRow = ({row, glucoseUnit, today}: PreviewRowProps): ReactElement => {
  const {t} = useTranslation('reports');
  const options = useDiaryTextOptions(glucoseUnit);

  const describeValidRow = ({entry}: ValidRow): RowText => {
    const {value, spokenValue, details} = describeDiaryEntry(entry, options);
    const metadata = [formatRecordedAt(entry.recordedAt, today, options), ...details].join(' · ');
    return {
      title: value,
      spokenTitle: spokenValue,
      lines: entry.note ? [metadata, entry.note] : [metadata],
    };
  };

  const describeRefusedRow = ({rowNumber, field, value, message}: RefusedRow): RowText => {
    const column = field && t(`columns.${field}`);
    const excerpt =
      value.length > MAX_QUOTED_LENGTH ? `${value.slice(0, MAX_QUOTED_LENGTH)}…` : value;
    const subject = value ? t('import.quotedValue', {column, value: excerpt}) : column;
    const title = [t('import.row', {rowNumber}), subject].filter(Boolean).join(': ');
    return {title, spokenTitle: title, lines: [message]};
  };

  const {title, spokenTitle, lines} =
    'entry' in row ? describeValidRow(row) : describeRefusedRow(row);
  return (
    <View accessible aria-label={[spokenTitle, ...lines].join(', ')}>
      <RowLayout title={title} subtitle={lines.join('\n')} />
    </View>
  );
};
