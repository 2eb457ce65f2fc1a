import type {TFunction} from 'i18next';

import {formatDate} from '../../../shared/datetime/dateFormat';
import {splitWallClockTime, type WallClockTime} from '../../../shared/datetime/wallClockTime';
import {type LocalDateTime, toLocalDateTime} from '../../../shared/datetime/zonedTime';

const formatDateAndTime = ({date, time}: LocalDateTime, t: TFunction<'medications'>): string =>
  t('schedule.dateAndTime', {date: formatDate(date, 'medium', t('languageCode')), time});

export const formatInstant = (
  instant: Date,
  timeZone: string,
  t: TFunction<'medications'>,
): string => formatDateAndTime(toLocalDateTime(instant, timeZone), t);

/** Writes `16 Jan 2027`, with the time unless it is midnight. */
export const formatEffectiveTime = (
  wallClockTime: WallClockTime,
  t: TFunction<'medications'>,
): string => {
  const {date, time} = splitWallClockTime(wallClockTime);
  return time === '00:00'
    ? formatDate(date, 'medium', t('languageCode'))
    : formatDateAndTime({date, time}, t);
};

export const getZoneCity = (timeZone: string): string =>
  timeZone.replace(/.*\//, '').replace(/_/g, ' ');
