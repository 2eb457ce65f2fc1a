import {transliterateUmlauts} from '@apobell/contract/textFolding';

const MAX_TERM_LENGTH = 60;

const IGNORED_TEXT_PATTERNS = [
  // A piece count is not a strength: `pantoprazol 20` must not match a 40 mg pack of 20 tablets.
  /(\d+ ?x ?)?\d+ ?(stück|stk|st)(?!\p{L})/u,
  // Prescriptions give the pack as a size class (`N3`), or as a count after the strength.
  /\bn[123]\b|(?<=\d ?m?g,? )\d+ ?(?=(film)?tabletten|kapseln)/u,
  // A child's age is not a strength.
  /\d+[ -]?(j[aä]hr|monat|year|month)\p{L}*/u,
  // Here `nicht` excludes nothing, and `pro` is no part of a name.
  /kann nicht|pro (?=tag|woche|monat)/u,
  // Trade names omit units or spell them differently.
  /(?<=\d) ?(mg|mcg|[μu]g|g|ml|m|mikrogramm|milligramm|gramm|i\.? ?[eu])( ?\/ ?(ml|g|h))?(?!\p{L})/u,
];
const IGNORED_TEXT = new RegExp(IGNORED_TEXT_PATTERNS.map(({source}) => source).join('|'), 'gu');
// The maker `1 A Pharma` would otherwise match a strength of 1 in each of its products.
const NUMERIC_MAKER_NAME = /(?<![\d.,])1 ?a(?!\p{L})/gu;
// The digits of `B12` or `PDE-5` belong to the word, and are no strength.
const NUMBERED_WORD =
  /(?<!\p{L})(b ?(12|6)|b1|d ?3|h2|at1|(cox|covid|dpp|glp|omega|pde|sglt|type?)[ -]?\d\d?|(alpha|beta)-2|5-alpha)(?![.,]?\d)/gu;
const WORD = new RegExp(`${NUMBERED_WORD.source}|\\p{L}+`, 'gu');
const NUMBER = /\d+([.,]\d+)*/g;
// `20.000` has a thousands separator, whereas `3.125` is a decimal.
const GROUPED_INTEGER = /^[1-9]\d{0,2}(\.\d{3})*\.\d\d0$/;

const FORM_PLURAL = /(tablette|kapsel)n$/;
const FORM_COMPOUND =
  /^(.{3,}?)(tabletten?|kapseln?|tropfen|spray|salbe|creme|gel|lösung|saft|sirup|tee|z(?:ä|ae)pfchen|pflaster|spritzen?|lack|bad|ring|schaum|pulver|granulat|spülung|hexal)$/;

export type SearchWord = {
  /** Lower-case ASCII with umlauts spelled out, or a number with a decimal point. */
  term: string;
  /** The lower-case word as it was written. */
  spelling: string;
};

const convertToLowerCase = (text: string): string => text.normalize('NFKC').toLowerCase();

const normaliseWord = (spelling: string): string => {
  const isAscii = /^[a-z]*$/.test(spelling);
  const term = isAscii ? spelling : transliterateUmlauts(spelling).replace(/[^a-z\d]/g, '');
  return term.replace(FORM_PLURAL, '$1').slice(0, MAX_TERM_LENGTH);
};

export const createSearchWord = (spelling: string): SearchWord => ({
  term: normaliseWord(spelling),
  spelling,
});

const createNumberWord = (spelling: string): SearchWord => ({
  term: GROUPED_INTEGER.test(spelling)
    ? spelling.replaceAll('.', '')
    : spelling.replaceAll(',', '.').replace(/\.0+$|(?<=\.\d+?)0+$/, ''),
  spelling,
});

/** Splits product text or a query into normalised words and numbers. */
export const tokeniseText = (text: string): Record<'words' | 'numbers', SearchWord[]> => {
  const content = convertToLowerCase(text.replaceAll('™', ' '))
    .replace(IGNORED_TEXT, ' ')
    .replace(NUMERIC_MAKER_NAME, ' einsa ');
  return {
    words: (content.match(WORD) ?? []).map(createSearchWord).filter(({term}) => term !== ''),
    numbers: (content.replace(NUMBERED_WORD, ' ').match(NUMBER) ?? []).map(createNumberWord),
  };
};

/** Splits `hustensaft` into `husten` and `saft`. Returns no parts for any other kind of word. */
export const splitFormCompound = ({spelling}: SearchWord): SearchWord[] =>
  FORM_COMPOUND.exec(spelling)?.slice(1).map(createSearchWord) ?? [];

/** Returns a hyphenated first word without its hyphens: `ben-u-ron` is also found as `benuron`. */
export const joinHyphenatedStart = (name: string): SearchWord[] =>
  tokeniseText(/^\p{L}+(-\p{L}{1,3}(?!\p{L}))+/u.exec(name)?.[0].replaceAll('-', '') ?? '').words;

/** Returns `query` in lower case, with each word that is a key of `spellingsByTerm` replaced. */
export const replaceWords = (query: string, spellingsByTerm: Map<string, string>): string =>
  convertToLowerCase(query)
    .replace(WORD, word => spellingsByTerm.get(normaliseWord(word)) ?? word)
    .replace(/\s+/g, ' ')
    .trim();
