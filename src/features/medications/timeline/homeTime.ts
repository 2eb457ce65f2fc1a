import type {Transaction} from '../../../shared/database/transaction';
import type {WallClockTime} from '../../../shared/datetime/wallClockTime';
import {readZonedTime, type ZonedTime} from '../../../shared/datetime/zonedTime';
import type {Clock} from '../../../shared/dependencies/deviceServices';
import {getMaxText, getMinText} from '../../../shared/text/textOrder';
import type {Medication} from '../medication';
import {getMedication} from '../medicationRepository';
import {assertClockIsPlausible} from './clockCheck';
import {getNextMinute, getVersionAt} from './timeline';
import {writeVersion} from './timelineRepository';

/**
 * A dose that has passed in only one of the two zones follows the chosen one, so the choice applies
 * to the first dose after a flight and can be undone. It never reaches before an earlier action.
 */
const getZoneChangeStart = (
  {timeline, timelineTime}: Medication,
  timeZone: string | null,
  now: ZonedTime,
): WallClockTime =>
  [
    getMinText(timelineTime, getNextMinute(timeZone, now)),
    ...timeline.versions.map(({startsAt}) => startsAt),
    ...timeline.pauses.flatMap(({startsAt, endsAt}) => [startsAt, endsAt]),
  ]
    .filter(time => time <= timelineTime)
    .reduce((latest, time) => getMaxText(latest, time));

/** From now on, the medication's times are in `timeZone`, or follow the phone if that is null. */
export const setRegimenTimeZone = async (
  transaction: Transaction,
  medicationId: string,
  timeZone: string | null,
  clock: Clock,
): Promise<void> => {
  const now = readZonedTime(clock);
  const medication = await getMedication(transaction, medicationId, now);
  assertClockIsPlausible(medication, now.currentTime);
  const {timeline, timelineTime, plannedChanges} = medication;
  const currentVersion = {
    ...getVersionAt(timeline, timelineTime),
    startsAt: getZoneChangeStart(medication, timeZone, now),
    savedAt: now.currentTime.toISOString(),
  };
  for (const version of [currentVersion, ...plannedChanges]) {
    await writeVersion(transaction, medicationId, {
      ...version,
      regimen: {...version.regimen, timeZone},
    });
  }
};
