import {type Duty, DUTY_HORIZON_DAYS, type Pharmacy} from '@apobell/contract/pharmacies';

import {DAY_MS} from '../../shared/datetime/localDate';

type DutyPeriod = {kind: Duty['kind']; start: Date; end: Date};

/** Returns the duties that end after `currentTime`, by start. Adjacent ones of one kind merge. */
export const listDutyPeriods = (pharmacy: Pharmacy, currentTime: Date): DutyPeriod[] => {
  const duties = pharmacy.duties
    .map(({kind, start, end}) => ({kind, start: new Date(start), end: new Date(end)}))
    .filter(duty => duty.end > currentTime)
    .sort((first, second) => first.start.getTime() - second.start.getTime());
  const periods: DutyPeriod[] = [];
  for (const duty of duties) {
    const period = periods.find(({kind, end}) => kind === duty.kind && end >= duty.start);
    if (!period) {
      periods.push(duty);
    } else if (duty.end > period.end) {
      period.end = duty.end;
    }
  }
  return periods;
};

/** Where both kinds overlap, standby applies, since someone is then on the premises. */
export const findDutyAt = (periods: DutyPeriod[], time: Date): DutyPeriod | undefined => {
  const activePeriods = periods.filter(({start, end}) => start <= time && time < end);
  return activePeriods.find(period => period.kind === 'standby') ?? activePeriods[0];
};

/** A response holds only the duties within the horizon, however far the roster itself reaches. */
export const limitRosterEnd = (
  dutyRosterValidUntil: string | null,
  fetchedAt: string,
): string | null => {
  const horizon = new Date(Date.parse(fetchedAt) + DUTY_HORIZON_DAYS * DAY_MS);
  return isRosterValidAt(dutyRosterValidUntil, horizon)
    ? horizon.toISOString()
    : dutyRosterValidUntil;
};

export const isRosterValidAt = (
  dutyRosterValidUntil: string | null | undefined,
  time: Date,
): boolean => typeof dutyRosterValidUntil === 'string' && new Date(dutyRosterValidUntil) > time;
