import {transliterateUmlauts} from '@apobell/contract/textFolding';

const MAX_TERM_LENGTH = 60;

// A piece count is not a strength: `pantoprazol 20` must not match a 40 mg pack of 20 tablets.
const PIECE_COUNT = /(\d+ ?x ?)?\d+ ?(stück|stk|st)(?!\p{L})/gu;
// Prescriptions give the pack as a size class (`N3`), or as a count after the strength.
const PACK_SIZE = /\bn[123]\b|(?<=\d ?m?g,? )\d+ ?(?=(film)?tabletten|kapseln)/gu;
// Neither a child's age nor a type of diabetes is a strength.
const AGE_OR_TYPE_NUMBER =
  /\d+(?=[ -]?j[aä]hr)|(?<=diabetes,? type? ?)[12]|(?<=type?[ -]?)[12](?=[ -]diabetes)/gu;
// The maker `1 A Pharma` would otherwise match a strength of 1 in each of its products.
const NUMERIC_MAKER_NAME = /(?<![\d.,])1 ?a(?!\p{L})/gu;
// Units are dropped because trade names omit them or spell them differently.
const UNIT_AFTER_NUMBER =
  /(?<=\d) ?(mg|mcg|[μu]g|g|ml|m|mikrogramm|milligramm|gramm|i\.? ?[eu])( ?\/ ?(ml|g|h))?(?!\p{L})/gu;
const WORD = /\p{L}+/gu;
const NUMBER = /\d+([.,]\d+)*/g;
// `20.000` has a thousands separator, whereas `3.125` is a decimal.
const GROUPED_INTEGER = /^[1-9]\d{0,2}(\.\d{3})*\.\d\d0$/;

const FORM_PLURAL = /(tablette|kapsel)n$/;
const FORM_COMPOUND =
  /^(.{3,}?)(tabletten?|kapseln?|tropfen|spray|salbe|creme|gel|lösung|saft|sirup|tee|z(?:ä|ae)pfchen|pflaster|spritzen?|lack|bad|ring|schaum|pulver|granulat|spülung|hexal)$/;

export type SearchWord = {
  /** Lower-case ASCII letters, with umlauts spelled out. */
  term: string;
  /** The lower-case word as it was written. */
  spelling: string;
};

const convertToLowerCase = (text: string): string => text.normalize('NFKC').toLowerCase();

const normaliseWord = (spelling: string): string => {
  const isAscii = /^[a-z]*$/.test(spelling);
  const term = isAscii ? spelling : transliterateUmlauts(spelling).replace(/[^a-z]/g, '');
  return term.replace(FORM_PLURAL, '$1').slice(0, MAX_TERM_LENGTH);
};

export const createSearchWord = (spelling: string): SearchWord => ({
  term: normaliseWord(spelling),
  spelling,
});

const normaliseNumber = (text: string): string =>
  GROUPED_INTEGER.test(text)
    ? text.replaceAll('.', '')
    : text.replaceAll(',', '.').replace(/\.0+$|(?<=\.\d+?)0+$/, '');

/** Splits product text or a query into normalised words and numbers. */
export const tokeniseText = (text: string): {words: SearchWord[]; numbers: string[]} => {
  const content = convertToLowerCase(text.replaceAll('™', ' '))
    .replace(PIECE_COUNT, ' ')
    .replace(PACK_SIZE, ' ')
    .replace(AGE_OR_TYPE_NUMBER, ' ')
    .replace(NUMERIC_MAKER_NAME, ' einsa ')
    .replace(UNIT_AFTER_NUMBER, ' ');
  return {
    words: (content.match(WORD) ?? []).map(createSearchWord).filter(({term}) => term !== ''),
    numbers: (content.match(NUMBER) ?? []).map(normaliseNumber),
  };
};

/** Removes the s that only links the parts of a compound such as `Erkältungstee`. */
const removeLinkingS = ({spelling}: SearchWord): SearchWord =>
  createSearchWord(spelling.replace(/(?<=ung|ion)s/, ''));

/** Splits `hustensaft` into `husten` and `saft`. Returns no parts for any other kind of word. */
export const splitFormCompound = ({spelling}: SearchWord): SearchWord[] =>
  FORM_COMPOUND.exec(spelling)?.slice(1).map(createSearchWord).map(removeLinkingS) ?? [];

/** Returns a hyphenated first word without its hyphens: `ben-u-ron` is also found as `benuron`. */
export const joinHyphenatedStart = (name: string): SearchWord[] =>
  tokeniseText(/^\p{L}+(-\p{L}{1,3}(?!\p{L}))+/u.exec(name)?.[0].replaceAll('-', '') ?? '').words;

/** Returns `query` in lower case, with each word that is a key of `spellingsByTerm` replaced. */
export const replaceWords = (query: string, spellingsByTerm: Map<string, string>): string =>
  convertToLowerCase(query)
    .replace(WORD, word => spellingsByTerm.get(normaliseWord(word)) ?? word)
    .replace(/\s+/g, ' ')
    .trim();
