import {groupItems} from '@apobell/contract/groupItems';

import type {SqlReader, Transaction} from '../../../shared/database/database';
import {insertRow} from '../../../shared/database/rowWriter';
import {type DateRange, type LocalDate, MAX_DATE} from '../../../shared/datetime/localDate';
import {
  getDayStart,
  MAX_WALL_CLOCK_TIME,
  toWallClockTime,
  type WallClockTime,
} from '../../../shared/datetime/wallClockTime';
import type {SqlCondition} from '../medicationRepository';
import {regimenSchema, serialiseRegimen} from '../regimen/regimen';
import type {IntakeLog, Pause, PauseKind, RegimenVersion, Timeline} from './timeline';

type Owned<Row> = Row & {medicationId: string};

type VersionRow = Omit<RegimenVersion, 'regimen'> & {regimenJson: string};

const ALL_DATES = {startDate: '0001-01-01', endDate: MAX_DATE};

const getTimeBounds = ({startDate, endDate}: DateRange): WallClockTime[] => [
  getDayStart(startDate),
  toWallClockTime({date: endDate, time: '23:59'}),
];

const selectVersions = async (
  reader: SqlReader,
  {sql, parameters}: SqlCondition,
  range: DateRange,
): Promise<Owned<RegimenVersion>[]> => {
  // CROSS JOIN fixes the join order, so that each medication is one index range.
  const rows = await reader.selectRows<Owned<VersionRow>>(
    `SELECT medication_id AS medicationId, starts_at AS startsAt, regimen_json AS regimenJson,
       saved_at AS savedAt, former_name AS formerName
     FROM medications CROSS JOIN regimen_versions ON medication_id = id
     WHERE (${sql}) AND starts_at BETWEEN (
       SELECT MAX(starts_at) FROM regimen_versions
       WHERE medication_id = medications.id AND starts_at <= ?) AND ?
     ORDER BY starts_at`,
    [...parameters, ...getTimeBounds(range)],
  );
  return rows.map(({regimenJson, ...row}) => ({
    ...row,
    regimen: regimenSchema.parse(JSON.parse(regimenJson)),
  }));
};

const selectPauses = (
  reader: SqlReader,
  {sql, parameters}: SqlCondition,
  range: DateRange,
): Promise<Owned<Pause>[]> =>
  reader.selectRows(
    `SELECT medication_id AS medicationId, starts_at AS startsAt, ends_at AS endsAt, kind
     FROM medication_pauses WHERE medication_id IN (SELECT id FROM medications WHERE ${sql})
       AND ends_at > ? AND starts_at <= ? ORDER BY ends_at`,
    [...parameters, ...getTimeBounds(range)],
  );

const selectLogs = (
  reader: SqlReader,
  {sql, parameters}: SqlCondition,
  {startDate, endDate}: DateRange,
): Promise<Owned<IntakeLog>[]> =>
  reader.selectRows(
    `SELECT medication_id AS medicationId, date AS scheduledDate, time AS scheduledTime, state,
       dose_thousandths / 1000.0 AS amount, dose_unit AS unit, logged_at AS loggedAt,
       taken_at AS takenAt
     FROM intake_logs WHERE medication_id IN (SELECT id FROM medications WHERE ${sql})
       AND date BETWEEN ? AND ? ORDER BY medication_id, date, time`,
    [...parameters, startDate, endDate],
  );

/** Reads the records that affect `range`, by medication id. `condition` is on `medications`. */
export const selectTimelines = async (
  reader: SqlReader,
  condition: SqlCondition,
  range: DateRange,
): Promise<Map<string, Timeline>> => {
  const getOwnerId = (row: Owned<unknown>): string => row.medicationId;
  const versionsById = groupItems(await selectVersions(reader, condition, range), getOwnerId);
  const pausesById = groupItems(await selectPauses(reader, condition, range), getOwnerId);
  const logsById = groupItems(await selectLogs(reader, condition, range), getOwnerId);
  return new Map(
    [...versionsById].map(([id, versions]) => [
      id,
      {versions, pauses: pausesById.get(id) ?? [], logs: logsById.get(id) ?? []},
    ]),
  );
};

/** Reads every version and pause of one medication. */
export const readRegimenHistory = async (
  reader: SqlReader,
  medicationId: string,
): Promise<Omit<Timeline, 'logs'>> => {
  const condition = {sql: 'id = ?', parameters: [medicationId]};
  return {
    versions: await selectVersions(reader, condition, ALL_DATES),
    pauses: await selectPauses(reader, condition, ALL_DATES),
  };
};

/** Returns the start date of each medication's first regimen. */
export const listFirstStartDates = async (
  reader: SqlReader,
  condition: SqlCondition,
): Promise<LocalDate[]> => {
  const {startDate} = ALL_DATES;
  const versions = await selectVersions(reader, condition, {startDate, endDate: startDate});
  return versions.map(({regimen}) => regimen.startDate);
};

export const deleteVersionsFrom = async (
  transaction: Transaction,
  medicationId: string,
  time: WallClockTime,
): Promise<void> => {
  await transaction.executeStatement(
    'DELETE FROM regimen_versions WHERE medication_id = ? AND starts_at >= ?',
    [medicationId, time],
  );
};

/** Inserts `version`, or overwrites the one with the same start. Later versions stay. */
export const writeVersion = async (
  transaction: Transaction,
  medicationId: string,
  {startsAt, regimen, savedAt, formerName}: RegimenVersion,
): Promise<void> => {
  await transaction.executeStatement(
    `INSERT OR REPLACE INTO regimen_versions
       (medication_id, starts_at, regimen_json, saved_at, former_name) VALUES (?, ?, ?, ?, ?)`,
    [medicationId, startsAt, serialiseRegimen(regimen), savedAt, formerName],
  );
};

/** Records that the amounts of the stored versions refer to the medicine `formerName`. */
export const writeFormerName = async (
  transaction: Transaction,
  medicationId: string,
  formerName: string,
): Promise<void> => {
  await transaction.executeStatement(
    'UPDATE regimen_versions SET former_name = ? WHERE medication_id = ? AND former_name IS NULL',
    [formerName, medicationId],
  );
};

/** Leaves no pause from `time` onwards. */
export const closePauses = async (
  transaction: Transaction,
  medicationId: string,
  time: WallClockTime,
): Promise<void> => {
  await transaction.executeStatement(
    'DELETE FROM medication_pauses WHERE medication_id = ? AND starts_at >= ?',
    [medicationId, time],
  );
  await transaction.executeStatement(
    'UPDATE medication_pauses SET ends_at = ? WHERE medication_id = ? AND ends_at > ?',
    [time, medicationId, time],
  );
};

export const openPause = async (
  transaction: Transaction,
  medicationId: string,
  kind: PauseKind,
  startsAt: WallClockTime,
): Promise<void> => {
  await closePauses(transaction, medicationId, startsAt);
  await insertRow(transaction, 'medication_pauses', {
    medication_id: medicationId,
    starts_at: startsAt,
    ends_at: MAX_WALL_CLOCK_TIME,
    kind,
  });
};
