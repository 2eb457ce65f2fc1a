import type {Transaction} from '../../../shared/database/transaction';
import {readZonedTime} from '../../../shared/datetime/zonedTime';
import type {Clock} from '../../../shared/dependencies/deviceServices';
import {getMedication} from '../medicationRepository';
import {assertClockIsPlausible} from './clockCheck';
import {getVersionAt} from './timeline';
import {writeVersion} from './timelineRepository';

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
    startsAt: timelineTime,
    savedAt: now.currentTime.toISOString(),
  };
  for (const version of [currentVersion, ...plannedChanges]) {
    await writeVersion(transaction, medicationId, {
      ...version,
      regimen: {...version.regimen, timeZone},
    });
  }
};
