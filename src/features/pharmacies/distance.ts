import type {Coordinates} from '../../shared/dependencies/deviceServices';

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance, by the haversine formula. */
export const getDistanceKm = (from: Coordinates, to: Coordinates): number => {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
};

/** Two decimals are about a kilometre. No finer position is sent or stored. */
export const roundCoordinates = ({lat, lon}: Coordinates): Coordinates => ({
  lat: Number(lat.toFixed(2)),
  lon: Number(lon.toFixed(2)),
});
