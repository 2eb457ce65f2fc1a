import moment from 'moment-timezone';
import type {Client} from 'pg';

import {type DutyInput, saveDuties} from '../../../server/src/duties/dutyWriter';

const PAST_DAY_COUNT = 2;
const ROSTER_DAY_COUNT = 17;
const ROTATION_DAY_COUNT = 13;
const ON_CALL_INTERVAL = 4;

/** Replaces the roster with one from two days ago to two weeks ahead, with handover at 08:30. */
export const renewDemoRoster = async (client: Client, currentTime: Date): Promise<void> => {
  // Neighbours are adjacent in this order, so every region has a pharmacy on duty every day.
  const {rows: pharmacies} = await client.query<{id: string}>(
    'SELECT id FROM pharmacies ORDER BY round(lat * 4), lon, id',
  );
  const getHandoverTime = (dayIndex: number): Date =>
    moment
      .tz(currentTime, 'Europe/Berlin')
      .startOf('day')
      .add(dayIndex - PAST_DAY_COUNT, 'days')
      .set({hour: 8, minute: 30})
      .toDate();
  const buildDuties = (dayIndex: number): DutyInput[] => {
    const period = {start: getHandoverTime(dayIndex), end: getHandoverTime(dayIndex + 1)};
    // The rotation follows the calendar, so a restart keeps each day's pharmacies.
    const rotationIndex = moment(period.start).diff(0, 'days') % ROTATION_DAY_COUNT;
    return pharmacies
      .filter((_, index) => index % ROTATION_DAY_COUNT === rotationIndex)
      .map(({id}, index) => ({
        pharmacyId: id,
        ...period,
        kind: index % ON_CALL_INTERVAL === 0 ? 'onCall' : 'standby',
        sourceName: 'Apobell demo',
      }));
  };
  await client.query('DELETE FROM duties');
  await saveDuties(
    {client, reportProgress: () => {}},
    Array.from({length: ROSTER_DAY_COUNT}, (_, dayIndex) => buildDuties(dayIndex)).flat(),
  );
};
