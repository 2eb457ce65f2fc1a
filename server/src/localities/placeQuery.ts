import {getSearchWords} from './searchWords';

export type PlaceQuery = {
  postcode?: string;
  /** The query without its postcode and street. */
  text: string;
  /** The search words of `text` that can be part of a name. */
  words: string[];
  hasStreet: boolean;
  hasPharmacyWord: boolean;
};

const MAX_WORD_COUNT = 8;
const POSTCODE_PATTERN = /(?:\bDE?[- ]?)?(?<!\d)(\d{5})(?!\d)/i;
const PHARMACY_WORD_PATTERN = /(not)?ap(h?oth|ot)eken?|pharmacy/gi;
const FILLER_WORDS = new Set('ot ortsteil stadtteil notdienst deutschland germany'.split(' '));

/** Matches `100`, `12a`, `12 a` and `3-5`. */
const HOUSE_NUMBER_PATTERN = /\d+(\s?[a-z](?![\p{L}.]))?(\s?[-/]\s?\d+[a-z]?)?/giu;
const STREET_PATTERN = /(stra(ß|ss)e|str\.?|weg|platz|allee|gasse|damm|ufer|chaussee)$/i;

/** Returns the words of a name, without `Apotheke`: `Adlerapotheke` and `Adler-Apotheke` are equal. */
export const getNameWords = (text: string): string[] =>
  getSearchWords(text.replace(PHARMACY_WORD_PATTERN, ' ')).filter(word => !FILLER_WORDS.has(word));

const hasPharmacyWord = (text: string): boolean => text.search(PHARMACY_WORD_PATTERN) >= 0;

export const parsePlaceQuery = (query: string): PlaceQuery => {
  // A postcode or a house number ends a part of an address, as a comma does.
  const parts = query
    .replace(POSTCODE_PATTERN, ',')
    .replace(HOUSE_NUMBER_PATTERN, '$&,')
    .split(',')
    .map(part => part.trim())
    .filter(Boolean);
  // Places such as Heiligendamm end like a street, so the ending counts only without a house number.
  const streetPattern = parts.some(part => /\d/.test(part)) ? /\d/ : STREET_PATTERN;
  const nameParts = parts.filter(part => hasPharmacyWord(part) || !streetPattern.test(part));
  const hasStreet = nameParts.length > 0 && nameParts.length < parts.length;
  const text = (hasStreet ? nameParts : parts).join(' ');
  return {
    postcode: POSTCODE_PATTERN.exec(query)?.[1],
    text,
    words: getNameWords(text).slice(0, MAX_WORD_COUNT),
    hasStreet,
    hasPharmacyWord: hasPharmacyWord(text),
  };
};
