import type {Duty} from '@apobell/contract/pharmacies';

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
