import type {SqlReader} from '../../../shared/database/database';
import {getMonthRange} from '../../../shared/datetime/calendarMonth';
import type {LocalDate} from '../../../shared/datetime/localDate';
import {toLocalDateTime, type ZonedTime} from '../../../shared/datetime/zonedTime';
import {getMinText} from '../../../shared/text/textOrder';
import {getScopeCondition} from '../medicationRepository';
import {listFirstStartDates} from '../timeline/timelineRepository';
import {type AsNeededLog, listAsNeededLogs} from './asNeededIntakes';
import {type DayStatuses, getDayStatuses, listTrackedDoses} from './dayStatus';
import type {DueDose} from './dueDoses';

export type IntakeMonthQuery = {medicationId: string; monthStart: LocalDate};

export type IntakeMonth = {
  /** The earliest date of the medication's whole history, and today at the latest. */
  firstDate: LocalDate;
  dayStatuses: DayStatuses;
  doses: DueDose[];
  asNeededLogs: AsNeededLog[];
};

/** A log can precede the start date, once that is corrected. */
const readFirstDate = async (
  reader: SqlReader,
  medicationId: string,
  today: LocalDate,
): Promise<LocalDate> => {
  const startDates = await listFirstStartDates(reader, getScopeCondition({medicationId}));
  const firstLogs = await reader.selectRows<{date: LocalDate | null}>(
    `SELECT MIN(date) AS date FROM intake_logs WHERE medication_id = ?
     UNION ALL SELECT MIN(date) FROM as_needed_logs WHERE medication_id = ?`,
    [medicationId, medicationId],
  );
  return [...startDates, ...firstLogs.map(({date}) => date ?? today)].reduce(getMinText, today);
};

export const readIntakeMonth = async (
  reader: SqlReader,
  {medicationId, monthStart}: IntakeMonthQuery,
  now: ZonedTime,
): Promise<IntakeMonth> => {
  const query = {medicationId, ...getMonthRange(monthStart)};
  const today = toLocalDateTime(now.currentTime, now.timeZone).date;
  const doses = await listTrackedDoses(reader, query, now);
  return {
    firstDate: await readFirstDate(reader, medicationId, today),
    dayStatuses: getDayStatuses(doses, now.currentTime),
    doses,
    asNeededLogs: await listAsNeededLogs(reader, query),
  };
};
