import {NEGATION_TERMS, QUALIFIER_TERMS, STOP_TERMS} from './everydayWords';
import {createSearchWord, type SearchWord, splitFormCompound} from './searchTerms';
import {findCompletions, findCorrection, type Vocabulary, type VocabularyEntry} from './vocabulary';

/** Bounds the time of a query. Further unknown words are ignored and reported. */
const MAX_CORRECTION_COUNT = 3;
const MIN_PART_LENGTH = 3;
const MIN_EVERYDAY_PART_LENGTH = 4;

/** A word of a query, or one part of a compound. */
export type QueryWord = SearchWord & {
  /** The term of the whole word that was typed. */
  sourceTerm: string;
  correction?: SearchWord;
  /** The vocabulary entries that start with the word or its correction. */
  entries: VocabularyEntry[];
};

type WordPart = Omit<QueryWord, 'sourceTerm'>;

const isEverydayTerm = ({entriesByTerm}: Vocabulary, term: string): boolean =>
  STOP_TERMS.has(term) ||
  QUALIFIER_TERMS.has(term) ||
  (entriesByTerm.get(term)?.postingLists ?? []).some(
    ({field}) => field === 'group' || field === 'form',
  );

/** Splits an unknown word at the longest everyday word that ends or starts it. */
const splitAtEverydayWord = (
  vocabulary: Vocabulary,
  {term, spelling}: SearchWord,
): SearchWord[] => {
  for (let length = term.length - MIN_PART_LENGTH; length >= MIN_EVERYDAY_PART_LENGTH; length--) {
    const isAtEnd = isEverydayTerm(vocabulary, term.slice(-length));
    if (isAtEnd || isEverydayTerm(vocabulary, term.slice(0, length))) {
      const headLength = isAtEnd ? term.length - length : length;
      // An umlaut is one letter of the spelling and two of the term.
      let head = spelling.slice(0, headLength);
      while (createSearchWord(head).term.length > headLength) {
        head = head.slice(0, -1);
      }
      const tail = spelling.slice(head.length);
      // The s of `wechseljahresbeschwerden` only links the parts.
      const unlinkedParts = [head.replace(/s$/, ''), tail.replace(/^s/, '')].map(createSearchWord);
      return [head, tail].map((part, index) =>
        isEverydayTerm(vocabulary, unlinkedParts[index].term)
          ? unlinkedParts[index]
          : createSearchWord(part),
      );
    }
  }
  return [];
};

const createWordResolver = (vocabulary: Vocabulary): ((word: SearchWord) => WordPart[]) => {
  let correctionCount = 0;

  const resolveWord = (word: SearchWord): WordPart[] => {
    // A part in another script has an empty term, which would be a prefix of every word.
    if (word.term === '') {
      return [];
    }
    const parts = splitFormCompound(word);
    if (
      parts.length > 0 &&
      !isEverydayTerm(vocabulary, word.term) &&
      vocabulary.entriesByTerm.has(parts[0].term)
    ) {
      return parts.flatMap(resolveWord);
    }
    // Similar names are different medicines, so a word that starts any known term is not corrected.
    const entries = findCompletions(vocabulary, word.term);
    if (
      entries.length > 0 ||
      isEverydayTerm(vocabulary, word.term) ||
      correctionCount >= MAX_CORRECTION_COUNT
    ) {
      return [{entries, ...word}];
    }
    // Two everyday words are likelier than a misspelling: `darmschmerzen` is no `zahnschmerzen`.
    const otherParts = parts.length > 0 ? parts : splitAtEverydayWord(vocabulary, word);
    if (otherParts.length > 0 && otherParts.every(({term}) => isEverydayTerm(vocabulary, term))) {
      return otherParts.flatMap(resolveWord);
    }
    correctionCount += 1;
    const correction = findCorrection(vocabulary, word.term);
    if (correction) {
      return [{entries: findCompletions(vocabulary, correction.term), correction, ...word}];
    }
    return otherParts.length > 0 ? otherParts.flatMap(resolveWord) : [{entries, ...word}];
  };
  return resolveWord;
};

/** Looks up, corrects or splits each word, and removes stop words unless nothing else was typed. */
export const resolveQueryWords = (vocabulary: Vocabulary, words: SearchWord[]): QueryWord[] => {
  const resolveWord = createWordResolver(vocabulary);
  const queryWords = words.flatMap((word, index) => {
    const sourceTerm = word.term;
    if (NEGATION_TERMS.has(word.term) || NEGATION_TERMS.has(words[index - 1]?.term)) {
      return [{sourceTerm, entries: [], ...word}];
    }
    // The letter in `Vitamin D` is a word, and as a prefix it would match most products.
    if (word.term.length === 1 && words.length > 1) {
      const entry = vocabulary.entriesByTerm.get(word.term);
      return [{sourceTerm, entries: entry ? [entry] : [], ...word}];
    }
    return resolveWord(word).map(part => ({sourceTerm, ...part}));
  });
  const meaningfulWords = queryWords.filter(({term}) => !STOP_TERMS.has(term));
  return meaningfulWords.length > 0 ? meaningfulWords : queryWords;
};
