import type {ReactElement, ReactNode} from 'react';

import type {DiaryEntry} from '../../features/diaries/diaryEntry';
import {describeEntryRow} from '../../features/diaries/diaryText';
import type {DiaryTextOptions} from '../../features/diaries/valueText';
import type {LocalDate} from '../../shared/datetime/localDate';
import {ActionRow} from '../../shared/ui/rows/ActionRow';

export type EntryRowProps = {
  entry: DiaryEntry;
  options: DiaryTextOptions;
  today: LocalDate;
  leading?: ReactNode;
  onPress: () => void;
};

export const EntryRow = ({entry, options, today, ...rowProps}: EntryRowProps): ReactElement => (
  <ActionRow {...describeEntryRow(entry, today, options)} {...rowProps} />
);
