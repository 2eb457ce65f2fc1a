import type {Pharmacy} from '@apobell/contract/pharmacies';
import type {Client} from 'pg';

import {type WriteContext, writeInBatches} from '../imports/batchWriter';

type OptionalField = 'name' | 'street' | 'postcode' | 'town' | 'phone' | 'email' | 'web';

export type PharmacyHours = Pick<
  Pharmacy,
  'openingHours' | 'holidayHours' | 'reducedHours' | 'openingHoursNote'
>;

export type PharmacyInput = Pick<Pharmacy, 'id' | 'lat' | 'lon' | 'isPositionApproximate'> &
  Partial<Record<OptionalField, string | null>> &
  Partial<PharmacyHours> & {isListed: boolean};

// Near a border the nearest locality may be in another state, so the pharmacy's own postcode and
// town take precedence. A postcode more than 40 km away is a typing error.
const UPSERT_SQL = `
  INSERT INTO pharmacies (id, is_listed, name, street, postcode, town, state_code, lat, lon,
    is_position_approximate, phone, email, web, opening_hours, holiday_hours, opening_hours_note,
    reduced_hours, is_postcode_derived)
  SELECT id, "isListed", input.name, street, coalesce(input.postcode, area.postcode),
    coalesce(town, area.name), area.state_code, input.lat, input.lon,
    coalesce("isPositionApproximate", false), phone, email, web,
    format_weekly_hours("openingHours"), coalesce("holidayHours", '[]'), "openingHoursNote",
    "reducedHours", input.postcode IS NULL
  FROM json_to_recordset($1) AS input(id text, "isListed" boolean, name text, street text,
    postcode text, town text, lat float8, lon float8, "isPositionApproximate" boolean, phone text,
    email text, web text, "openingHours" json, "holidayHours" json, "openingHoursNote" text,
    "reducedHours" json)
  CROSS JOIN LATERAL (
    SELECT * FROM (
      (SELECT * FROM postal_areas WHERE postcode = input.postcode
         AND get_distance_km(lat, lon, input.lat, input.lon) < 40)
      UNION ALL
      (SELECT * FROM postal_areas
       ORDER BY project_position(lat, lon) <-> project_position(input.lat, input.lon) LIMIT 5)
    ) candidates
    ORDER BY (postcode = input.postcode) IS TRUE DESC, (name = input.town) IS TRUE DESC,
      get_distance_km(lat, lon, input.lat, input.lon), postcode, name
    LIMIT 1
  ) area
  ON CONFLICT (id) DO UPDATE SET is_listed = excluded.is_listed, name = excluded.name,
    street = excluded.street, postcode = excluded.postcode, town = excluded.town,
    state_code = excluded.state_code, lat = excluded.lat, lon = excluded.lon,
    is_position_approximate = excluded.is_position_approximate, phone = excluded.phone,
    email = excluded.email, web = excluded.web, opening_hours = excluded.opening_hours,
    holiday_hours = excluded.holiday_hours, opening_hours_note = excluded.opening_hours_note,
    reduced_hours = excluded.reduced_hours, is_postcode_derived = excluded.is_postcode_derived`;

/** Inserts or updates pharmacies. The localities supply the state and a missing town or postcode. */
export const savePharmacies = async (
  context: WriteContext,
  pharmacies: Iterable<PharmacyInput> | AsyncIterable<PharmacyInput>,
): Promise<void> => {
  await writeInBatches(context, UPSERT_SQL, pharmacies);
  await context.client.query('ANALYZE pharmacies');
};

export const deleteUnusedPharmacies = async (client: Client): Promise<void> => {
  await client.query(
    `DELETE FROM pharmacies
     WHERE NOT is_listed AND NOT EXISTS (SELECT FROM duties WHERE pharmacy_id = id)`,
  );
};

/**
 * Withdraws the pharmacies that are not among `listedIds`. They may have closed down, so they lose
 * their hours and their past duties; only a duty that has not ended keeps them in the results.
 */
export const unlistOtherPharmacies = async (
  client: Client,
  listedIds: string[],
  currentTime: Date,
): Promise<void> => {
  await client.query(
    `UPDATE pharmacies
     SET is_listed = false, opening_hours = NULL, holiday_hours = '[]', reduced_hours = NULL,
       opening_hours_note = NULL
     WHERE is_listed AND NOT EXISTS (SELECT FROM unnest($1::text[]) listed_id WHERE listed_id = id)`,
    [listedIds],
  );
  await client.query(
    'DELETE FROM duties USING pharmacies WHERE pharmacy_id = id AND NOT is_listed AND ends_at < $1',
    [currentTime],
  );
};

/** Stores a roster's name, street and phone with each pharmacy that lacks one of them. */
export const saveRosterDetails = async (
  context: WriteContext,
  details: Pick<PharmacyInput, 'id' | 'name' | 'street' | 'phone'>[],
): Promise<void> => {
  await writeInBatches(
    context,
    `UPDATE pharmacies SET roster_name = coalesce(input.name, roster_name),
       roster_street = coalesce(input.street, roster_street),
       roster_phone = coalesce(input.phone, roster_phone)
     FROM json_to_recordset($1) AS input(id text, name text, street text, phone text)
     WHERE pharmacies.id = input.id
       AND num_nulls(pharmacies.name, pharmacies.street, pharmacies.phone) > 0`,
    details,
  );
};
