import {pharmacySearchResponseSchema} from '@apobell/contract/pharmacies';
import {expect, it, vi} from 'vitest';

import {cacheResponse, getCacheKey} from '../../../src/features/core/api/cachedRequest';
import {readSetting, writeSetting} from '../../../src/features/core/settings/settingsRepository';
import {FAVOURITE_PHARMACY_SETTING} from '../../../src/features/pharmacies/favouritePharmacySetting';
import {createPharmacyRequest} from '../../../src/features/pharmacies/pharmaciesApi';
import {findClosestArea, recordSearchResult} from '../../../src/features/pharmacies/pharmacySearch';
import {findRecentPlace} from '../../../src/features/pharmacies/recentPlaces';
import {LAST_LOCATION_SETTING} from '../../../src/features/pharmacies/searchAreaSettings';
import {
  buildDuty,
  buildLocality,
  buildPharmacy,
  buildPharmacyResponse,
} from '../../support/pharmacyBuilders';
import {createTestServices} from '../../support/testServices';

const POSITION = {lat: 52.5321, lon: 13.3846};

const buildResult = (pharmacy = buildPharmacy()) => ({
  mode: 'position',
  origin: POSITION,
  response: pharmacySearchResponseSchema.parse(buildPharmacyResponse({pharmacies: [pharmacy]})),
});

const createServicesWithFavourite = async () => {
  const {services} = await createTestServices();
  await services.database.runTransaction(transaction =>
    writeSetting(transaction, FAVOURITE_PHARMACY_SETTING, buildPharmacy()),
  );
  return services;
};

it('updates the details of the favourite from a response, except its duties', async () => {
  const services = await createServicesWithFavourite();

  await recordSearchResult(
    services,
    buildResult(buildPharmacy({phone: '+49 30 23125002', duties: [buildDuty()]})),
  );

  expect(await readSetting(services.database, FAVOURITE_PHARMACY_SETTING)).toEqual(
    buildPharmacy({phone: '+49 30 23125002'}),
  );
});

it('stores the position rounded to two decimals', async () => {
  const {services} = await createTestServices();

  await recordSearchResult(services, buildResult());

  expect(await readSetting(services.database, LAST_LOCATION_SETTING)).toEqual({
    lat: 52.53,
    lon: 13.38,
  });
});

it('commits nothing for an unchanged result', async () => {
  const services = await createServicesWithFavourite();
  await recordSearchResult(services, buildResult());
  const handleCommit = vi.fn();
  services.database.subscribeToCommits(handleCommit);

  await recordSearchResult(services, buildResult());

  expect(handleCommit).not.toHaveBeenCalled();
});

it('keeps the response for the last location cached through 30 searches', async () => {
  const {services} = await createTestServices();
  const request = createPharmacyRequest(POSITION);
  await cacheResponse(services, request, buildPharmacyResponse());
  await recordSearchResult(services, buildResult());

  for (let postcode = 10115; postcode < 10145; postcode++) {
    await cacheResponse(services, createPharmacyRequest(String(postcode)), buildPharmacyResponse());
  }

  expect(await services.responseCache.listKeys('pharmacies')).toContain(getCacheKey(request));
});

it('falls back to the last searched place when it is closer than the last location', () => {
  const lastPlace = {lat: 48.14, lon: 11.58, placeName: 'München'};

  expect(findClosestArea({lat: 48.2, lon: 11.6}, {lastLocation: POSITION, lastPlace})).toBe(
    lastPlace,
  );
});

it.each([
  ['SCHWABING ', true],
  ['muenchen-schwabing', true],
  ['80801', true],
  ['München', false],
  ['?!', false],
])('finds the cached borough Schwabing by "%s": %s', async (text, isFound) => {
  const {services} = await createTestServices();
  const locality = buildLocality({name: 'Schwabing', postcode: '80801', town: 'München'});
  const origin = {...POSITION, locality};

  await recordSearchResult(services, {...buildResult(), mode: 'place', origin});

  expect(await findRecentPlace(services, text)).toEqual(isFound ? origin : undefined);
});
