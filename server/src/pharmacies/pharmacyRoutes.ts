import {localityQuerySchema, positionQuerySchema} from '@apobell/contract/pharmacies';
import {type Context, Hono} from 'hono';
import type {Pool} from 'pg';

import {sendJsonText} from '../http/jsonResponse';
import {parseQuery} from '../http/requestValidation';
import {searchLocalities} from '../localities/localitySearch';
import {EMPTY_SEARCH_RESULT, searchPharmacies} from './pharmacySearch';
import {serialiseSearchResponse} from './searchResponse';

const searchByPosition = async (pool: Pool, context: Context): Promise<string> => {
  const query = {...parseQuery(context, positionQuerySchema), currentTime: new Date()};
  return serialiseSearchResponse([], await searchPharmacies(pool, query));
};

const searchByLocality = async (pool: Pool, context: Context): Promise<string> => {
  const {q, radiusKm} = parseQuery(context, localityQuerySchema);
  const localities = await searchLocalities(pool, q);
  const result =
    localities.length === 1
      ? await searchPharmacies(pool, {...localities[0], radiusKm, currentTime: new Date()})
      : EMPTY_SEARCH_RESULT;
  return serialiseSearchResponse(localities, result);
};

export const createPharmacyRoutes = (pool: Pool): Hono =>
  new Hono().get('/', async context => {
    const runSearch = context.req.query('q') === undefined ? searchByPosition : searchByLocality;
    return sendJsonText(context, await runSearch(pool, context));
  });
