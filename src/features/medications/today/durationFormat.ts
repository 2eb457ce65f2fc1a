import type {TFunction} from 'i18next';

import {MINUTE_MS} from '../../../shared/datetime/localDate';

const toWholeMinutes = (instant: Date): number => Math.floor(instant.getTime() / MINUTE_MS);

/** Returns null when less than a minute lies between the instants. */
export const formatDuration = (start: Date, end: Date, t: TFunction<'today'>): string | null => {
  const totalMinutes = toWholeMinutes(end) - toWholeMinutes(start);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours >= 48) {
    return t('duration.days', {days: Math.floor(hours / 24)});
  }
  if (hours > 0) {
    return t(minutes === 0 ? 'duration.hours' : 'duration.hoursAndMinutes', {hours, minutes});
  }
  return totalMinutes > 0 ? t('duration.minutes', {minutes}) : null;
};
