import moment from 'moment';

import {countDaysBetween, type LocalDate, MAX_DATE} from '../../shared/datetime/localDate';
import {getMinText} from '../../shared/text/textOrder';
import type {CabinetPack} from './cabinetPack';

const EXPIRY_WARNING_DAYS = 60;

export type ExpiryStatus = 'expired' | 'expiresSoon' | 'usable' | 'unknown';

export type ExpiryFields = Pick<
  CabinetPack,
  'expiryDate' | 'openedDate' | 'useWithinCount' | 'useWithinUnit'
>;

/** Returns the last day of use: the printed date or the end of the period after opening. */
export const getUseByDate = (pack: ExpiryFields): LocalDate | null => {
  const {expiryDate, openedDate, useWithinCount, useWithinUnit} = pack;
  if (openedDate === null || useWithinCount === null) {
    return expiryDate;
  }
  const periodEnd = moment.utc(openedDate).add(useWithinCount, useWithinUnit).format('YYYY-MM-DD');
  return getMinText(periodEnd, expiryDate ?? MAX_DATE);
};

export const getExpiryStatus = (useByDate: LocalDate | null, today: LocalDate): ExpiryStatus => {
  if (useByDate === null) {
    return 'unknown';
  }
  if (useByDate < today) {
    return 'expired';
  }
  return countDaysBetween(today, useByDate) <= EXPIRY_WARNING_DAYS ? 'expiresSoon' : 'usable';
};
