import type {Locality} from '@apobell/contract/pharmacies';
import type {Pool} from 'pg';

import type {Position} from '../geography/position';
import {searchLocalities} from './localitySearch';

export type PlaceSearchResult = {
  localities: Locality[];
  suggestions?: Locality[];
  /** The point to list pharmacies around. Set only for a single hit. */
  centre?: Position & {stateCode: string};
};

export const searchPlaces = async (pool: Pool, query: string): Promise<PlaceSearchResult> => {
  const hits = await searchLocalities(pool, query);
  return {
    localities: hits.map(({stateCode, ...locality}) => locality),
    centre: hits.length === 1 ? hits[0] : undefined,
  };
};
