import type {Pool} from 'pg';

import {findPharmaciesIn, type LocalityMatch, type LocalityRow} from './localityRepository';
import {selectNamed} from './nameMatching';
import {getNameWords} from './placeQuery';

const MAX_PLACE_COUNT = 20;

/** Finds the pharmacies in `places` whose name has all `nameWords`, the shortest name first. */
export const findPharmaciesByName = async (
  pool: Pool,
  nameWords: string[],
  places: LocalityRow[],
): Promise<LocalityRow[]> => {
  if (nameWords.length === 0 || places.length === 0) {
    return [];
  }
  const pharmacies = await findPharmaciesIn(pool, places.slice(0, MAX_PLACE_COUNT));
  return pharmacies
    .filter(({name}) => {
      const words = getNameWords(name);
      return nameWords.every(word => words.includes(word)) || words.join('') === nameWords.join('');
    })
    .sort((first, second) => first.name.length - second.name.length);
};

/** Tries each division of `words` into a pharmacy's name and a place, the longest place first. */
export const findPharmaciesByNameAndPlace = async (
  pool: Pool,
  words: string[],
  matches: LocalityMatch[],
): Promise<LocalityRow[]> => {
  for (let nameLength = 1; nameLength < words.length; nameLength++) {
    const divisions = [
      {nameWords: words.slice(0, nameLength), placeWords: words.slice(nameLength)},
      {nameWords: words.slice(-nameLength), placeWords: words.slice(0, -nameLength)},
    ];
    for (const {nameWords, placeWords} of divisions) {
      const hits = await findPharmaciesByName(pool, nameWords, selectNamed(matches, placeWords));
      if (hits.length > 0) {
        return hits;
      }
    }
  }
  return [];
};
