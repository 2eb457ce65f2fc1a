import type {Duty} from '@apobell/contract/pharmacies';
import type {Client} from 'pg';

import {writeInBatches} from '../imports/batchWriter';
import {type District, type DutyCount, inferCoverage, type RosterCoverage} from './rosterCoverage';

export type DutyInput = {
  rowNumber: number;
  pharmacyId: string;
  start: Date;
  end: Date;
  kind: Duty['kind'];
};

const CREATE_TABLES_SQL = `
  CREATE TEMPORARY TABLE pharmacy_districts ON COMMIT DROP AS
    SELECT id AS pharmacy_id, chamber_area, district
    FROM pharmacies, find_district(lat, lon, state_code);
  ALTER TABLE pharmacy_districts ADD PRIMARY KEY (pharmacy_id);
  ANALYZE pharmacy_districts;
  CREATE TEMPORARY TABLE staged_duties (row_number integer, pharmacy_id text COLLATE "C",
    starts_at timestamptz, ends_at timestamptz, kind text, days daterange, chamber_area text,
    district text) ON COMMIT DROP;
  CREATE TEMPORARY TABLE staged_coverage (chamber_area text, district text, day date,
    is_own_chamber boolean, is_complete boolean, PRIMARY KEY (chamber_area, district, day))
    ON COMMIT DROP`;

const STAGE_DUTIES_SQL = `
  INSERT INTO staged_duties
  SELECT input.*, get_roster_days(start, "end"), chamber_area, district
  FROM json_to_recordset($1) AS input("rowNumber" integer, "pharmacyId" text, start timestamptz,
    "end" timestamptz, kind text)
  LEFT JOIN pharmacy_districts ON pharmacy_id = "pharmacyId"`;

const STAGE_NIGHTS_SQL = `
  ANALYZE staged_duties;
  CREATE TEMPORARY TABLE staged_nights ON COMMIT DROP AS
    SELECT chamber_area, district, day, count(*)::integer AS duty_count,
      min(night.starts_at) AS starts_at, max(night.ends_at) AS ends_at
    FROM staged_duties, list_duty_nights(starts_at, ends_at) night
    WHERE district IS NOT NULL GROUP BY chamber_area, district, day`;

const DUTY_COUNTS_SQL = `
  SELECT chamber_area AS "chamberArea", district, to_char(day, 'YYYY-MM-DD') AS day,
    duty_count AS "dutyCount"
  FROM staged_nights ORDER BY chamber_area`;

const DISTRICTS_SQL = `
  SELECT chamber_area AS "chamberArea", district, count(pharmacy_id)::integer AS "pharmacyCount"
  FROM list_districts() LEFT JOIN pharmacy_districts USING (chamber_area, district)
  GROUP BY chamber_area, district`;

const STAGE_COVERAGE_SQL = `
  INSERT INTO staged_coverage SELECT * FROM json_to_recordset($1)
    AS input("chamberArea" text, district text, day date, "isOwnChamber" boolean,
      "isComplete" boolean)`;

/** Loads a roster and its coverage into the temporary tables above, which last until the commit. */
export const stageRoster = async (client: Client, duties: DutyInput[]): Promise<RosterCoverage> => {
  const context = {client, reportProgress: () => {}};
  await client.query(CREATE_TABLES_SQL);
  await writeInBatches(context, STAGE_DUTIES_SQL, duties);
  await client.query(STAGE_NIGHTS_SQL);
  const {rows: counts} = await client.query<DutyCount>(DUTY_COUNTS_SQL);
  const {rows: districts} = await client.query<District>(DISTRICTS_SQL);
  const coverage = inferCoverage(counts, districts);
  await writeInBatches(context, STAGE_COVERAGE_SQL, coverage.districtDays);
  await client.query('ANALYZE staged_coverage');
  return coverage;
};
