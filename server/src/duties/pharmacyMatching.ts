import type {Position} from '../geography/position';
import {getSearchWords} from '../localities/searchWords';

type Identity = Record<'name' | 'street' | 'postcode' | 'phone', string | null>;

/** A pharmacy as a roster describes it. */
export type RosterPharmacy = Identity &
  Position & {town: string | null; isPositionApproximate: boolean};

export type MatchCandidate = Identity & {id: string; distanceKm: number};

export const MATCH_RADIUS_KM = 0.1;
const SAME_BUILDING_KM = 0.025;
export const SAME_AREA_KM = 1;

/** `Rathausapotheke`, `Rathaus-Apotheke OHG` and `Apotheke am Rathaus` give the same words. */
const getNameWords = (name: string | null): string[] =>
  getSearchWords(
    (name ?? '').replace(/apotheke|\bohg\b|\be\. ?k(fm|fr)?\b|\binh(\.|aber).*/gi, ' '),
  );

const getAddressKey = (street: string | null): string =>
  getSearchWords(street ?? '')
    .join('')
    .replaceAll('strasse', 'str');

const getStreetKey = (street: string | null): string => getAddressKey(street).replace(/\d.*/, '');

const isKnownAndEqual = (first: string | null, second: string | null): boolean =>
  Boolean(first) && first === second;

const containsWords = (words: string[], subset: string[]): boolean =>
  subset.length > 0 && subset.every(word => words.includes(word));

/** Returns a key that is equal for two spellings of one roster pharmacy. */
export const getIdentityKey = (pharmacy: RosterPharmacy): string =>
  [
    getNameWords(pharmacy.name).join(''),
    getAddressKey(pharmacy.street),
    pharmacy.lat.toFixed(3),
    pharmacy.lon.toFixed(3),
  ].join('|');

/** Returns the index of the first rule that links the two pharmacies, or -1. */
const findRuleIndex = (
  pharmacy: RosterPharmacy,
  candidate: MatchCandidate,
  nearbyCandidates: MatchCandidate[],
): number => {
  const [words, candidateWords] = [pharmacy.name, candidate.name].map(getNameWords);
  const [street, candidateStreet] = [pharmacy.street, candidate.street].map(getStreetKey);
  const isSameName = isKnownAndEqual(words.join(''), candidateWords.join(''));
  const isSimilarName =
    containsWords(words, candidateWords) || containsWords(candidateWords, words);
  const isSameAddress = isKnownAndEqual(
    getAddressKey(pharmacy.street),
    getAddressKey(candidate.street),
  );
  const isSamePhone = isKnownAndEqual(pharmacy.phone, candidate.phone);
  const isSamePostcode = isKnownAndEqual(pharmacy.postcode, candidate.postcode);
  const isOtherStreet = street !== '' && candidateStreet !== '' && street !== candidateStreet;
  const isNearby = nearbyCandidates.includes(candidate);
  const isOnlyNearby = isNearby && nearbyCandidates.length === 1;
  const isInSameArea =
    isSamePostcode && (pharmacy.isPositionApproximate || candidate.distanceKm <= SAME_AREA_KM);
  return [
    isNearby && isSameName,
    isNearby && (isSamePhone || isSameAddress),
    isInSameArea && isSameAddress && (isSameName || isSimilarName || isSamePhone),
    isInSameArea && isSameName && !isOtherStreet,
    isNearby && isSimilarName,
    isOnlyNearby && (words.length === 0 || candidateWords.length === 0),
    isOnlyNearby && candidate.distanceKm <= SAME_BUILDING_KM && !isOtherStreet,
  ].indexOf(true);
};

/**
 * Returns the candidate that the strongest rule links to `pharmacy`. A wrong match sends people to
 * a closed pharmacy, while no match only adds a record, so doubt means no match.
 */
export const selectMatch = (
  pharmacy: RosterPharmacy,
  candidates: MatchCandidate[],
): MatchCandidate | undefined => {
  const nearbyCandidates = pharmacy.isPositionApproximate
    ? []
    : candidates.filter(candidate => candidate.distanceKm <= MATCH_RADIUS_KM);
  const [bestMatch, nextMatch] = candidates
    .map(candidate => ({
      candidate,
      ruleIndex: findRuleIndex(pharmacy, candidate, nearbyCandidates),
    }))
    .filter(match => match.ruleIndex >= 0)
    .sort(
      (first, second) =>
        first.ruleIndex - second.ruleIndex ||
        first.candidate.distanceKm - second.candidate.distanceKm,
    );
  const isAmbiguous =
    pharmacy.isPositionApproximate && bestMatch?.ruleIndex === nextMatch?.ruleIndex;
  return isAmbiguous ? undefined : bestMatch?.candidate;
};
