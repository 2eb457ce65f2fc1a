import type {SqlReader, Transaction} from '../../shared/database/database';
import {addDays} from '../../shared/datetime/localDate';
import {
  addMinutes,
  getWallDate,
  splitWallClockTime,
  toWallClockTime,
  type WallClockTime,
} from '../../shared/datetime/wallClockTime';
import {getCurrentLocalDateTime, readZonedTime, toInstant} from '../../shared/datetime/zonedTime';
import type {Clock} from '../../shared/dependencies/deviceServices';
import {
  findAsNeededPhase,
  logAsNeededDose,
  undoAsNeededDose,
} from '../medications/intakes/asNeededIntakes';
import {type ExceededLimit, listExceededLimits} from '../medications/intakes/asNeededLimits';
import type {Dose, Medication} from '../medications/medication';
import {listMedications} from '../medications/medicationRepository';
import type {AttackIntake} from './definitions/migraineFields';
import {type DiaryDose, listDiaryDoses} from './diaryDoses';
import type {DiaryEntry} from './diaryEntry';
import {findDiaryEntry, listEntriesInPeriod} from './diaryRepository';
import {MAX_ATTACK_DAYS} from './migraineAttacks';

/** Around the start of an attack, which is often entered only after the dose. */
const ATTACK_WINDOW_MINUTES = {before: 2 * 60, after: 12 * 60};
/** Around a time of intake that the user chose. */
const INTAKE_WINDOW_MINUTES = {before: 30, after: 30};

/** `id` is absent while the attack is not saved. */
export type AttackScope = {profileId: string; recordedAt: WallClockTime; id?: string};

/** `id` and `name` are those of the medication. */
export type UsualDose = Dose & {id: string; name: string};

export type AttackMedications = {
  /** The person's active as-needed medications. */
  medications: UsualDose[];
  /** The doses logged around the attack that no other attack lists. */
  loggedDoses: DiaryDose[];
};

type Attack = Pick<DiaryEntry<'migraine'>, 'recordedAt' | 'isOngoing' | 'intakes'>;

export type ResolvedIntake = {intake: AttackIntake; takenAt: WallClockTime; loggedDose?: DiaryDose};

/** Without `overridesLimits`, a dose past the user's own limits throws a `DoseLimitError`. */
export type IntakeOptions = {clock: Clock; overridesLimits: boolean};

export class DoseLimitError extends Error {
  readonly dose: UsualDose;
  readonly limits: ExceededLimit[];

  constructor(dose: UsualDose, limits: ExceededLimit[]) {
    super(`A dose of medication ${dose.id} exceeds its limits: ${limits.map(({kind}) => kind)}`);
    this.dose = dose;
    this.limits = limits;
  }
}

const findUsualDose = (medication: Medication): UsualDose | undefined => {
  const {id, name, currentRegimen} = medication;
  const phase = findAsNeededPhase(medication);
  return phase && {id, name, amount: phase.amount, unit: currentRegimen.doseUnit};
};

const listUnassignedDoses = async (
  reader: SqlReader,
  {profileId, recordedAt, id}: AttackScope,
): Promise<DiaryDose[]> => {
  const date = getWallDate(recordedAt);
  const period = {
    startDate: addDays(date, -MAX_ATTACK_DAYS),
    endDate: addDays(date, MAX_ATTACK_DAYS),
  };
  const otherIntakes = (await listEntriesInPeriod(reader, {profileId, type: 'migraine'}, period))
    .filter(attack => attack.id !== id)
    .flatMap(attack => attack.intakes);
  return (await listDiaryDoses(reader, profileId, period)).filter(
    ({medicationId, takenAt}) =>
      !otherIntakes.some(other => other.medicationId === medicationId && other.takenAt === takenAt),
  );
};

export const readAttackMedications = async (
  reader: SqlReader,
  attack: AttackScope,
  clock: Clock,
): Promise<AttackMedications> => {
  const medications = (
    await listMedications(reader, {profileId: attack.profileId}, readZonedTime(clock))
  )
    .filter(medication => medication.status === 'active')
    .flatMap(medication => findUsualDose(medication) ?? []);
  return {medications, loggedDoses: await listUnassignedDoses(reader, attack)};
};

/** Gives each intake its time, and the dose that is already logged for it, if there is one. */
export const resolveIntakes = (
  {recordedAt, isOngoing, intakes}: Attack,
  loggedDoses: DiaryDose[],
  currentTime: WallClockTime,
): ResolvedIntake[] => {
  const unassignedDoses = new Set(loggedDoses);
  return intakes.map(intake => {
    const time = intake.takenAt ?? recordedAt;
    const {before, after} = intake.takenAt ? INTAKE_WINDOW_MINUTES : ATTACK_WINDOW_MINUTES;
    const lastTime = isOngoing && !intake.takenAt ? currentTime : addMinutes(time, after);
    const candidates = [...unassignedDoses].filter(
      ({medicationId, takenAt}) =>
        medicationId === intake.medicationId &&
        takenAt >= addMinutes(time, -before) &&
        takenAt <= lastTime,
    );
    const loggedDose = candidates.find(({takenAt}) => takenAt >= time) ?? candidates.at(-1);
    if (loggedDose) {
      unassignedDoses.delete(loggedDose);
    }
    const takenAt = loggedDose?.takenAt ?? intake.takenAt ?? (isOngoing ? currentTime : recordedAt);
    return {intake, takenAt, loggedDose};
  });
};

export const containsIntake = (intakes: AttackIntake[], {id, takenAt}: AttackIntake): boolean =>
  intakes.some(other => other.id === id && other.takenAt === takenAt);

/** Returns the id of the log, or null when the medication is deleted or no longer taken as needed. */
const logIntake = async (
  transaction: Transaction,
  {intake: {medicationId}, takenAt}: ResolvedIntake,
  {clock, overridesLimits}: IntakeOptions,
): Promise<string | null> => {
  const [medication] = await listMedications(transaction, {medicationId}, readZonedTime(clock));
  const dose = medication && findUsualDose(medication);
  if (!dose) {
    return null;
  }
  const intake = {
    amount: dose.amount,
    takenAt: toInstant(splitWallClockTime(takenAt), clock.getTimeZone()),
  };
  const limits = overridesLimits ? [] : await listExceededLimits(transaction, medication, intake);
  if (limits.length > 0) {
    throw new DoseLimitError(dose, limits);
  }
  return logAsNeededDose(transaction, {medicationId, ...intake}, clock);
};

/**
 * Makes the dose log follow the edited `attack`, and returns the attack to store. It logs each new
 * intake that is not logged yet, and deletes a log only if this attack created it.
 */
export const logAttackIntakes = async (
  transaction: Transaction,
  attack: DiaryEntry<'migraine'>,
  options: IntakeOptions,
): Promise<DiaryEntry<'migraine'>> => {
  const storedIntakes = (await findDiaryEntry(transaction, attack, attack.id))?.intakes ?? [];
  for (const storedIntake of storedIntakes) {
    if (storedIntake.logId && !containsIntake(attack.intakes, storedIntake)) {
      await undoAsNeededDose(transaction, storedIntake.logId);
    }
  }
  const loggedDoses = await listUnassignedDoses(transaction, attack);
  const currentTime = toWallClockTime(getCurrentLocalDateTime(options.clock));
  const intakes: AttackIntake[] = [];
  for (const resolvedIntake of resolveIntakes(attack, loggedDoses, currentTime)) {
    const {intake, takenAt, loggedDose} = resolvedIntake;
    if (containsIntake(storedIntakes, intake)) {
      intakes.push(intake);
    } else {
      const logId = loggedDose ? null : await logIntake(transaction, resolvedIntake, options);
      intakes.push({...intake, takenAt, logId});
    }
  }
  return {...attack, intakes};
};
