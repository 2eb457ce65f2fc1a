// Prepositions and articles, with their abbreviations: `a. M.`, `am Main` and `/Main` are alike.
const STOP_WORDS = new Set('a am an auf b bei d dem den der i im in'.split(' '));

const SYNONYMS = new Map([
  ['st', 'sankt'],
  ['brunswick', 'braunschweig'],
  ['cologne', 'koln'],
  ['hanover', 'hannover'],
  ['munich', 'munchen'],
  ['nuremberg', 'nurnberg'],
]);

const TYPO_CHARACTERS = [...'abcdefghijklmnopqrstuvwxyz '];

/** Splits a name into lower-case ASCII words. `München`, `Muenchen` and `Munchen` are equal. */
export const getSearchWords = (text: string): string[] =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{Mark}/gu, '')
    .replaceAll('ß', 'ss')
    .replace(/([aou])e+/g, '$1')
    .split(/[^a-z0-9]+/)
    .filter(word => word !== '' && !STOP_WORDS.has(word))
    .map(word => SYNONYMS.get(word) ?? word);

/** Lists the strings that differ by one deletion, transposition, substitution or insertion. */
export const listTypoVariants = (searchKey: string): string[] =>
  Array.from({length: searchKey.length + 1}, (_, index) => {
    const head = searchKey.slice(0, index);
    const tail = searchKey.slice(index);
    return [
      head + tail.slice(1),
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...TYPO_CHARACTERS.map(character => head + character + tail.slice(1)),
      ...TYPO_CHARACTERS.map(character => head + character + tail),
    ];
  }).flat();
