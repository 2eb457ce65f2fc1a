import {isRosterValidAt} from './dutyPeriods';
import {canServeNearby, type PharmacyEntry} from './pharmacyList';

export type DutyNotice = 'dutyUnknown' | 'noneServing';

/**
 * Returns the reason to refer to the duty line, if any. The roster is valid only for the searched
 * district, so a pharmacy on duty beyond the search radius need not be the nearest.
 */
export const getDutyNotice = (
  entries: PharmacyEntry[],
  dutyRosterValidUntil: string | null,
  statusTime: Date,
): DutyNotice | null => {
  if (!isRosterValidAt(dutyRosterValidUntil, statusTime)) {
    return 'dutyUnknown';
  }
  return entries.some(canServeNearby) ? null : 'noneServing';
};
