import type {Importer} from '../imports/importer';
import type {GazetteerPlace} from './gazetteerLocalities';
import {findPlaceError, GEONAMES_SOURCE, readGeoNamesRows} from './geoNamesFile';
import {assertLocalitiesExist, replaceGazetteer} from './localityWriter';

const FORMAT = {name: 'gazetteer', columnCount: 19};

/** Abandoned and destroyed places. Historical ones (PPLH) include today's boroughs. */
const UNINHABITED_FEATURE_CODES = ['PPLQ', 'PPLW'];

export const gazetteerImporter: Importer = {
  kind: 'gazetteer',
  description: 'Replace the boroughs and villages with the GeoNames dump of Germany (DE.txt)',
  deletableRecordsSql: `SELECT 'places with the state key ' || left(municipality_key, 2) AS scope,
    name || ' (' || municipality_key || ')' AS label
    FROM gazetteer_places WHERE municipality_key IS NOT NULL`,
  importFile: async context => {
    await assertLocalitiesExist(context.client);
    const places: GazetteerPlace[] = [];
    for await (const {rowNumber, cells} of readGeoNamesRows(context.filePath, FORMAT)) {
      const [, name, , alternateNames, lat, lon, featureClass, featureCode, countryCode] = cells;
      const [municipalityKey, population] = cells.slice(13);
      if (featureClass !== 'P' || UNINHABITED_FEATURE_CODES.includes(featureCode)) {
        continue;
      }
      const place = {
        name,
        alternateNames: alternateNames.split(',').filter(Boolean),
        municipalityKey: /^\d{7,8}$/.test(municipalityKey)
          ? municipalityKey.padStart(8, '0')
          : null,
        isBorough: featureCode === 'PPLX',
        population: Number(population),
        lat: Number(lat),
        lon: Number(lon),
      };
      const skipReason = /^\d{0,8}$/.test(population)
        ? findPlaceError(countryCode, place)
        : `population must have at most 8 digits, received "${population}"`;
      if (skipReason) {
        context.reportSkippedRow(rowNumber, skipReason);
      } else {
        places.push(place);
      }
    }
    await replaceGazetteer(context, places);
    return {importedRowCount: places.length, source: GEONAMES_SOURCE};
  },
};
