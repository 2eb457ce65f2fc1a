import {createSearchWord, type SearchWord, splitFormCompound} from './searchTerms';
import {NEGATION_TERMS, removeStopWords, STOP_TERMS} from './stopWords';
import {findMatches, findWholeWordMatches, type ListMatch} from './termMatches';
import {findCorrection, findEverydayLists, isName, type Vocabulary} from './vocabulary';

/** These bound the time of a query. Further words are ignored and reported. */
const MAX_WORD_COUNT = 8;
const MAX_COMPOUND_LENGTH = 40;
const MIN_PART_LENGTH = 3;
const MIN_EVERYDAY_PART_LENGTH = 4;

type WordPart = SearchWord & {correction?: SearchWord; matches: ListMatch[]};

/** A word of a query, or one part of a compound. `sourceTerm` is the whole word that was typed. */
export type QueryWord = WordPart & {sourceTerm: string};

const isEverydayWord = (vocabulary: Vocabulary, {term}: SearchWord): boolean =>
  STOP_TERMS.has(term) || findEverydayLists(vocabulary, term).length > 0;

/** Splits an unknown word at the longest everyday word that ends or starts it. */
const splitAtEverydayWord = (vocabulary: Vocabulary, {spelling}: SearchWord): SearchWord[] => {
  const maxLength = spelling.length > MAX_COMPOUND_LENGTH ? 0 : spelling.length - MIN_PART_LENGTH;
  for (let length = maxLength; length >= MIN_EVERYDAY_PART_LENGTH; length--) {
    for (const splitIndex of [-length, length]) {
      const [head, tail] = [spelling.slice(0, splitIndex), spelling.slice(splitIndex)];
      if (isEverydayWord(vocabulary, createSearchWord(splitIndex < 0 ? tail : head))) {
        return [head, tail].map(createSearchWord);
      }
    }
  }
  return [];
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
    return formParts.flatMap(part => resolveWord(vocabulary, part));
  }
  // Similar names are different medicines, so a word that starts any known term is not corrected.
  const matches = findMatches(vocabulary, word.term);
  if (matches.length > 0 || STOP_TERMS.has(word.term)) {
    return [{matches, ...word}];
  }
  const correction = findCorrection(vocabulary, word.term);
  const parts = correction && isName(correction) ? [] : splitAtEverydayWord(vocabulary, word);
  // Two everyday words are likelier than a misspelling: `darmschmerzen` is no `zahnschmerzen`.
  const isCompound = parts.length > 0 && parts.every(part => isEverydayWord(vocabulary, part));
  if (correction && !isCompound) {
    return [{matches: findMatches(vocabulary, correction.term), correction, ...word}];
  }
  const bestParts = formParts.length > 0 && !isCompound ? formParts : parts;
  return bestParts.length > 0
    ? bestParts.flatMap(part => resolveWord(vocabulary, part))
    : [{matches, ...word}];
};

/** Looks up, corrects or splits each word, and removes stop words. */
export const resolveQueryWords = (
  vocabulary: Vocabulary,
  typedWords: SearchWord[],
): QueryWord[] => {
  const queryWords = removeStopWords(typedWords).flatMap((word, index, words) => {
    const sourceTerm = word.term;
    const isNegated = NEGATION_TERMS.has(word.term) || NEGATION_TERMS.has(words[index - 1]?.term);
    if (isNegated || index >= MAX_WORD_COUNT) {
      return [{sourceTerm, matches: [], ...word}];
    }
    // The letter in `Vitamin D` is a word, and as a prefix it would match most products.
    if (word.term.length === 1 && words.length > 1) {
      return [{sourceTerm, matches: findWholeWordMatches(vocabulary, word.term), ...word}];
    }
    return resolveWord(vocabulary, word).map(part => ({sourceTerm, ...part}));
  });
  return removeStopWords(queryWords);
};
