import type {PharmacyEntry} from './pharmacyList';

const FRAMED_PHARMACY_COUNT = 5;
const MIN_RADIUS_KM = 0.4;

/** The distance that 155 points span at zoom level 0 at Germany's latitude, with 512-point tiles. */
const RADIUS_AT_LEVEL_ZERO_KM = 7500;

/** Returns the zoom level that shows the first few of `entriesByDistance` around the origin. */
export const getZoomLevel = (entriesByDistance: PharmacyEntry[]): number => {
  const distancesKm = entriesByDistance
    .slice(0, FRAMED_PHARMACY_COUNT)
    .map(entry => entry.distanceKm ?? 0);
  return Math.floor(Math.log2(RADIUS_AT_LEVEL_ZERO_KM / Math.max(MIN_RADIUS_KM, ...distancesKm)));
};
