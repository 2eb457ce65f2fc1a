import {estimateDistanceKm, isInGermany} from '../geography/position';
import type {Importer} from '../imports/importer';
import {readInputText} from '../imports/inputFile';
import {normaliseText} from '../imports/textNormalisation';
import {type PostalArea, replaceLocalities} from './localityWriter';

const COLUMN_COUNT = 12;

/** In the order of the states' official numbers, 01 to 16, with which a district key starts. */
const STATE_CODES = 'SH HH NI HB NW HE RP BW BY SL BE BB MV SN ST TH'.split(' ');

const HAMBURG = {lat: 53.55, lon: 10, radiusKm: 30};

const parseArea = (cells: string[]): PostalArea => {
  const [, postcode, name, stateName, stateCode, , , district, districtKey, lat, lon] = cells;
  const area = {
    postcode,
    name,
    district: district || stateName,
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

const findSkipReason = (countryCode: string, area: PostalArea): string | null => {
  if (countryCode !== 'DE') {
    return `country must be DE, received "${countryCode}"`;
  }
  if (!/^\d{5}$/.test(area.postcode ?? '')) {
    return `postcode must have 5 digits, received "${area.postcode}"`;
  }
  if (!area.name) {
    return 'name is empty';
  }
  if (!STATE_CODES.includes(area.stateCode)) {
    return `state must be a German state, received "${area.stateCode}"`;
  }
  return isInGermany(area)
    ? null
    : `position must be in Germany, received ${area.lat}, ${area.lon}`;
};

export const localityImporter: Importer = {
  kind: 'localities',
  description: 'Replace the localities with the GeoNames postal codes of Germany (DE.txt)',
  importFile: async context => {
    const areas: PostalArea[] = [];
    for (const [index, line] of (await readInputText(context.filePath))
      .split(/\r\n?|\n/)
      .entries()) {
      if (line.trim() === '') {
        continue;
      }
      const cells = line.split('\t').map(cell => normaliseText(cell) ?? '');
      if (cells.length !== COLUMN_COUNT) {
        throw new Error(
          `${context.filePath} is truncated or not a GeoNames postal code file: row ${index + 1} has ${cells.length} of ${COLUMN_COUNT} tab-separated columns`,
        );
      }
      const area = parseArea(cells);
      const skipReason = findSkipReason(cells[0], area);
      if (skipReason) {
        context.reportSkippedRow(index + 1, skipReason);
      } else {
        areas.push(area);
      }
    }
    await replaceLocalities(context, areas);
    return {importedRowCount: areas.length, source: {name: 'GeoNames', licence: 'CC BY 4.0'}};
  },
};
