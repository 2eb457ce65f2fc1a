import type {Client} from 'pg';

import type {WriteContext} from '../imports/batchWriter';
import {findReplacementLosses, type LocatedDuty} from './replacementLosses';
import {type DutyInput, stageRoster} from './rosterStaging';

const MAX_DAYS_OUTSIDE_COVERAGE = 14;

type Roster = {
  duties: DutyInput[];
  /** The pharmacies of unreadable rows, which keep their stored duties. */
  retainedPharmacyIds: string[];
  sourceName: string;
  /** False for a format's default name, which the files of several chambers share. */
  isSourceNamed: boolean;
  importedAt: Date;
};

type RejectedDuty = {rowNumber: number; pharmacyId: string; reason: string};

/** Unstages the duties that lie far from every day that the roster covers in their area. */
const rejectMisdatedDuties = async (client: Client): Promise<RejectedDuty[]> => {
  const {rows} = await client.query<RejectedDuty>(
    `DELETE FROM staged_duties duty USING (
       SELECT chamber_area, range_agg(daterange(day - $1::integer, day + $1::integer, '[]')) AS days
       FROM staged_coverage GROUP BY chamber_area
     ) plausible
     WHERE plausible.chamber_area = duty.chamber_area AND NOT plausible.days && duty.days
     RETURNING row_number AS "rowNumber", pharmacy_id AS "pharmacyId",
       format('start must be within %s days of the days that the roster covers, received %s',
         $1::integer, to_char(lower(duty.days), 'YYYY-MM-DD')) AS reason`,
    [MAX_DAYS_OUTSIDE_COVERAGE],
  );
  return rows;
};

/** Unstages a neighbour's coverage and duties wherever the area's own roster is stored. */
const rejectOutrankedDuties = async (client: Client, roster: Roster): Promise<RejectedDuty[]> => {
  await client.query(
    `DELETE FROM staged_coverage staged USING roster_coverage stored
     WHERE (stored.chamber_area, stored.district, stored.day)
         = (staged.chamber_area, staged.district, staged.day)
       AND stored.is_own_chamber AND NOT staged.is_own_chamber
       AND NOT ($1 AND stored.source_name = $2)`,
    [roster.isSourceNamed, roster.sourceName],
  );
  // A roster without coverage, such as a list of evening duties, supplements the stored one.
  const {rows} = await client.query<RejectedDuty>(
    `WITH outranking AS (
       SELECT stored.* FROM roster_coverage stored
       LEFT JOIN staged_coverage staged USING (chamber_area, district, day)
       WHERE staged.day IS NULL AND EXISTS (SELECT FROM staged_coverage)
         AND chamber_area NOT IN (SELECT DISTINCT chamber_area FROM staged_coverage WHERE is_own_chamber)
     ), outranked AS (
       DELETE FROM staged_duties duty USING outranking
       WHERE (outranking.chamber_area, outranking.district, outranking.day)
         = (duty.chamber_area, duty.district, lower(duty.days))
       RETURNING duty.*, outranking.source_name
     )
     SELECT row_number AS "rowNumber", pharmacy_id AS "pharmacyId",
       format('the pharmacy is in %s, whose roster from "%s" does not list this duty',
         chamber_area, outranked.source_name) AS reason
     FROM outranked LEFT JOIN duties USING (pharmacy_id, starts_at, ends_at)
     WHERE duties.pharmacy_id IS NULL ORDER BY row_number`,
  );
  return rows;
};

/**
 * Deletes the stored duties of the covered districts and days, whatever their source. A duty of
 * several days that began earlier is deleted only if the roster reaches back to its start. Another
 * source's file of partial duties, which has no `roster_area`, supplements the roster and is kept.
 */
const deleteCoveredDuties = async (
  client: Client,
  sourceName: string,
  retainedIds: string[],
): Promise<LocatedDuty[]> => {
  const {rows} = await client.query<LocatedDuty>(
    `DELETE FROM duties USING pharmacy_districts located JOIN (
       SELECT chamber_area, district, range_agg(daterange(day, day, '[]')) AS days
       FROM staged_coverage GROUP BY chamber_area, district
     ) covered USING (chamber_area, district)
     WHERE located.pharmacy_id = duties.pharmacy_id
       AND covered.days && get_roster_days(starts_at, ends_at)
       AND (starts_at >= (SELECT min(starts_at) FROM staged_duties)
         OR covered.days @> lower(get_roster_days(starts_at, ends_at)))
       AND (duties.pharmacy_id <> ALL ($1)
         OR (duties.pharmacy_id, get_roster_days(starts_at, ends_at))
           IN (SELECT pharmacy_id, days FROM staged_duties WHERE pharmacy_id = ANY ($1)))
       AND (roster_area IS NOT NULL OR source_name = $2
         OR EXISTS (SELECT FROM list_duty_nights(duties.starts_at, duties.ends_at)))
     RETURNING duties.pharmacy_id AS "pharmacyId", district`,
    [retainedIds, sourceName],
  );
  return rows;
};

/** Deletes what earlier rosters of `mainArea` listed across its border on the covered days. */
const deleteCrossBorderDuties = async (
  client: Client,
  mainArea: string,
  retainedIds: string[],
): Promise<number> => {
  const {rowCount} = await client.query(
    `DELETE FROM duties USING pharmacy_districts located
     WHERE located.pharmacy_id = duties.pharmacy_id AND roster_area = $1 AND chamber_area <> $1
       AND duties.pharmacy_id <> ALL ($2)
       AND lower(get_roster_days(starts_at, ends_at))
         IN (SELECT day FROM staged_coverage WHERE chamber_area = $1)
       AND NOT EXISTS (SELECT FROM roster_coverage
         WHERE (chamber_area, district, day) = (located.chamber_area, located.district,
           lower(get_roster_days(duties.starts_at, duties.ends_at))))`,
    [mainArea, retainedIds],
  );
  return rowCount ?? 0;
};

/** Deletes the source's duties that end before midnight, in the staged duties' areas and days. */
const deletePartialDuties = async (client: Client, sourceName: string): Promise<LocatedDuty[]> => {
  const {rows} = await client.query<LocatedDuty>(
    `DELETE FROM duties USING pharmacy_districts located
     WHERE located.pharmacy_id = duties.pharmacy_id AND source_name = $1
       AND (chamber_area, get_roster_days(starts_at, ends_at))
         IN (SELECT chamber_area, days FROM staged_duties)
       AND NOT EXISTS (SELECT FROM list_duty_nights(duties.starts_at, duties.ends_at))
     RETURNING duties.pharmacy_id AS "pharmacyId", district`,
    [sourceName],
  );
  return rows;
};

const listStagedDuties = async (client: Client): Promise<LocatedDuty[]> => {
  const {rows} = await client.query<LocatedDuty>(
    `SELECT pharmacy_id AS "pharmacyId", district FROM staged_duties
     GROUP BY pharmacy_id, district, starts_at, ends_at, kind`,
  );
  return rows;
};

const insertStagedRoster = async (
  client: Client,
  {sourceName, importedAt}: Roster,
  mainArea: string | null,
): Promise<void> => {
  await client.query(
    `INSERT INTO duties (pharmacy_id, starts_at, ends_at, kind, state_code, lat, lon, source_name,
       roster_area)
     SELECT pharmacy_id, starts_at, ends_at, kind, state_code, lat, lon, $1,
       CASE WHEN chamber_area IN (SELECT chamber_area FROM staged_coverage) THEN chamber_area ELSE $2 END
     FROM staged_duties JOIN pharmacies ON id = pharmacy_id
     ON CONFLICT DO NOTHING`,
    [sourceName, mainArea],
  );
  await client.query(
    `INSERT INTO roster_coverage
     SELECT chamber_area, district, day, starts_at, ends_at, is_own_chamber, $1, $2
     FROM staged_coverage JOIN (
       SELECT chamber_area, day, min(starts_at) AS starts_at, max(ends_at) AS ends_at
       FROM staged_nights GROUP BY chamber_area, day
     ) periods USING (chamber_area, day)
     WHERE is_complete
     ON CONFLICT (chamber_area, district, day) DO UPDATE SET starts_at = excluded.starts_at,
       ends_at = excluded.ends_at, is_own_chamber = excluded.is_own_chamber,
       source_name = excluded.source_name, imported_at = excluded.imported_at`,
    [sourceName, importedAt],
  );
  await client.query('ANALYZE duties, roster_coverage');
};

const describeCoverage = async (client: Client): Promise<string[]> => {
  const {rows} = await client.query<{description: string}>(
    `SELECT format('Covers %s districts of %s on %s days from %s to %s%s', count(DISTINCT district),
       chamber_area, count(DISTINCT day), min(day), max(day),
       CASE WHEN NOT every(is_complete) THEN ', with too few duties to extend the roster' END)
       AS description
     FROM staged_coverage GROUP BY chamber_area ORDER BY chamber_area`,
  );
  return rows.map(row => row.description);
};

/** Replaces the duties of the districts and days that `roster` covers, and adds its other duties. */
export const saveRoster = async (
  {client, reportProgress}: WriteContext,
  roster: Roster,
): Promise<{rejectedDuties: RejectedDuty[]; isExcerpt: boolean; losses: string[]}> => {
  const {mainArea, isExcerpt} = await stageRoster(client, roster.duties);
  const misdatedDuties = await rejectMisdatedDuties(client);
  const outrankedDuties = await rejectOutrankedDuties(client, roster);
  (await describeCoverage(client)).forEach(description => reportProgress(description));

  const retainedIds = [
    ...roster.retainedPharmacyIds,
    ...misdatedDuties.map(duty => duty.pharmacyId),
  ];
  const replaced = mainArea
    ? await deleteCoveredDuties(client, roster.sourceName, retainedIds)
    : await deletePartialDuties(client, roster.sourceName);
  const crossBorderCount =
    mainArea && !isExcerpt ? await deleteCrossBorderDuties(client, mainArea, retainedIds) : 0;
  reportProgress(`Replacing ${replaced.length + crossBorderCount} duties`);
  await insertStagedRoster(client, roster, mainArea);
  return {
    rejectedDuties: [...misdatedDuties, ...outrankedDuties],
    isExcerpt,
    losses: findReplacementLosses({replaced, supplied: await listStagedDuties(client)}, isExcerpt),
  };
};

/** Deletes the duties and the coverage of a source, and returns the number of duties. */
export const deleteRoster = async (client: Client, sourceName: string): Promise<number> => {
  await client.query('DELETE FROM roster_coverage WHERE source_name = $1', [sourceName]);
  const {rowCount} = await client.query('DELETE FROM duties WHERE source_name = $1', [sourceName]);
  return rowCount ?? 0;
};

/** A source whose duties were all replaced is no longer credited or monitored. */
export const deleteUnusedRosterSources = async (client: Client): Promise<void> => {
  await client.query(
    `DELETE FROM data_sources
     WHERE kind = 'duties' AND NOT EXISTS (SELECT FROM duties WHERE source_name = name)`,
  );
};
