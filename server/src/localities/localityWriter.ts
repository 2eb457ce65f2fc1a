import type {Client} from 'pg';

import {type WriteContext, writeInBatches} from '../imports/batchWriter';
import {addGazetteerPlaces, type GazetteerPlace} from './gazetteerLocalities';
import {
  buildPostalLocalities,
  findPostcodeCentres,
  type LocalityRecord,
  type PostalArea,
} from './postalLocalities';
import {getSearchKey, getSearchWords, listSequenceKeys, removeQualifier} from './searchWords';

function* generateSearchKeyRows(localities: LocalityRecord[]): Generator<object> {
  for (const [id, {name, otherNames, town}] of localities.entries()) {
    const names = [...new Set([name, ...otherNames])];
    // `Frankfurt am Main Bornheim` without its qualifier would be a namesake of its town.
    const baseNames = names.filter(text => !town || !text.startsWith(town)).map(removeQualifier);
    const wholeKeys = [...new Set([...names, ...baseNames])].map(getSearchKey);
    for (const searchKey of new Set(names.map(getSearchWords).flatMap(listSequenceKeys))) {
      yield {searchKey, id, isWholeName: wholeKeys.includes(searchKey)};
    }
  }
}

/** Derives the localities and their search keys from the postal areas and the gazetteer. */
const rebuildLocalities = async (context: WriteContext): Promise<void> => {
  const {client, reportProgress} = context;
  reportProgress('Building the localities');
  const {rows: areas} = await client.query<PostalArea>(
    `SELECT postcode, name, district, state_code AS "stateCode", lat, lon FROM postal_areas
     ORDER BY postcode, lat, lon`,
  );
  const {rows: places} = await client.query<GazetteerPlace>(
    `SELECT name, alternate_names AS "alternateNames", municipality_key AS "municipalityKey",
       is_borough AS "isBorough", population, lat, lon FROM gazetteer_places ORDER BY lat, lon`,
  );
  const localities =
    areas.length > 0 ? addGazetteerPlaces(buildPostalLocalities(areas), places) : [];
  // Unlike TRUNCATE, DELETE lets requests read the old rows until the commit.
  await client.query('DELETE FROM localities; DELETE FROM locality_search_keys');
  await writeInBatches(
    context,
    `INSERT INTO localities (id, name, postcode, postcode_count, town, district, state_code,
       population, lat, lon)
     SELECT * FROM json_to_recordset($1) AS input(id integer, name text, postcode text,
       "postcodeCount" integer, town text, district text, "stateCode" text, population integer,
       lat float8, lon float8)`,
    localities.map((locality, id) => ({...locality, id})),
  );
  reportProgress('Building the search index');
  await writeInBatches(
    context,
    `INSERT INTO locality_search_keys (search_key, locality_id, is_whole_name)
     SELECT * FROM json_to_recordset($1)
       AS input("searchKey" text, id integer, "isWholeName" boolean)`,
    generateSearchKeyRows(localities),
  );
  await client.query('ANALYZE postal_areas, localities, locality_search_keys');
};

/** Replaces all postal areas. The gazetteer's places stay. */
export const replaceLocalities = async (
  context: WriteContext,
  areas: PostalArea[],
): Promise<void> => {
  const centres = findPostcodeCentres(areas);
  await context.client.query('DELETE FROM postal_areas');
  await writeInBatches(
    context,
    `INSERT INTO postal_areas (postcode, name, district, state_code, lat, lon, is_postcode_centre)
     SELECT * FROM json_to_recordset($1) AS input(postcode text, name text, district text,
       "stateCode" text, lat float8, lon float8, "isPostcodeCentre" boolean)`,
    areas.map(area => ({...area, isPostcodeCentre: centres.has(area)})),
  );
  await rebuildLocalities(context);
};

export const replaceGazetteer = async (
  context: WriteContext,
  places: GazetteerPlace[],
): Promise<void> => {
  await context.client.query('DELETE FROM gazetteer_places');
  await writeInBatches(
    context,
    `INSERT INTO gazetteer_places (name, alternate_names, municipality_key, is_borough, population,
       lat, lon)
     SELECT * FROM json_to_recordset($1) AS input(name text, "alternateNames" text[],
       "municipalityKey" text, "isBorough" boolean, population integer, lat float8, lon float8)`,
    places,
  );
  await rebuildLocalities(context);
};

export const assertLocalitiesExist = async (client: Client): Promise<void> => {
  const {rowCount} = await client.query('SELECT FROM postal_areas LIMIT 1');
  if (rowCount === 0) {
    throw new Error('The database has no localities; run `npm run import -- localities` first');
  }
};
