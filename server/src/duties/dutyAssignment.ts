import {createHash} from 'node:crypto';

import {type WriteContext, writeInBatches} from '../imports/batchWriter';
import {savePharmacies, saveRosterDetails} from '../pharmacies/pharmacyWriter';
import {
  getIdentityKey,
  MATCH_RADIUS_KM,
  type MatchCandidate,
  type RosterPharmacy,
  SAME_AREA_KM,
  selectMatch,
} from './pharmacyMatching';

const MATCH_BATCH_SIZE = 2000;

const CANDIDATES_SQL = `
  SELECT array_to_json(ARRAY(
    SELECT candidate FROM (
      SELECT id, name, street, postcode, phone,
        get_distance_km(lat, lon, input.lat, input.lon) AS "distanceKm"
      FROM pharmacies
      WHERE is_listed AND (postcode = input.postcode
        OR project_position(lat, lon) <@ project_circle(input.lat, input.lon, $2))
    ) candidate
    WHERE "isPositionApproximate" OR "distanceKm" <= $3 ORDER BY id
  )) AS candidates
  FROM ROWS FROM (json_to_recordset($1)
    AS (postcode text, lat float8, lon float8, "isPositionApproximate" boolean)
  ) WITH ORDINALITY AS input
  ORDER BY ordinality`;

/** Returns the id of the listed match of each pharmacy that has one, and fills the match's gaps. */
const linkListedPharmacies = async <Key extends RosterPharmacy>(
  context: WriteContext,
  pharmacies: Key[],
): Promise<Map<Key, string>> => {
  const listedIds = new Map<Key, string>();
  for (let offset = 0; offset < pharmacies.length; offset += MATCH_BATCH_SIZE) {
    const batch = pharmacies.slice(offset, offset + MATCH_BATCH_SIZE);
    const {rows} = await context.client.query<{candidates: MatchCandidate[]}>(CANDIDATES_SQL, [
      JSON.stringify(batch),
      MATCH_RADIUS_KM,
      SAME_AREA_KM,
    ]);
    for (const [index, pharmacy] of batch.entries()) {
      const match = selectMatch(pharmacy, rows[index].candidates);
      if (match) {
        listedIds.set(pharmacy, match.id);
      }
    }
    context.reportProgress(`Matched ${listedIds.size} of ${offset + batch.length} pharmacies`);
  }
  const details = Array.from(listedIds, ([{name, street, phone}, id]) => ({
    id,
    name,
    street,
    phone,
  }));
  await saveRosterDetails(context, details);
  return listedIds;
};

/** The id is derived from the pharmacy, so that every roster creates the same record for it. */
const deriveUnlistedId = (pharmacy: RosterPharmacy): string =>
  `roster-${createHash('sha256').update(getIdentityKey(pharmacy)).digest('hex').slice(0, 16)}`;

/** Matches each pharmacy, creates those without a match, and returns a lookup of their ids. */
export const assignPharmacyIds = async (
  context: WriteContext,
  pharmacies: RosterPharmacy[],
): Promise<(pharmacy: RosterPharmacy) => string> => {
  const listedIds = await linkListedPharmacies(context, pharmacies);
  const unlistedPharmacies = new Map(
    pharmacies
      .filter(pharmacy => !listedIds.has(pharmacy))
      .map(pharmacy => [deriveUnlistedId(pharmacy), pharmacy]),
  );
  context.reportProgress(`Creating ${unlistedPharmacies.size} pharmacies without a match`);
  await savePharmacies(
    context,
    Array.from(unlistedPharmacies, ([id, pharmacy]) => ({...pharmacy, id, isListed: false})),
  );
  return pharmacy => listedIds.get(pharmacy) ?? deriveUnlistedId(pharmacy);
};

/** Moves the duties of unlisted pharmacies to their match in a newly imported pharmacy file. */
export const reassignUnlistedDuties = async (context: WriteContext): Promise<void> => {
  const {rows} = await context.client.query<RosterPharmacy & {id: string}>(
    `SELECT id, coalesce(name, roster_name) AS name, coalesce(street, roster_street) AS street,
       coalesce(phone, roster_phone) AS phone, postcode, town, lat, lon,
       is_position_approximate AS "isPositionApproximate"
     FROM pharmacies WHERE NOT is_listed AND EXISTS (SELECT FROM duties WHERE pharmacy_id = id)`,
  );
  const listedIds = await linkListedPharmacies(context, rows);
  await writeInBatches(
    context,
    `WITH moved AS (
       DELETE FROM duties USING json_to_recordset($1) AS input("unlistedId" text, "listedId" text)
       WHERE pharmacy_id = "unlistedId" RETURNING "listedId", starts_at, ends_at, kind, source_name
     )
     INSERT INTO duties (pharmacy_id, starts_at, ends_at, kind, source_name, state_code, lat, lon)
     SELECT moved.*, state_code, lat, lon FROM moved JOIN pharmacies ON id = "listedId"
     ON CONFLICT DO NOTHING`,
    Array.from(listedIds, ([{id}, listedId]) => ({unlistedId: id, listedId})),
  );
};
