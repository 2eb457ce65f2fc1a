import moment, {type Moment} from 'moment-timezone';
import type {Client} from 'pg';

import type {DutyInput} from '../../../server/src/duties/rosterStaging';
import {deleteRoster, saveRoster} from '../../../server/src/duties/rosterWriter';

const SOURCE_NAME = 'Apobell demo';
const PAST_DAY_COUNT = 2;
const ROSTER_DAY_COUNT = 17;
const ON_CALL_INTERVAL = 4;

/** One in `rotationDayCount` pharmacies serves a shift each day. Hours past 24 are the next day's. */
type Shift = {startHour: number; endHour: number; rotationDayCount: number; rotationOffset: number};

// The partial rotations are multiples of the full one, so no pharmacy has two shifts on a day.
const FULL_SHIFT: Shift = {startHour: 8.5, endHour: 32.5, rotationDayCount: 13, rotationOffset: 0};
const EVENING_SHIFT: Shift = {startHour: 20, endHour: 22, rotationDayCount: 39, rotationOffset: 6};
const SUNDAY_SHIFT: Shift = {startHour: 10, endHour: 18, rotationDayCount: 39, rotationOffset: 9};

const buildDuties = (
  pharmacyIds: string[],
  day: Moment,
  shift: Shift,
): Omit<DutyInput, 'rowNumber'>[] => {
  const [start, end] = [shift.startHour, shift.endHour].map(hour =>
    day
      .clone()
      .set({hour: Math.floor(hour), minute: (hour % 1) * 60})
      .toDate(),
  );
  // The rotation follows the calendar, so a restart keeps each day's pharmacies.
  const rotationIndex =
    (moment(start).diff(0, 'days') + shift.rotationOffset) % shift.rotationDayCount;
  return pharmacyIds
    .filter((_, index) => index % shift.rotationDayCount === rotationIndex)
    .map((pharmacyId, index) => ({
      pharmacyId,
      start,
      end,
      kind: index % ON_CALL_INTERVAL === 0 ? 'onCall' : 'standby',
    }));
};

/** Replaces the roster with one from two days ago to two weeks ahead. */
export const renewDemoRoster = async (client: Client, currentTime: Date): Promise<void> => {
  // Neighbours are adjacent in this order, so every region has a pharmacy on duty every day.
  const {rows} = await client.query<{id: string}>(
    'SELECT id FROM pharmacies ORDER BY round(lat * 4), lon, id',
  );
  const pharmacyIds = rows.map(row => row.id);
  const duties = Array.from({length: ROSTER_DAY_COUNT}, (_, dayIndex) =>
    moment
      .tz(currentTime, 'Europe/Berlin')
      .startOf('day')
      .add(dayIndex - PAST_DAY_COUNT, 'days'),
  ).flatMap(day =>
    [FULL_SHIFT, day.isoWeekday() === 7 ? SUNDAY_SHIFT : EVENING_SHIFT].flatMap(shift =>
      buildDuties(pharmacyIds, day, shift),
    ),
  );
  await deleteRoster(client, SOURCE_NAME);
  await saveRoster(
    {client, reportProgress: () => {}},
    {
      duties: duties.map((duty, index) => ({...duty, rowNumber: index + 1})),
      retainedPharmacyIds: [],
      sourceName: SOURCE_NAME,
      isSourceNamed: true,
      importedAt: currentTime,
    },
  );
};
