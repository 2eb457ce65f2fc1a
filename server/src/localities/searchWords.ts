import {foldText} from '@apobell/contract/textFolding';

// Prepositions and articles, with their abbreviations: `a. M.`, `am Main` and `/Main` are alike.
const STOP_WORDS = new Set('a am an auf b bei d dem den der i im in'.split(' '));

const SYNONYMS = new Map([
  ['st', 'sankt'],
  ['nrw', 'nordrhein'],
  ['brunswick', 'braunschweig'],
  ['cologne', 'koln'],
  ['hanover', 'hannover'],
  ['munich', 'munchen'],
  ['nuremberg', 'nurnberg'],
]);

const TYPO_CHARACTERS = [...'abcdefghijklmnopqrstuvwxyzäöüß '];

/** Splits a name into lower-case ASCII words. `München`, `Muenchen` and `Munchen` are equal. */
export const getSearchWords = (text: string): string[] =>
  foldText(text)
    .split(/[^a-z0-9]+/)
    .filter(word => word !== '' && !STOP_WORDS.has(word))
    .map(word => SYNONYMS.get(word) ?? word);

export const getSearchKey = (text: string): string => getSearchWords(text).join(' ');

/** Turns `Porz am Rhein`, `Halle (Saale)` and `Neustadt/Harz` into their first word. */
export const removeQualifier = (name: string): string => name.replace(/( ?[(/,]| \p{Ll}).*/u, '');

/** Lists the keys of all sequences of consecutive `words`. */
export const listSequenceKeys = (words: string[]): string[] =>
  words.flatMap((_word, start) =>
    words.slice(start).map((_next, index) => words.slice(start, start + index + 1).join(' ')),
  );

/** Lists the search keys of `text` with one deletion, transposition, substitution or insertion. */
export const listTypoKeys = (text: string): string[] => {
  const variants = Array.from({length: text.length + 1}, (_, index) => {
    const head = text.slice(0, index);
    const tail = text.slice(index);
    return [
      head + tail.slice(1),
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...TYPO_CHARACTERS.map(character => head + character + tail.slice(1)),
      ...TYPO_CHARACTERS.map(character => head + character + tail),
    ];
  }).flat();
  const searchKey = getSearchKey(text);
  // The last letter of `Frankfurt a. M.` is an abbreviation, not a typing error.
  return [...new Set(variants.map(getSearchKey))].filter(key => !searchKey.startsWith(`${key} `));
};
