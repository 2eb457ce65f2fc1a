import {
  localityQuerySchema,
  type PharmacySearchResponse,
  positionQuerySchema,
} from '@apobell/contract/pharmacies';
import {type Context, Hono} from 'hono';
import type {Pool} from 'pg';

import {parseQuery} from '../http/requestValidation';
import {searchPlaces} from '../localities/placeSearch';
import {EMPTY_SEARCH_RESULT, searchPharmacies} from './pharmacySearch';

const searchByPosition = async (pool: Pool, context: Context): Promise<PharmacySearchResponse> => {
  const query = {...parseQuery(context, positionQuerySchema), currentTime: new Date()};
  return {localities: [], ...(await searchPharmacies(pool, query, context.req.raw.signal))};
};

const searchByLocality = async (pool: Pool, context: Context): Promise<PharmacySearchResponse> => {
  const {q, radiusKm} = parseQuery(context, localityQuerySchema);
  const {centre, ...places} = await searchPlaces(pool, q);
  if (!centre) {
    return {...places, ...EMPTY_SEARCH_RESULT};
  }
  const query = {...centre, radiusKm, currentTime: new Date()};
  return {...places, ...(await searchPharmacies(pool, query, context.req.raw.signal))};
};

export const createPharmacyRoutes = (pool: Pool): Hono =>
  new Hono().get('/', async context => {
    const runSearch = context.req.query('q') === undefined ? searchByPosition : searchByLocality;
    return context.json(await runSearch(pool, context));
  });
