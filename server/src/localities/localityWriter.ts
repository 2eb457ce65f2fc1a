import type {Client} from 'pg';

import {estimateDistanceKm, findMedoid, type Position} from '../geography/position';
import {type WriteContext, writeInBatches} from '../imports/batchWriter';
import {getSearchWords} from './searchWords';

export type PostalArea = Position & {
  postcode: string | null;
  name: string;
  district: string;
  stateCode: string;
};

// Areas of one name that lie further apart are different localities. A city's postcodes may reach
// into the next district.
const MAX_GAP_WITHIN_DISTRICT_KM = 15;
const MAX_GAP_ACROSS_DISTRICTS_KM = 6;

const groupAreas = (areas: PostalArea[], getKey: (area: PostalArea) => unknown): PostalArea[][] => {
  const groups = new Map<unknown, PostalArea[]>();
  for (const area of areas) {
    const group = groups.get(getKey(area)) ?? [];
    group.push(area);
    groups.set(getKey(area), group);
  }
  return [...groups.values()];
};

const isAdjacent = (first: PostalArea, second: PostalArea): boolean =>
  estimateDistanceKm(first, second) <=
  (first.district === second.district ? MAX_GAP_WITHIN_DISTRICT_KM : MAX_GAP_ACROSS_DISTRICTS_KM);

const clusterByDistance = (areas: PostalArea[]): PostalArea[][] =>
  areas.reduce<PostalArea[][]>((clusters, area) => {
    const adjacentClusters = clusters.filter(cluster =>
      cluster.some(other => isAdjacent(area, other)),
    );
    return [
      ...clusters.filter(cluster => !adjacentClusters.includes(cluster)),
      [...adjacentClusters.flat(), area],
    ];
  }, []);

function* generateLocalityRows(localities: PostalArea[][]): Generator<object> {
  for (const [id, areas] of localities.entries()) {
    const postcodeCount = new Set(areas.map(area => area.postcode)).size;
    const centre = findMedoid(areas);
    yield {...centre, id, postcodeCount, postcode: postcodeCount === 1 ? centre.postcode : null};
  }
}

function* generateSearchKeyRows(localities: PostalArea[][]): Generator<object> {
  for (const [id, [{name}]] of localities.entries()) {
    const words = getSearchWords(name);
    for (let start = 0; start < words.length; start++) {
      for (let end = start + 1; end <= words.length; end++) {
        yield {searchKey: words.slice(start, end).join(' '), id, isNameStart: start === 0};
      }
    }
  }
}

function* generateAreaRows(localities: PostalArea[][]): Generator<object> {
  // Small localities come first and win ties: a city's row often holds only the city's centre.
  const areas = localities.toSorted((first, second) => first.length - second.length).flat();
  const areasWithPostcode = areas.filter(area => area.postcode);
  const centres = new Set(groupAreas(areasWithPostcode, area => area.postcode).map(findMedoid));
  for (const area of areas) {
    yield {...area, isPostcodeCentre: centres.has(area)};
  }
}

/** Replaces all postal areas, and the localities and search keys that derive from them. */
export const replaceLocalities = async (
  context: WriteContext,
  areas: PostalArea[],
): Promise<void> => {
  const localities = groupAreas(areas, area => area.name).flatMap(clusterByDistance);
  // Unlike TRUNCATE, DELETE lets requests read the old rows until the commit.
  await context.client.query(
    'DELETE FROM postal_areas; DELETE FROM localities; DELETE FROM locality_search_keys',
  );
  await writeInBatches(
    context,
    `INSERT INTO postal_areas (postcode, name, district, state_code, lat, lon, is_postcode_centre)
     SELECT * FROM json_to_recordset($1) AS input(postcode text, name text, district text,
       "stateCode" text, lat float8, lon float8, "isPostcodeCentre" boolean)`,
    generateAreaRows(localities),
  );
  context.reportProgress('Grouping the postcodes into localities');
  await writeInBatches(
    context,
    `INSERT INTO localities (id, name, postcode, postcode_count, district, state_code, lat, lon)
     SELECT * FROM json_to_recordset($1) AS input(id integer, name text, postcode text,
       "postcodeCount" integer, district text, "stateCode" text, lat float8, lon float8)`,
    generateLocalityRows(localities),
  );
  context.reportProgress('Building the search index');
  await writeInBatches(
    context,
    `INSERT INTO locality_search_keys (search_key, locality_id, is_name_start)
     SELECT * FROM json_to_recordset($1)
       AS input("searchKey" text, id integer, "isNameStart" boolean)`,
    generateSearchKeyRows(localities),
  );
  await context.client.query('ANALYZE postal_areas, localities, locality_search_keys');
};

export const assertLocalitiesExist = async (client: Client): Promise<void> => {
  const {rowCount} = await client.query('SELECT FROM postal_areas LIMIT 1');
  if (rowCount === 0) {
    throw new Error('The database has no localities; run `npm run import -- localities` first');
  }
};
