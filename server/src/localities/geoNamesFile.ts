import {isInGermany, type Position} from '../geography/position';
import {readInputText} from '../imports/inputFile';
import {normaliseText} from '../imports/textNormalisation';

export const GEONAMES_SOURCE = {name: 'GeoNames', licence: 'CC BY 4.0'};

const MAX_BYTE_COUNT = 64 * 2 ** 20;

type GeoNamesFormat = {name: string; columnCount: number};

/** Yields the non-empty rows. GeoNames separates cells by tabs and has no header or quoting. */
export async function* readGeoNamesRows(
  filePath: string,
  {name, columnCount}: GeoNamesFormat,
): AsyncGenerator<{rowNumber: number; cells: string[]}> {
  const lines = (await readInputText(filePath, MAX_BYTE_COUNT)).split(/\r\n?|\n/);
  for (const [index, line] of lines.entries()) {
    if (line.trim() === '') {
      continue;
    }
    const cells = line.split('\t');
    if (cells.length !== columnCount) {
      throw new Error(
        `${filePath} is truncated or not a GeoNames ${name} file: row ${index + 1} has ${cells.length} of ${columnCount} tab-separated columns`,
      );
    }
    yield {rowNumber: index + 1, cells: cells.map(cell => normaliseText(cell) ?? '')};
  }
}

/** Returns the reason why a row is not a named place in Germany, if any. */
export const findPlaceError = (
  countryCode: string,
  place: Position & {name: string},
): string | null => {
  if (countryCode !== 'DE') {
    return `country must be DE, received "${countryCode}"`;
  }
  if (!place.name) {
    return 'name is empty';
  }
  return isInGermany(place)
    ? null
    : `position must be in Germany, received ${place.lat}, ${place.lon}`;
};
