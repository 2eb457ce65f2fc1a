import type {TFunction} from 'i18next';

import {formatDate} from '../../../shared/datetime/dateFormat';
import type {LocalDateTime} from '../../../shared/datetime/zonedTime';
import type {TableColumn} from './reportBlocks';

/** Together they take 23 of a table's 100 weight units. */
export const createDateColumns = (t: TFunction<'reports'>): TableColumn[] => [
  {title: t('columns.date'), weight: 14},
  {title: t('columns.time'), weight: 9},
];

export const formatDateColumns = ({date, time}: LocalDateTime, language: string): string[] => [
  formatDate(date, 'numeric', language),
  time,
];
