import {groupItems} from '@apobell/contract/groupItems';

import {estimateDistanceKm, findMedoid, type Position} from '../geography/position';

export type PostalArea = Position & {
  postcode: string | null;
  name: string;
  district: string;
  stateCode: string;
};

export type LocalityRecord = PostalArea & {
  /** The municipality, unless the locality is one itself. */
  town: string | null;
  /** Further names under which the search finds the locality. */
  otherNames: string[];
  /** 0 for a place that only the gazetteer has. */
  postcodeCount: number;
  /** 0 when unknown. */
  population: number;
};

// Areas of one name that lie further apart are different localities. A city's postcodes may reach
// into the next district.
const MAX_GAP_WITHIN_DISTRICT_KM = 15;
const MAX_GAP_ACROSS_DISTRICTS_KM = 6;

const isAdjacent = (first: PostalArea, second: PostalArea): boolean =>
  estimateDistanceKm(first, second) <=
  (first.district === second.district ? MAX_GAP_WITHIN_DISTRICT_KM : MAX_GAP_ACROSS_DISTRICTS_KM);

const clusterByDistance = (areas: PostalArea[]): PostalArea[][] =>
  areas.reduce<PostalArea[][]>((clusters, area) => {
    const adjacentClusters = clusters.filter(cluster =>
      cluster.some(other => isAdjacent(area, other)),
    );
    return [
      ...clusters.filter(cluster => !adjacentClusters.includes(cluster)),
      [...adjacentClusters.flat(), area],
    ];
  }, []);

/** True for `Berlin Kreuzberg` and `Berlin`, but not for `Essen (Oldenburg)` and `Essen`. */
export const isBoroughOf = (borough: PostalArea, town: PostalArea): boolean =>
  borough.district === town.district &&
  borough.name.startsWith(town.name) &&
  /^ \p{Lu}/u.test(borough.name.slice(town.name.length));

/** Makes one locality of the neighbouring areas of each name. */
export const buildPostalLocalities = (areas: PostalArea[]): LocalityRecord[] => {
  const areasByDistrict = groupItems(areas, area => area.district);
  return [...groupItems(areas, area => area.name).values()]
    .flatMap(clusterByDistance)
    .map(cluster => {
      const centre = findMedoid(cluster);
      const postcodeCount = new Set(cluster.map(area => area.postcode)).size;
      const town = areasByDistrict.get(centre.district)?.find(area => isBoroughOf(centre, area));
      return {
        ...centre,
        postcode: postcodeCount === 1 ? centre.postcode : null,
        postcodeCount,
        town: town?.name ?? null,
        otherNames: town ? [centre.name.slice(town.name.length + 1)] : [],
        population: 0,
      };
    });
};

/** Returns the central area of each postcode. */
export const findPostcodeCentres = (areas: PostalArea[]): Set<PostalArea> => {
  // Small localities come first and win ties: a city's row often holds only the city's centre.
  const sortedAreas = [...groupItems(areas, area => `${area.name} ${area.district}`).values()]
    .sort((first, second) => first.length - second.length)
    .flat()
    .filter(area => area.postcode);
  return new Set([...groupItems(sortedAreas, area => area.postcode).values()].map(findMedoid));
};
