import type {Pharmacy} from '@apobell/contract/pharmacies';
import type {TFunction} from 'i18next';

import {formatDate} from '../../shared/datetime/dateFormat';
import {countDaysBetween} from '../../shared/datetime/localDate';
import {toLocalDateTime} from '../../shared/datetime/zonedTime';
import {formatDecimal} from '../../shared/numbers/decimalFormat';
import {joinTexts} from '../../shared/text/joinTexts';
import {PHARMACY_TIME_ZONE} from './openingHours';
import {canServe, type PharmacyStatus} from './pharmacyStatus';

export type FormatContext = {
  t: TFunction<'pharmacies'>;
  language: string;
  currentTime: Date;
  /** The time that the user chose, whose date then needs no mention. */
  laterTime?: Date;
};

export const formatAddress = (
  {street, postcode, town, isPostcodeDerived}: Pharmacy,
  t: FormatContext['t'],
): string =>
  joinTexts(
    [street, isPostcodeDerived ? t('townArea', {town}) : joinTexts([postcode, town], ' ')],
    ', ',
  );

/** Drops a leading "Apotheke am" and the like, which would give many avatars the same letters. */
export const getDistinctiveName = ({name}: Pharmacy): string =>
  name.replace(/^Apotheke[ -]+([a-zäöü.]+ )*/, '');

export const formatDistance = (
  {isPositionApproximate}: Pharmacy,
  distanceKm: number,
  {t, language}: FormatContext,
): string => {
  if (isPositionApproximate) {
    return t('approximateDistance', {kilometres: Math.max(1, Math.round(distanceKm))});
  }
  const metres = Math.round(distanceKm * 100) * 10;
  return metres < 1000
    ? `${metres} m`
    : `${formatDecimal(distanceKm, language, distanceKm < 10 ? 1 : 0)} km`;
};

export const formatDateAndTime = (instant: Date, language: string): string => {
  const {date, time} = toLocalDateTime(instant, PHARMACY_TIME_ZONE);
  return `${formatDate(date, 'shortWeekdayAndDate', language)}, ${time}`;
};

const countDaysUntil = (instant: Date, startTime: Date): number =>
  countDaysBetween(
    toLocalDateTime(startTime, PHARMACY_TIME_ZONE).date,
    toLocalDateTime(instant, PHARMACY_TIME_ZONE).date,
  );

/** Formats in German time, with as much of the date as tells it apart from today or the chosen day. */
export const formatInstant = (instant: Date, context: FormatContext): string => {
  const {t, language, currentTime, laterTime = currentTime} = context;
  const {time} = toLocalDateTime(instant, PHARMACY_TIME_ZONE);
  const dayCount = countDaysUntil(instant, laterTime);
  if (dayCount === 0) {
    return time;
  }
  if (dayCount === 1 && time === '00:00') {
    return '24:00';
  }
  return countDaysUntil(instant, currentTime) === 1
    ? t('tomorrowAt', {time})
    : formatDateAndTime(instant, language);
};

/** Formats a time within the next six days, for which the weekday identifies the date. */
export const formatWeekdayAndTime = (
  instant: Date,
  {language, currentTime}: FormatContext,
): string => {
  const {date, time} = toLocalDateTime(instant, PHARMACY_TIME_ZONE);
  return countDaysUntil(instant, currentTime) === 0
    ? time
    : `${formatDate(date, 'shortWeekday', language)} ${time}`;
};

export const formatRosterAge = (updatedAt: Date, {t, currentTime}: FormatContext): string => {
  const count = countDaysUntil(currentTime, updatedAt);
  const {time} = toLocalDateTime(updatedAt, PHARMACY_TIME_ZONE);
  return count > 1
    ? t('rosterAge.days', {count})
    : t(count === 1 ? 'rosterAge.yesterday' : 'rosterAge.today', {time});
};

export const formatStatus = (status: PharmacyStatus, t: FormatContext['t']): string =>
  'remainingMinutes' in status
    ? t(`status.${status.kind}`, {minutes: status.remainingMinutes})
    : t(`status.${status.kind}`);

const formatNextChange = (status: PharmacyStatus, context: FormatContext): string | undefined => {
  const formatChange = (key: 'until' | 'opens' | 'dutyFrom', instant?: Date): string | undefined =>
    instant && context.t(`nextChange.${key}`, {time: formatInstant(instant, context)});

  switch (status.kind) {
    case 'open':
      if (status.closesAt && status.dutyEndsAt) {
        return context.t('nextChange.untilThenDuty', {
          time: formatInstant(status.closesAt, context),
          dutyEnd: formatInstant(status.dutyEndsAt, context),
        });
      }
      return formatChange('until', status.closesAt) ?? context.t('nextChange.never');
    case 'standby':
    case 'onCall':
      return formatChange('until', status.dutyEndsAt);
    case 'closed':
    case 'unknown':
      return formatChange('dutyFrom', status.dutyStartsAt) ?? formatChange('opens', status.opensAt);
    case 'closingSoon':
    case 'openingSoon':
      return undefined;
  }
};

/** Says until when the status holds, or that a closed pharmacy may still be on duty. */
export const formatStatusNote = (
  status: PharmacyStatus,
  isDutyKnown: boolean,
  context: FormatContext,
): string | undefined => {
  const nextChange = formatNextChange(status, context);
  return isDutyKnown || canServe(status)
    ? nextChange
    : joinTexts([nextChange, context.t('nextChange.dutyUnknown')], ', ');
};
