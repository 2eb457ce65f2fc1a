import type {Transaction} from '../../shared/database/database';
import {
  addMinutes,
  MIN_WALL_CLOCK_TIME,
  type WallClockTime,
} from '../../shared/datetime/wallClockTime';
import {readZonedTime, type ZonedTime} from '../../shared/datetime/zonedTime';
import type {Clock} from '../../shared/dependencies/deviceServices';
import {getMaxText} from '../../shared/text/textOrder';
import {saveIntakeReminders} from './intakes/intakeReminders';
import type {Medication, MedicationInput} from './medication';
import {findMedication, getMedication, writeMedicationDetails} from './medicationRepository';
import {isSameRegimen} from './regimen/regimen';
import {saveStock} from './stock/stock';
import {type ChangeOptions, findRegimenChange, readChangeTimeline} from './timeline/changeReview';
import {chooseChangeStart} from './timeline/changeStart';
import {assertClockIsPlausible} from './timeline/clockCheck';
import {correctPastDates} from './timeline/dateCorrection';
import {getVersionAt, type PauseKind} from './timeline/timeline';
import {
  closePauses,
  deleteVersionsFrom,
  openPause,
  writeFormerName,
  writeVersion,
} from './timeline/timelineRepository';

/** They apply to a stored medication only. */
export type SaveOptions = ChangeOptions & {
  /** A start that the user confirmed, in place of `chooseChangeStart`. A past one means now. */
  confirmedStart?: WallClockTime;
  /** The user confirmed that the new start or end date also applies to past days. */
  correctsPast?: boolean;
};

const changeRegimen = async (
  transaction: Transaction,
  stored: Medication,
  input: MedicationInput,
  now: ZonedTime,
  options: SaveOptions,
): Promise<void> => {
  const change = findRegimenChange(stored, input, now, options);
  if (!change) {
    return;
  }
  const {regimen, isStrengthChanged} = change;
  const timeline = await readChangeTimeline(transaction, stored, change);
  const startsAt = options.confirmedStart
    ? getMaxText(options.confirmedStart, stored.timelineTime)
    : chooseChangeStart(timeline, change, now);
  await deleteVersionsFrom(transaction, stored.id, startsAt);
  if (isStrengthChanged) {
    await writeFormerName(transaction, stored.id, stored.name);
  }
  // Returning to the regimen in force only cancels the planned changes.
  const former = getVersionAt(timeline, addMinutes(startsAt, -1));
  if (isStrengthChanged || former.formerName || !isSameRegimen(former.regimen, regimen)) {
    const savedAt = now.currentTime.toISOString();
    await writeVersion(transaction, stored.id, {startsAt, regimen, savedAt, formerName: null});
  }
};

/** Creates a medication with doses from its regimen's start, or changes one from now or later. */
export const saveMedication = async (
  transaction: Transaction,
  input: MedicationInput,
  clock: Clock,
  options: SaveOptions = {},
): Promise<void> => {
  const {id, regimen} = input;
  const now = readZonedTime(clock);
  const savedAt = now.currentTime.toISOString();
  let stored = await findMedication(transaction, id, now);
  if (stored) {
    assertClockIsPlausible(stored, now.currentTime);
    if (options.correctsPast) {
      await correctPastDates(transaction, stored, regimen, savedAt);
      stored = await getMedication(transaction, id, now);
    }
    await changeRegimen(transaction, stored, input, now, options);
    await writeMedicationDetails(transaction, input, stored.createdAt);
  } else {
    await writeMedicationDetails(transaction, input, savedAt);
    const startsAt = MIN_WALL_CLOCK_TIME;
    await writeVersion(transaction, id, {startsAt, regimen, savedAt, formerName: null});
  }
  await saveIntakeReminders(transaction, input, now);
  await saveStock(transaction, input, stored, now);
};

/** Replaces the pauses from now on by an open one of `kind`, or by none. */
const setPause = async (
  transaction: Transaction,
  medicationId: string,
  kind: PauseKind | null,
  clock: Clock,
): Promise<void> => {
  const now = readZonedTime(clock);
  const medication = await getMedication(transaction, medicationId, now);
  assertClockIsPlausible(medication, now.currentTime);
  await (kind
    ? openPause(transaction, medicationId, kind, medication.timelineTime)
    : closePauses(transaction, medicationId, medication.timelineTime));
};

export const pauseMedication = (
  transaction: Transaction,
  medicationId: string,
  clock: Clock,
): Promise<void> => setPause(transaction, medicationId, 'paused', clock);

export const endMedication = (
  transaction: Transaction,
  medicationId: string,
  clock: Clock,
): Promise<void> => setPause(transaction, medicationId, 'ended', clock);

/** Closes the pause. A course whose last day has passed stays ended until its regimen changes. */
export const resumeMedication = (
  transaction: Transaction,
  medicationId: string,
  clock: Clock,
): Promise<void> => setPause(transaction, medicationId, null, clock);

/** Also deletes its timeline. Call `deleteUnreferencedPhotos` after the commit. */
export const deleteMedication = async (
  transaction: Transaction,
  medicationId: string,
): Promise<void> => {
  await transaction.executeStatement('DELETE FROM medications WHERE id = ?', [medicationId]);
};
