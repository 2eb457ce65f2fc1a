import {createSearchWord, type SearchWord, splitFormCompound} from './searchTerms';
import {NEGATION_TERMS, removeStopWords, STOP_TERMS} from './stopWords';
import {findMatches, findWholeWordMatches, type ListMatch} from './termMatches';
import {findCorrection, findEverydayLists, isName, type Vocabulary} from './vocabulary';

/** These bound the time of a query. Further words are ignored and reported. */
const MAX_WORD_COUNT = 8;
const MAX_COMPOUND_LENGTH = 32;
const MIN_PART_LENGTH = 3;
const MIN_EVERYDAY_PART_LENGTH = 4;

type WordPart = SearchWord & {correction?: SearchWord; matches: ListMatch[]};

/** A word of a query, or one part of a compound. */
export type QueryWord = WordPart & {
  /** The whole word that was typed. */
  sourceTerm: string;
  /** The matches of a negated word, whose `matches` are empty. */
  excludedMatches?: ListMatch[];
};

const isEverydayWord = (vocabulary: Vocabulary, {term}: SearchWord): boolean =>
  STOP_TERMS.has(term) || findEverydayLists(vocabulary, term).length > 0;

/** Lists the ways to split off an everyday word from either end, the longest such word first. */
const listSplits = (vocabulary: Vocabulary, {spelling}: SearchWord): SearchWord[][] => {
  const splits: SearchWord[][] = [];
  const maxLength = spelling.length > MAX_COMPOUND_LENGTH ? 0 : spelling.length - MIN_PART_LENGTH;
  for (let length = maxLength; length >= MIN_EVERYDAY_PART_LENGTH; length--) {
    for (const splitIndex of [-length, length]) {
      const [head, tail] = [spelling.slice(0, splitIndex), spelling.slice(splitIndex)];
      if (isEverydayWord(vocabulary, createSearchWord(splitIndex < 0 ? tail : head))) {
        splits.push([head, tail].map(createSearchWord));
      }
    }
  }
  return splits;
};

const resolveParts = (vocabulary: Vocabulary, parts: SearchWord[]): WordPart[] =>
  parts.flatMap(part => resolveWord(vocabulary, part));

const applyCorrection = (
  vocabulary: Vocabulary,
  word: SearchWord,
  correction: SearchWord,
): WordPart[] => [{matches: findMatches(vocabulary, correction.term), correction, ...word}];

/** Prefers a compound to a distant correction: `darmschmerzen` is no `zahnschmerzen`. */
const resolveUnknownWord = (vocabulary: Vocabulary, word: SearchWord): WordPart[] => {
  const closeCorrection = findCorrection(vocabulary, word.term, 1);
  if (closeCorrection && isName(closeCorrection)) {
    return applyCorrection(vocabulary, word, closeCorrection);
  }
  const splits = listSplits(vocabulary, word);
  const knownParts = splits.find(parts => parts.every(part => isEverydayWord(vocabulary, part)));
  if (knownParts) {
    return resolveParts(vocabulary, knownParts);
  }
  const correction = closeCorrection ?? findCorrection(vocabulary, word.term, 2);
  if (correction) {
    return applyCorrection(vocabulary, word, correction);
  }
  const parts = [splitFormCompound(word), ...splits].find(split => split.length > 0);
  return parts ? resolveParts(vocabulary, parts) : [{matches: [], ...word}];
};

const resolveWord = (vocabulary: Vocabulary, word: SearchWord): WordPart[] => {
  // A part in another script has an empty term, which would be a prefix of every word.
  if (word.term === '') {
    return [];
  }
  const formParts = splitFormCompound(word);
  const isFormCompound =
    formParts.length > 0 &&
    !isEverydayWord(vocabulary, word) &&
    (vocabulary.entriesByTerm.has(formParts[0].term) || isEverydayWord(vocabulary, formParts[0]));
  if (isFormCompound) {
    return resolveParts(vocabulary, formParts);
  }
  // Similar names are different medicines, so a word that starts any known term is not corrected.
  const matches = findMatches(vocabulary, word.term);
  const isKnown = matches.length > 0 || STOP_TERMS.has(word.term);
  return isKnown ? [{matches, ...word}] : resolveUnknownWord(vocabulary, word);
};

/** Looks up, corrects or splits each word, and removes stop words. */
export const resolveQueryWords = (
  vocabulary: Vocabulary,
  typedWords: SearchWord[],
): QueryWord[] => {
  const words = removeStopWords(typedWords);
  const queryWords: QueryWord[] = [];
  for (const [index, word] of words.entries()) {
    const sourceTerm = word.term;
    if (NEGATION_TERMS.has(word.term) || queryWords.length >= MAX_WORD_COUNT) {
      queryWords.push({sourceTerm, matches: [], ...word});
    } else if (NEGATION_TERMS.has(words[index - 1]?.term)) {
      const excludedMatches = findWholeWordMatches(vocabulary, word.term);
      queryWords.push({sourceTerm, matches: [], excludedMatches, ...word});
    } else if (word.term.length === 1 && words.length > 1) {
      // The letter in `Vitamin D` is a word, and as a prefix it would match most products.
      queryWords.push({sourceTerm, matches: findWholeWordMatches(vocabulary, word.term), ...word});
    } else {
      queryWords.push(...resolveWord(vocabulary, word).map(part => ({sourceTerm, ...part})));
    }
  }
  return removeStopWords(queryWords).map((word, index) =>
    index < MAX_WORD_COUNT ? word : {...word, matches: []},
  );
};
