import {estimateDistanceKm} from '../geography/position';
import type {LocalityMatch} from './localityRepository';
import {getSearchKey, listSequenceKeys} from './searchWords';
import {STATE_NAMES} from './states';

const MAX_SUBURB_DISTANCE_KM = 25;
const MIN_DOMINANT_POPULATION = 5000;
const MIN_DOMINANCE_RATIO = 20;

/** Keeps the first match of each locality. */
export const removeRepeatedLocalities = (matches: LocalityMatch[]): LocalityMatch[] => {
  const seenIds = new Set<number>();
  return matches.filter(({id}) => !seenIds.has(id) && seenIds.add(id));
};

/**
 * Selects the localities that have all `words` in their name, town, district or state, such as
 * Schwabing for `München Schwabing`. With `allowsAbbreviations`, the start of a word suffices.
 */
export const selectDescribed = (
  matches: LocalityMatch[],
  words: string[],
  allowsAbbreviations: boolean,
): LocalityMatch[] => {
  const sequenceKeys = listSequenceKeys(words);
  return matches.filter(({searchKey, name, town, district, stateCode}) => {
    if (!sequenceKeys.includes(searchKey)) {
      return false;
    }
    const description = ` ${getSearchKey([searchKey, name, town, district, STATE_NAMES[stateCode]].join(' '))} `;
    return words.every(word =>
      description.includes(allowsAbbreviations ? ` ${word}` : ` ${word} `),
    );
  });
};

/** Selects Schönefeld for `Berlin Schönefeld`, although it is a municipality of its own. */
const selectSuburbs = (matches: LocalityMatch[], searchKey: string): LocalityMatch[] =>
  matches.filter(suburb =>
    matches.some(
      town =>
        `${town.searchKey} ${suburb.searchKey}` === searchKey &&
        town.population > suburb.population &&
        estimateDistanceKm(town, suburb) < MAX_SUBURB_DISTANCE_KM,
    ),
  );

/** Selects the localities whose whole name is `words`, or else is in `words` with its region. */
export const selectNamed = (
  matches: LocalityMatch[],
  words: string[],
  allowsAbbreviations = false,
): LocalityMatch[] => {
  const searchKey = words.join(' ');
  const keyMatches = matches.filter(match => match.searchKey === searchKey);
  const largest = keyMatches.find(match => match.isWholeName);
  if (!largest) {
    const wholeMatches = matches.filter(match => match.isWholeName);
    const described = selectDescribed(wholeMatches, words, allowsAbbreviations);
    return removeRepeatedLocalities(
      described.length > 0 ? described : selectSuburbs(wholeMatches, searchKey),
    );
  }
  // `Oeynhausen` is a village, but may as well mean the larger Bad Oeynhausen.
  const ownTowns = keyMatches.filter(match => match.isWholeName).map(match => match.town);
  return keyMatches.filter(
    match =>
      match.isWholeName ||
      (match.population > largest.population && !ownTowns.includes(match.town ?? match.name)),
  );
};

/** Selects the localities whose whole name begins or ends `words`, and is in no longer such name. */
export const selectNamedInPart = (matches: LocalityMatch[], words: string[]): LocalityMatch[] => {
  const text = ` ${words.join(' ')} `;
  const candidates = matches.filter(
    ({isWholeName, searchKey}) =>
      isWholeName && (text.startsWith(` ${searchKey} `) || text.endsWith(` ${searchKey} `)),
  );
  const keys = [...new Set(candidates.map(match => match.searchKey))];
  return removeRepeatedLocalities(
    candidates.filter(
      ({searchKey}) =>
        !keys.some(key => key !== searchKey && ` ${key} `.includes(` ${searchKey} `)),
    ),
  );
};

/** True when the first match is so much larger than each other one that it is the one meant. */
export const isFirstDominant = ([first, ...others]: LocalityMatch[]): boolean =>
  others.every(
    other =>
      first.population >= Math.max(MIN_DOMINANT_POPULATION, MIN_DOMINANCE_RATIO * other.population),
  );
