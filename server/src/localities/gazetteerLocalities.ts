import {groupItems} from '@apobell/contract/groupItems';

import {estimateDistanceKm, findMedoid, type Position} from '../geography/position';
import type {LocalityRecord} from './postalLocalities';
import {getSearchKey, removeQualifier} from './searchWords';

export type GazetteerPlace = Position & {
  name: string;
  alternateNames: string[];
  /** The official 8-digit key, whose first 5 digits identify the district. */
  municipalityKey: string | null;
  isBorough: boolean;
  population: number;
};

/** Maps a gazetteer place to the postal locality that is the same place. */
type Counterparts = Map<GazetteerPlace, LocalityRecord>;

const MAX_COUNTERPART_DISTANCE_KM = 15;
const MAX_TOWN_DISTANCE_KM = 7;
const MAX_DUPLICATE_DISTANCE_KM = 3;

const getNameKey = (name: string): string => getSearchKey(removeQualifier(name));

const getDistrictKey = (place: GazetteerPlace): string | undefined =>
  place.municipalityKey?.slice(0, 5);

const findNearestLocality = (
  localities: LocalityRecord[],
  position: Position,
  maxDistanceKm = Infinity,
): LocalityRecord | undefined => {
  const distancesKm = localities.map(locality => estimateDistanceKm(locality, position));
  return localities[distancesKm.indexOf(Math.min(maxDistanceKm, ...distancesKm))];
};

/** Pairs by name first. Alternate names then pair those that GeoNames has in English. */
const findCounterparts = (localities: LocalityRecord[], places: GazetteerPlace[]): Counterparts => {
  const localitiesByKey = groupItems(localities, ({name, town}) =>
    town ? getSearchKey(name) : getNameKey(name),
  );
  const boroughsByKey = groupItems(
    localities.filter(({otherNames}) => otherNames.length > 0),
    ({otherNames}) => getNameKey(otherNames[0]),
  );
  const counterparts: Counterparts = new Map();
  const pairedLocalities = new Set<LocalityRecord>();
  const pairPlace = (place: GazetteerPlace, names: string[]): void => {
    const namesakes = names
      .map(getNameKey)
      .flatMap(key => [...(localitiesByKey.get(key) ?? []), ...(boroughsByKey.get(key) ?? [])])
      .filter(locality => !pairedLocalities.has(locality));
    const findCounterpart = (candidates: LocalityRecord[]): LocalityRecord | undefined =>
      findNearestLocality(candidates, place, MAX_COUNTERPART_DISTANCE_KM);
    const locality =
      findCounterpart(namesakes.filter(({name}) => names.includes(name))) ??
      findCounterpart(namesakes);
    if (locality) {
      counterparts.set(place, locality);
      pairedLocalities.add(locality);
    }
  };
  places.forEach(place => pairPlace(place, [place.name]));
  places
    .filter(place => !counterparts.has(place) && !place.isBorough && place.population > 0)
    .forEach(place => pairPlace(place, place.alternateNames));
  return counterparts;
};

const removeDuplicates = (places: GazetteerPlace[]): GazetteerPlace[] =>
  [...groupItems(places, place => place.name).values()].flatMap(namesakes =>
    namesakes.filter(
      place =>
        namesakes.find(other => estimateDistanceKm(place, other) < MAX_DUPLICATE_DISTANCE_KM) ===
        place,
    ),
  );

const compareRanks = (first: GazetteerPlace, second: GazetteerPlace): number =>
  Number(first.isBorough) - Number(second.isBorough) || second.population - first.population;

/**
 * Adds the gazetteer's places to the postal localities, each with its town and district. A place that
 * both have keeps its postal name, and takes the gazetteer's position and population.
 */
export const addGazetteerPlaces = (
  localities: LocalityRecord[],
  allPlaces: GazetteerPlace[],
): LocalityRecord[] => {
  const places = removeDuplicates(allPlaces.toSorted(compareRanks)).sort(compareRanks);
  const counterparts = findCounterparts(localities, places);
  const pairedLocalities = new Set(counterparts.values());
  const unpairedLocalities = localities.filter(locality => !pairedLocalities.has(locality));
  const unpairedTownsByDistrict = groupItems(
    unpairedLocalities.filter(locality => !locality.town),
    locality => locality.district,
  );
  const pairsByDistrictKey = groupItems(
    [...counterparts].filter(([place]) => place.municipalityKey),
    ([place]) => getDistrictKey(place),
  );

  const describeMunicipality = (members: GazetteerPlace[]): LocalityRecord[] => {
    const seat = members.find(place => counterparts.get(place)?.town === null);
    const centre = seat ?? findMedoid(members);
    const {district, stateCode} =
      pairsByDistrictKey.get(getDistrictKey(centre))?.[0][1] ??
      findNearestLocality(localities, centre) ??
      localities[0];
    // A merged municipality, such as Ammerbuch, has a postal name that none of its places has.
    const town = seat
      ? counterparts.get(seat)
      : findNearestLocality(
          unpairedTownsByDistrict.get(district) ?? [],
          centre,
          MAX_TOWN_DISTANCE_KM,
        );
    const estimatedPopulation = Math.round(members[0].population / members.length);
    return members.map(place => {
      const {name, lat, lon} = place;
      const locality = counterparts.get(place);
      return {
        ...(locality ?? {name, postcode: null, postcodeCount: 0, district, stateCode}),
        town: locality?.town ?? (town && town !== locality ? town.name : null),
        otherNames: locality ? [...locality.otherNames, name] : [],
        population: place.population || estimatedPopulation,
        lat,
        lon,
      };
    });
  };

  const municipalities = groupItems(places, place => place.municipalityKey ?? place);
  return [...unpairedLocalities, ...[...municipalities.values()].flatMap(describeMunicipality)];
};
