import {estimateDistanceKm} from '../geography/position';
import type {Importer} from '../imports/importer';
import {findPlaceError, GEONAMES_SOURCE, readGeoNamesRows} from './geoNamesFile';
import {replaceLocalities} from './localityWriter';
import {findOrganisationRows, type PostalRow} from './organisations';
import type {PostalArea} from './postalLocalities';
import {STATE_CODES} from './states';

const FORMAT = {name: 'postal code', columnCount: 12};

const HAMBURG = {lat: 53.55, lon: 10, radiusKm: 30};

/** The 2026 edition has this district in English. */
const GERMAN_DISTRICT_NAMES = new Map([['Nuremberg', 'Nürnberg']]);

/** GeoNames prefixes a borough with its town, also in `Goslar Goslar` and `Stuttgart Stuttgart-Ost`. */
const removeRepeatedTown = (name: string): string => name.replace(/^(.+) \1([- ]|$)/, '$1 ').trim();

const parseArea = (cells: string[]): PostalArea & PostalRow => {
  const [, postcode, name, stateName, stateCode, , regionCode, district, districtKey, lat, lon] =
    cells;
  const area = {
    postcode,
    name: removeRepeatedTown(name),
    regionCode,
    district: GERMAN_DISTRICT_NAMES.get(district) ?? (district || stateName),
    stateCode: STATE_CODES[Number(districtKey.slice(0, 2)) - 1] ?? stateCode,
    lat: Number(lat),
    lon: Number(lon),
  };
  // GeoNames files the boroughs that share a postcode with a neighbour under Schleswig-Holstein.
  const isInHamburg =
    /^Hamburg\b/.test(name) && estimateDistanceKm(area, HAMBURG) < HAMBURG.radiusKm;
  return isInHamburg || area.stateCode === 'HH'
    ? {...area, stateCode: 'HH', district: 'Hamburg'}
    : area;
};

const findAreaError = ({postcode, stateCode}: PostalRow): string | null => {
  if (!/^\d{5}$/.test(postcode)) {
    return `postcode must have 5 digits, received "${postcode}"`;
  }
  return STATE_CODES.includes(stateCode)
    ? null
    : `state must be a German state, received "${stateCode}"`;
};

export const localityImporter: Importer = {
  kind: 'localities',
  description: 'Replace the localities with the GeoNames postal codes of Germany (DE.txt)',
  deletableRecordsSql: `SELECT 'localities in ' || state_code AS scope,
    concat_ws(' ', postcode, name) AS label FROM postal_areas`,
  importFile: async context => {
    const rows: (PostalArea & PostalRow)[] = [];
    for await (const {rowNumber, cells} of readGeoNamesRows(context.filePath, FORMAT)) {
      const row = parseArea(cells);
      const skipReason = findPlaceError(cells[0], row) ?? findAreaError(row);
      if (skipReason) {
        context.reportSkippedRow(rowNumber, skipReason);
      } else {
        rows.push(row);
      }
    }
    const organisationRows = findOrganisationRows(rows);
    context.reportProgress(`Left out ${organisationRows.size} rows of firms and offices`);
    const areas = rows.filter(row => !organisationRows.has(row));
    await replaceLocalities(context, areas);
    return {importedRowCount: areas.length, source: GEONAMES_SOURCE};
  },
};
