import {groupItems} from '@apobell/contract/groupItems';

import type {SqlReader} from '../../../shared/database/database';
import type {LocalDate} from '../../../shared/datetime/localDate';
import type {ZonedTime} from '../../../shared/datetime/zonedTime';
import {type DoseQuery, type DueDose, listDueDoses} from './dueDoses';

/** On a `complete` day every dose is taken. On a `skipped` one all are marked, but not all taken. */
export type DayStatus = 'complete' | 'skipped' | 'partial' | 'unmarked' | 'planned';

/** A date without a dose has no status. */
export type DayStatuses = Partial<Record<LocalDate, DayStatus>>;

/** False for a dose from before the medication was entered, which nobody could have marked. */
export const isDueSinceCreation = ({dueAt, medication}: DueDose): boolean =>
  new Date(medication.createdAt) <= dueAt;

const getDayStatus = (doses: DueDose[], currentTime: Date): DayStatus => {
  if (doses.every(({log}) => log)) {
    return doses.every(({log}) => log?.state === 'taken') ? 'complete' : 'skipped';
  }
  if (doses.some(({log}) => log)) {
    return 'partial';
  }
  return doses.some(({dueAt}) => dueAt <= currentTime) ? 'unmarked' : 'planned';
};

export const getDayStatuses = (doses: DueDose[], currentTime: Date): DayStatuses =>
  Object.fromEntries(
    [...groupItems(doses, ({date}) => date)].map(([date, dayDoses]) => [
      date,
      getDayStatus(dayDoses, currentTime),
    ]),
  );

/** Omits the unmarked doses from before the medication was entered. */
export const listTrackedDoses = async (
  reader: SqlReader,
  query: DoseQuery,
  now: ZonedTime,
): Promise<DueDose[]> =>
  (await listDueDoses(reader, query, now)).filter(dose => dose.log || isDueSinceCreation(dose));

export const readDayStatuses = async (
  reader: SqlReader,
  query: DoseQuery,
  now: ZonedTime,
): Promise<DayStatuses> =>
  getDayStatuses(await listTrackedDoses(reader, query, now), now.currentTime);
