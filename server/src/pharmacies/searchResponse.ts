import type {Locality} from '@apobell/contract/pharmacies';

import type {PharmacyRow} from './pharmacyRepository';
import type {PharmacySearchResult} from './pharmacySearch';

const serialisePharmacies = (rows: PharmacyRow[], isNearest: boolean): string => {
  const nearestField = isNearest ? ',"nearest":true' : '';
  const records = rows.map(
    row => `${row.recordJson.slice(0, -1)},"duties":${row.dutiesJson}${nearestField}}`,
  );
  return `[${records.join(',')}]`;
};

/**
 * Builds the JSON of a `PharmacySearchResponse`. It joins the stored records as text, because
 * parsing and serialising a city's 700 records would take longer than finding them.
 */
export const serialiseSearchResponse = (
  localities: Locality[],
  result: PharmacySearchResult,
): string => {
  const localitiesJson = JSON.stringify(localities, ['name', 'postcode', 'district', 'lat', 'lon']);
  const fields = [
    `"localities":${localitiesJson}`,
    `"pharmacies":${serialisePharmacies(result.pharmacies, result.isNearestOnly)}`,
    `"alternativePharmacies":${serialisePharmacies(result.alternativePharmacies, false)}`,
    `"dutyRosterValidUntil":${JSON.stringify(result.rosterEnd)}`,
  ];
  return `{${fields.join(',')}}`;
};
