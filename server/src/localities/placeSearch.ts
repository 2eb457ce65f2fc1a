import {type Locality, localitySchema} from '@apobell/contract/pharmacies';
import type {Pool} from 'pg';

import {estimateDistanceKm, type Position} from '../geography/position';
import {
  findByPrefixesOrKeys,
  findBySearchKeys,
  type LocalityMatch,
  type LocalityRow,
} from './localityRepository';
import {
  isFirstDominant,
  removeRepeatedLocalities,
  selectDescribed,
  selectNamed,
  selectNamedInPart,
} from './nameMatching';
import {findPharmaciesByName, findPharmaciesByNameAndPlace} from './pharmacyNameSearch';
import {getNameWords, parsePlaceQuery, type PlaceQuery} from './placeQuery';
import {resolvePostcode} from './postcodeSearch';
import {getSearchWords, listSequenceKeys, listTypoKeys} from './searchWords';

type PlaceSearchResult = {
  localities: Locality[];
  suggestions: Locality[];
  /** The point to list pharmacies around. Set only for a single hit. */
  centre?: Position & {stateCode: string};
};

const MAX_HIT_COUNT = 50;
const MIN_PREFIX_LENGTH = 2;
const MIN_TYPO_LENGTH = 3;
const MAX_TYPO_LENGTH = 30;
const MIN_CERTAIN_CORRECTION_LENGTH = 6;
const MIN_CITY_POPULATION = 100_000;
const MIN_TOWN_POPULATION = 20_000;
const MAX_TOWN_RADIUS_KM = 5;
const MAX_POSTCODE_RADIUS_KM = 15;

type Hits = {hits: LocalityRow[]; suggestions?: LocalityRow[]; correction?: Locality['correction']};

/** Several hits need the user's choice anyway. A single doubtful one becomes a suggestion. */
const requireConfirmation = (matches: LocalityRow[]): Hits =>
  matches.length === 1 ? {hits: [], suggestions: matches} : {hits: matches};

const acceptFirst = ([first, ...others]: LocalityRow[]): Hits => ({
  hits: [first],
  suggestions: others,
});

const searchInPostcode = async (
  pool: Pool,
  {words, hasPharmacyWord}: PlaceQuery,
  area: LocalityRow,
  matches: LocalityMatch[],
): Promise<Hits> => {
  if (hasPharmacyWord) {
    const areaWords = getSearchWords(area.name);
    const nameWords = words.filter(word => !areaWords.includes(word));
    const pharmacies = await findPharmaciesByName(pool, nameWords, [area]);
    const hits = pharmacies.filter(({postcode}) => postcode === area.postcode);
    return hits.length > 0 ? {hits} : {hits: [area], correction: 'shortened'};
  }
  const place = selectNamed(matches, words).find(
    match => estimateDistanceKm(match, area) < MAX_POSTCODE_RADIUS_KM,
  );
  // A village is more precise than the postcode that it shares with its town.
  return {hits: [place?.postcodeCount === 0 ? {...place, postcode: area.postcode} : area]};
};

/** A namesake that is a municipality is always offered, however small it is. */
const isFirstUnambiguous = (matches: LocalityMatch[]): boolean => {
  const [first] = matches;
  // The postal file repeats some towns under a second spelling, such as `Chemnitz, Sachsen`.
  const isOtherMunicipality = (match: LocalityMatch): boolean =>
    match.searchKey === first.searchKey &&
    !match.town &&
    match.postcodeCount > 0 &&
    estimateDistanceKm(match, first) > MAX_TOWN_RADIUS_KM;
  return first.isWholeName && isFirstDominant(matches) && !matches.some(isOtherMunicipality);
};

const searchSimilarNames = async (
  pool: Pool,
  {text, words}: PlaceQuery,
  matches: LocalityMatch[],
): Promise<Hits | null> => {
  const allowsTypo = text.length >= MIN_TYPO_LENGTH && text.length <= MAX_TYPO_LENGTH;
  const partialMatches = selectDescribed(matches, words, true);
  const similarMatches = removeRepeatedLocalities(
    partialMatches.length > 0
      ? partialMatches
      : await findByPrefixesOrKeys(pool, words, allowsTypo ? listTypoKeys(text) : []),
  );
  if (similarMatches.length === 0) {
    return null;
  }
  const [first] = similarMatches;
  const candidates = similarMatches.filter(match => match === first || match.town !== first.name);
  // Only the gazetteer has populations, and only with it is an unknown name likely a typing error.
  const isCertain =
    text.length >= MIN_CERTAIN_CORRECTION_LENGTH &&
    first.population >= MIN_CITY_POPULATION &&
    isFirstDominant(candidates);
  return {
    ...(isCertain ? acceptFirst(candidates) : requireConfirmation(candidates)),
    correction: 'corrected',
  };
};

const selectByFewerWords = (matches: LocalityMatch[], words: string[]): Hits => {
  const candidates = selectNamedInPart(matches, words);
  const first = candidates.at(0);
  const isCertain =
    first &&
    (first.population >= MIN_TOWN_POPULATION || first.postcodeCount > 1) &&
    isFirstUnambiguous(candidates);
  return {
    ...(isCertain ? acceptFirst(candidates) : requireConfirmation(candidates)),
    correction: 'shortened',
  };
};

const findHits = async (pool: Pool, query: PlaceQuery): Promise<Hits> => {
  const {postcode, text, words, hasStreet, hasPharmacyWord} = query;
  const searchKey = words.join(' ');
  const matches = await findBySearchKeys(pool, listSequenceKeys(words));
  const area = postcode && (await resolvePostcode(pool, postcode, searchKey));
  if (area) {
    return searchInPostcode(pool, query, area, matches);
  }
  if (searchKey.length < MIN_PREFIX_LENGTH) {
    return {hits: []};
  }
  if (hasPharmacyWord) {
    // GeoNames lacks many qualifiers, such as that of `Menden (Sauerland)`.
    const unqualifiedWords = words.slice(0, getNameWords(text.replace(/[(/].*/, '')).length);
    let hits = await findPharmaciesByNameAndPlace(pool, words, matches);
    if (hits.length === 0 && unqualifiedWords.length < words.length) {
      hits = await findPharmaciesByNameAndPlace(pool, unqualifiedWords, matches);
    }
    return hits.length > 0 ? {hits} : selectByFewerWords(matches, words);
  }
  const namesakes = selectNamed(matches, words, text.includes('.'));
  if (namesakes.length > 0) {
    return {
      ...(isFirstUnambiguous(namesakes) ? acceptFirst(namesakes) : {hits: namesakes}),
      correction: hasStreet ? 'shortened' : undefined,
    };
  }
  return (await searchSimilarNames(pool, query, matches)) ?? selectByFewerWords(matches, words);
};

/** Resolves a postcode, a place, an address, or a pharmacy with its place. */
export const searchPlaces = async (pool: Pool, text: string): Promise<PlaceSearchResult> => {
  const {hits, suggestions = [], correction} = await findHits(pool, parsePlaceQuery(text));
  // The schema drops the columns that only the search needs.
  const toLocalities = (rows: LocalityRow[]): Locality[] =>
    rows.slice(0, MAX_HIT_COUNT).map(row => localitySchema.parse({...row, correction}));
  return {
    localities: toLocalities(hits),
    suggestions: toLocalities(suggestions),
    centre: hits.length === 1 ? hits[0] : undefined,
  };
};
