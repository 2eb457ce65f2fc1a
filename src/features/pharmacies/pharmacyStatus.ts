import type {Pharmacy} from '@apobell/contract/pharmacies';

import {MINUTE_MS} from '../../shared/datetime/localDate';
import {toLocalDateTime} from '../../shared/datetime/zonedTime';
import {findDutyAt, listDutyPeriods} from './dutyPeriods';
import {findOpeningPeriod, PHARMACY_TIME_ZONE} from './openingHours';
import {isUncertainHoliday} from './publicHolidays';

const CLOSING_SOON_MINUTES = 30;
const OPENING_SOON_MINUTES = 60;

export type PharmacyStatus =
  /** No `closesAt` means open around the clock. `dutyEndsAt` is set when duty follows closing. */
  | {kind: 'open'; closesAt?: Date; dutyEndsAt?: Date}
  | {kind: 'closingSoon' | 'openingSoon'; remainingMinutes: number}
  /** `dutyStartsAt` is set when a duty starts before the next opening. */
  | {kind: 'closed' | 'unknown'; opensAt?: Date; dutyStartsAt?: Date}
  | {kind: 'standby' | 'onCall'; dutyEndsAt: Date};

/** Returns the status at any time. It has no countdown, which would be read as counting from now. */
export const getScheduledStatus = (pharmacy: Pharmacy, time: Date): PharmacyStatus => {
  const opening = findOpeningPeriod(pharmacy, time);
  const duties = listDutyPeriods(pharmacy, time);
  if (opening && opening.start <= time) {
    const closesAt = opening.end;
    return {kind: 'open', closesAt, dutyEndsAt: closesAt && findDutyAt(duties, closesAt)?.end};
  }
  const activeDuty = findDutyAt(duties, time);
  if (activeDuty) {
    return {kind: activeDuty.kind, dutyEndsAt: activeDuty.end};
  }
  const {date} = toLocalDateTime(time, PHARMACY_TIME_ZONE);
  return {
    kind: pharmacy.openingHours && !isUncertainHoliday(pharmacy, date) ? 'closed' : 'unknown',
    opensAt: opening?.start,
    dutyStartsAt: duties.find(duty => !opening || duty.start < opening.start)?.start,
  };
};

export const getPharmacyStatus = (pharmacy: Pharmacy, currentTime: Date): PharmacyStatus => {
  const status = getScheduledStatus(pharmacy, currentTime);
  const countMinutesUntil = (time: Date): number =>
    Math.ceil((time.getTime() - currentTime.getTime()) / MINUTE_MS);
  if (status.kind === 'open' && status.closesAt && !status.dutyEndsAt) {
    const remainingMinutes = countMinutesUntil(status.closesAt);
    return remainingMinutes <= CLOSING_SOON_MINUTES
      ? {kind: 'closingSoon', remainingMinutes}
      : status;
  }
  if (status.kind === 'closed' && status.opensAt) {
    const remainingMinutes = countMinutesUntil(status.opensAt);
    return remainingMinutes <= OPENING_SOON_MINUTES
      ? {kind: 'openingSoon', remainingMinutes}
      : status;
  }
  return status;
};

export const canServe = ({kind}: PharmacyStatus): boolean =>
  kind === 'open' || kind === 'closingSoon' || kind === 'standby' || kind === 'onCall';
