export type Position = {lat: number; lon: number};

const KM_PER_DEGREE = 111.2;

/** Tests Germany's bounding box, which excludes placeholders and swapped coordinates. */
export const isInGermany = ({lat, lon}: Position): boolean =>
  lat >= 47.2 && lat <= 55.1 && lon >= 5.8 && lon <= 15.1;

/** A planar approximation for comparing positions within one region. */
export const estimateDistanceKm = (first: Position, second: Position): number =>
  KM_PER_DEGREE *
  Math.hypot(
    first.lat - second.lat,
    (first.lon - second.lon) * Math.cos((((first.lat + second.lat) / 2) * Math.PI) / 180),
  );

/** Returns the first member with the smallest total distance to the others. */
export const findMedoid = <Member extends Position>(members: Member[]): Member => {
  const totalsKm = members.map(member =>
    members.reduce((totalKm, other) => totalKm + estimateDistanceKm(member, other), 0),
  );
  return members[totalsKm.indexOf(Math.min(...totalsKm))];
};
