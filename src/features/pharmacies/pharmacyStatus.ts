import type {Pharmacy} from '@apobell/contract/pharmacies';

import {MINUTE_MS} from '../../shared/datetime/localDate';
import {type DutyPeriod, findDutyAt, listDutyPeriods} from './dutyPeriods';
import {findOpeningPeriod} from './openingHours';

const CLOSING_SOON_MINUTES = 30;
const OPENING_SOON_MINUTES = 60;

export type PharmacyStatus =
  /** No `closesAt` means open around the clock. `dutyEndsAt` is set when duty follows closing. */
  | {kind: 'open'; closesAt?: Date; dutyEndsAt?: Date}
  | {kind: 'closingSoon' | 'openingSoon'; remainingMinutes: number}
  /** `dutyStartsAt` is set when a duty starts before the next opening. */
  | {kind: 'closed' | 'unknown'; opensAt?: Date; dutyStartsAt?: Date}
  | {kind: 'standby' | 'onCall'; dutyEndsAt: Date};

const countMinutesUntil = (time: Date, currentTime: Date): number =>
  Math.ceil((time.getTime() - currentTime.getTime()) / MINUTE_MS);

const getOpenStatus = (
  closesAt: Date | undefined,
  duties: DutyPeriod[],
  currentTime: Date,
): PharmacyStatus => {
  if (!closesAt) {
    return {kind: 'open'};
  }
  const followingDuty = findDutyAt(duties, closesAt);
  const remainingMinutes = countMinutesUntil(closesAt, currentTime);
  return !followingDuty && remainingMinutes <= CLOSING_SOON_MINUTES
    ? {kind: 'closingSoon', remainingMinutes}
    : {kind: 'open', closesAt, dutyEndsAt: followingDuty?.end};
};

export const getPharmacyStatus = (pharmacy: Pharmacy, currentTime: Date): PharmacyStatus => {
  const opening = findOpeningPeriod(pharmacy, currentTime);
  const duties = listDutyPeriods(pharmacy, currentTime);
  const minutesUntilOpening = opening ? countMinutesUntil(opening.start, currentTime) : Infinity;
  if (minutesUntilOpening <= 0) {
    return getOpenStatus(opening?.end, duties, currentTime);
  }
  const activeDuty = findDutyAt(duties, currentTime);
  if (activeDuty) {
    return {kind: activeDuty.kind, dutyEndsAt: activeDuty.end};
  }
  if (minutesUntilOpening <= OPENING_SOON_MINUTES) {
    return {kind: 'openingSoon', remainingMinutes: minutesUntilOpening};
  }
  return {
    kind: pharmacy.openingHours ? 'closed' : 'unknown',
    opensAt: opening?.start,
    dutyStartsAt: duties.find(duty => !opening || duty.start < opening.start)?.start,
  };
};

export const canServe = ({kind}: PharmacyStatus): boolean =>
  kind === 'open' || kind === 'closingSoon' || kind === 'standby' || kind === 'onCall';
