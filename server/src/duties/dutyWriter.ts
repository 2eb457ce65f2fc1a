import type {Duty} from '@apobell/contract/pharmacies';
import type {Client} from 'pg';

import {type WriteContext, writeInBatches} from '../imports/batchWriter';

export type DutyInput = {
  pharmacyId: string;
  start: Date;
  end: Date;
  kind: Duty['kind'];
  sourceName: string;
};

export const saveDuties = async (
  context: WriteContext,
  duties: Iterable<DutyInput>,
): Promise<void> => {
  await writeInBatches(
    context,
    `INSERT INTO duties (pharmacy_id, starts_at, ends_at, kind, source_name, state_code, lat, lon)
     SELECT input.*, state_code, lat, lon
     FROM json_to_recordset($1) AS input("pharmacyId" text, start timestamptz, "end" timestamptz,
       kind text, "sourceName" text)
     JOIN pharmacies ON id = "pharmacyId"
     ON CONFLICT DO NOTHING`,
    duties,
  );
  await context.client.query('ANALYZE duties');
};

/**
 * Deletes the stored duties that `roster`, the duties of one source, replaces, and returns their
 * count. A duty belongs to the roster's period when its midpoint does, so that consecutive rosters
 * with different handover times keep each other's first and last duties.
 */
export const deleteSupersededDuties = async (
  client: Client,
  roster: DutyInput[],
  scope: 'allStates' | 'coveredStates',
): Promise<number> => {
  if (roster.length === 0) {
    return 0;
  }
  const {start} = roster.reduce((first, duty) => (duty.start < first.start ? duty : first));
  const {end} = roster.reduce((last, duty) => (duty.end > last.end ? duty : last));
  const pharmacyIds = [...new Set(roster.map(duty => duty.pharmacyId))];
  const {rowCount} = await client.query(
    `DELETE FROM duties
     WHERE source_name = $1 AND starts_at + (ends_at - starts_at) / 2 BETWEEN $2 AND $3
       AND ($4 OR state_code IN (
         SELECT DISTINCT state_code FROM pharmacies JOIN unnest($5::text[]) roster_id ON id = roster_id))`,
    [roster[0].sourceName, start, end, scope === 'allStates', pharmacyIds],
  );
  return rowCount ?? 0;
};
