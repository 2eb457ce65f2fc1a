import type {SqlReader, Transaction} from '../../../shared/database/database';
import {insertRow} from '../../../shared/database/rowWriter';
import {DAY_MS} from '../../../shared/datetime/localDate';
import {
  type LocalDateTime,
  readZonedTime,
  toLocalDateTime,
} from '../../../shared/datetime/zonedTime';
import type {Clock} from '../../../shared/dependencies/deviceServices';
import {createRecordId} from '../../../shared/identifiers/recordId';
import type {Dose, Medication} from '../medication';
import {getMedication, getScopeCondition} from '../medicationRepository';
import {findCurrentPhase} from '../medicationState';
import type {PhaseOf} from '../regimen/phase';
import {adjustStock, deductDose} from '../stock/stockDeduction';
import {toThousandths} from '../thousandths';
import type {DoseQuery} from './dueDoses';

/** `date` and `time` are `takenAt` in the time zone in which the dose was logged. */
export type AsNeededLog = Dose &
  LocalDateTime & {id: string; medicationId: string; takenAt: string};

export type AsNeededSummary = {lastLog: AsNeededLog | null; countIn24Hours: number};

/** `amount` defaults to the medication's dose, and `takenAt` to the current time. */
type AsNeededIntake = {medicationId: string; amount?: number; takenAt?: Date};

const SELECT_LOGS = `SELECT id, medication_id AS medicationId, date, time,
  dose_thousandths / 1000.0 AS amount, dose_unit AS unit, taken_at AS takenAt FROM as_needed_logs`;

export const findAsNeededPhase = (medication: Medication): PhaseOf<'asNeeded'> | undefined => {
  const phase = findCurrentPhase(medication);
  return phase?.kind === 'asNeeded' ? phase : undefined;
};

const insertLog = async (transaction: Transaction, log: AsNeededLog): Promise<void> => {
  const {medicationId, takenAt} = log;
  await insertRow(transaction, 'as_needed_logs', {
    id: log.id,
    medication_id: medicationId,
    date: log.date,
    time: log.time,
    dose_thousandths: toThousandths(log.amount),
    dose_unit: log.unit,
    deducted_thousandths: await deductDose(transaction, medicationId, log, new Date(takenAt)),
    taken_at: takenAt,
  });
};

/** Returns the id of the new log. */
export const logAsNeededDose = async (
  transaction: Transaction,
  {medicationId, amount, takenAt}: AsNeededIntake,
  clock: Clock,
): Promise<string> => {
  const medication = await getMedication(transaction, medicationId, readZonedTime(clock));
  const dose = {
    amount: amount ?? findAsNeededPhase(medication)?.amount ?? 1,
    unit: medication.currentRegimen.doseUnit,
  };
  const instant = takenAt ?? clock.getCurrentTime();
  const id = createRecordId();
  await insertLog(transaction, {
    ...dose,
    ...toLocalDateTime(instant, clock.getTimeZone()),
    id,
    medicationId,
    takenAt: instant.toISOString(),
  });
  return id;
};

/** Does nothing when the log is already removed. */
export const undoAsNeededDose = async (transaction: Transaction, logId: string): Promise<void> => {
  const [log] = await transaction.selectRows<{medicationId: string; deductedThousandths: number}>(
    `SELECT medication_id AS medicationId, deducted_thousandths AS deductedThousandths
     FROM as_needed_logs WHERE id = ?`,
    [logId],
  );
  if (log) {
    await transaction.executeStatement('DELETE FROM as_needed_logs WHERE id = ?', [logId]);
    await adjustStock(transaction, log.medicationId, log.deductedThousandths);
  }
};

/** Reverses `undoAsNeededDose`. The log keeps its id, to which a diary entry may refer. */
export const restoreAsNeededDose = async (
  transaction: Transaction,
  log: AsNeededLog,
): Promise<void> => {
  const rows = await transaction.selectRows('SELECT id FROM as_needed_logs WHERE id = ?', [log.id]);
  if (rows.length === 0) {
    await insertLog(transaction, log);
  }
};

/** Returns the logs of the range, oldest first. */
export const listAsNeededLogs = (reader: SqlReader, query: DoseQuery): Promise<AsNeededLog[]> => {
  const scope = getScopeCondition(query);
  return reader.selectRows<AsNeededLog>(
    `${SELECT_LOGS} WHERE medication_id IN (SELECT id FROM medications WHERE ${scope.sql})
     AND date BETWEEN ? AND ? ORDER BY taken_at, rowid`,
    [...scope.parameters, query.startDate, query.endDate],
  );
};

export const readAsNeededSummary = async (
  reader: SqlReader,
  medicationId: string,
  currentTime: Date,
): Promise<AsNeededSummary> => {
  const [lastLog = null] = await reader.selectRows<AsNeededLog>(
    `${SELECT_LOGS} WHERE medication_id = ? ORDER BY taken_at DESC, rowid DESC LIMIT 1`,
    [medicationId],
  );
  const [{countIn24Hours}] = await reader.selectRows<{countIn24Hours: number}>(
    'SELECT COUNT(*) AS countIn24Hours FROM as_needed_logs WHERE medication_id = ? AND taken_at > ?',
    [medicationId, new Date(currentTime.getTime() - DAY_MS).toISOString()],
  );
  return {lastLog, countIn24Hours};
};
