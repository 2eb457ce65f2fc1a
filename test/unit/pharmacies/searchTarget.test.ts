import {expect, it} from 'vitest';

import {createPharmacyRequest} from '../../../src/features/pharmacies/pharmaciesApi';
import {
  isIncompleteSearchText,
  selectDefaultSearch,
} from '../../../src/features/pharmacies/pharmacySearch';

const LAST_AREAS = {
  lastLocation: {lat: 52.53, lon: 13.38},
  lastPlace: {lat: 48.14, lon: 11.58, placeName: 'München'},
};

it('searches around the last location when there is no position fix', () => {
  expect(selectDefaultSearch({kind: 'unavailable'}, LAST_AREAS)).toEqual({
    mode: 'lastArea',
    target: LAST_AREAS.lastLocation,
  });
});

it('does not send the last location once the permission is withdrawn', () => {
  expect(selectDefaultSearch({kind: 'denied'}, {...LAST_AREAS, lastPlace: null}).target).toBeNull();
});

it('sends coordinates rounded to two decimals', () => {
  expect(createPharmacyRequest({lat: 52.5321, lon: 13.3846}).parameters).toEqual({
    lat: 52.53,
    lon: 13.38,
    radiusKm: 20,
  });
});

it.each(['B', '101', '1011'])('waits for more input after "%s"', text => {
  expect(isIncompleteSearchText(text)).toBe(true);
});

it.each(['Au', '10115'])('accepts "%s" as a search text', text => {
  expect(isIncompleteSearchText(text)).toBe(false);
});
