import type {Pool} from 'pg';

import {estimateDistanceKm} from '../geography/position';
import {
  findByPostcode,
  findByPrefixesOrKeys,
  findBySearchKey,
  findPharmacyCentre,
  type LocalityMatch,
  type LocalityRow,
} from './localityRepository';
import {getSearchKey, getSearchWords, listTypoKeys} from './searchWords';

const MAX_LOCALITY_COUNT = 50;
const MIN_PREFIX_LENGTH = 2;
const MIN_TYPO_LENGTH = 3;
const MAX_TYPO_LENGTH = 30;
const MAX_NAME_WORD_COUNT = 6;
const MIN_CORRECTION_KM = 2;
const MAX_CORRECTION_KM = 25;
const POSTCODE_PATTERN = /(?:\bDE?[- ]?)?(?<!\d)(\d{5})(?!\d)/i;

/** True for `Berlin Kreuzberg` and `Berlin`, but not for `Essen (Oldenburg)` and `Essen`. */
const isPartOf = (part: LocalityRow, whole: LocalityRow): boolean =>
  part.district === whole.district &&
  part.name.startsWith(whole.name) &&
  /^[ -]\p{Lu}/u.test(part.name.slice(whole.name.length));

const selectBestMatches = (matches: LocalityMatch[]): LocalityRow[] => {
  const nameStartMatches = matches.filter(match => match.isNameStart);
  const bestMatches = nameStartMatches.length > 0 ? nameStartMatches : matches;
  return bestMatches
    .filter(match => !bestMatches.some(other => isPartOf(match, other)))
    .slice(0, MAX_LOCALITY_COUNT);
};

/** Finds `Halle` for `Halle (Saale)`: people add qualifiers that the stored name lacks. */
const findWithoutQualifier = async (pool: Pool, words: string[]): Promise<LocalityMatch[]> => {
  for (let wordCount = words.length - 1; wordCount > 0; wordCount--) {
    const searchKey = words.slice(0, wordCount).join(' ');
    const matches = await findBySearchKey(pool, searchKey);
    if (matches.some(match => getSearchKey(match.name) === searchKey)) {
      return matches;
    }
  }
  return [];
};

const findByName = async (pool: Pool, name: string): Promise<LocalityMatch[]> => {
  const words = getSearchWords(name).slice(0, MAX_NAME_WORD_COUNT);
  const searchKey = words.join(' ');
  if (searchKey.length < MIN_PREFIX_LENGTH) {
    return [];
  }
  const exactMatches = await findBySearchKey(pool, searchKey);
  if (exactMatches.length > 0) {
    return exactMatches;
  }
  const allowsTypo = name.length >= MIN_TYPO_LENGTH && name.length <= MAX_TYPO_LENGTH;
  const typoKeys = allowsTypo ? listTypoKeys(name) : [];
  const similarMatches = await findByPrefixesOrKeys(pool, words, typoKeys);
  return similarMatches.length > 0 ? similarMatches : findWithoutQualifier(pool, words);
};

const resolvePostcode = async (
  pool: Pool,
  postcode: string,
  name: string,
): Promise<LocalityRow | undefined> => {
  const [areas, centre] = await Promise.all([
    findByPostcode(pool, postcode),
    findPharmacyCentre(pool, postcode),
  ]);
  const namedArea = areas.find(area => getSearchKey(area.name) === getSearchKey(name));
  const candidates = namedArea
    ? areas.filter(area => area === namedArea || isPartOf(area, namedArea))
    : areas;
  if (!centre || candidates.length === 0) {
    return candidates[0];
  }
  // GeoNames puts many postcodes of outer boroughs at the city's centre, so the pharmacies with
  // the postcode locate it better, unless the name selects one of its several localities.
  const [area] = candidates.toSorted(
    (first, second) => estimateDistanceKm(first, centre) - estimateDistanceKm(second, centre),
  );
  const errorKm = estimateDistanceKm(area, centre);
  const isMisplaced = errorKm > MIN_CORRECTION_KM && errorKm < MAX_CORRECTION_KM;
  return isMisplaced && candidates.length === areas.length ? {...area, ...centre} : area;
};

/** Resolves a name, a postcode or both, larger localities first. A postcode is one hit. */
export const searchLocalities = async (pool: Pool, query: string): Promise<LocalityRow[]> => {
  const postcode = POSTCODE_PATTERN.exec(query)?.[1];
  const name = query.replace(POSTCODE_PATTERN, ' ').trim();
  const area = postcode && (await resolvePostcode(pool, postcode, name));
  return area ? [area] : selectBestMatches(await findByName(pool, name));
};
