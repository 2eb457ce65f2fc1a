import type {ProductSummary} from '@apobell/contract/products';

import {memoiseByText} from '../../memoise';
import {findListedSubstance} from '../../substances/substanceGroups';
import {parseStrengths} from '../labels/strengths';
import {meetsRule, WORD_RULES, type WordRule} from './everydayWords';
import {
  createSearchWord,
  joinHyphenatedStart,
  type SearchWord,
  splitFormCompound,
  tokeniseText,
} from './searchTerms';

export type SearchDocument = {
  /** The words that identify the medicine, in tiers of descending relevance. */
  nameWordsByTier: SearchWord[][];
  detailWords: SearchWord[];
  wordRules: WordRule[];
};

export type SearchDetails = {
  manufacturer: string | null;
  registerStrength: string | null;
  hasTradeName: boolean;
};

const FORM_RULES = WORD_RULES.filter(({substance}) => substance === undefined);

const listWords = ({words, numbers}: ReturnType<typeof tokeniseText>): SearchWord[] => [
  ...words,
  ...words.flatMap(splitFormCompound),
  // `Vitamin D` must find `D3`.
  ...words.filter(({term}) => /^[a-z]\d/.test(term)).map(({term}) => createSearchWord(term[0])),
  ...numbers,
];

/** Skips a single letter, as in `L-Thyroxin`. */
const selectFirstWord = (words: SearchWord[]): SearchWord[] =>
  words.filter(({term}) => term.length > 1).slice(0, 1);

/** Returns the numbers of a strength, then those in the next larger unit: `1000 mg` is also `1 g`. */
const listAmounts = (strength: string): SearchWord[] => [
  ...tokeniseText(strength).numbers,
  ...(parseStrengths(strength) ?? [])
    .filter(({value, unit}) => unit === 'µg' || (unit === 'mg' && value >= 1000))
    .flatMap(({value}) => tokeniseText(String(value / 1000)).numbers),
];

const listSubstanceRules = (ingredientName: string): WordRule[] => {
  const name = findListedSubstance(ingredientName)?.name;
  return name ? WORD_RULES.filter(({substance}) => substance === name) : [];
};

/** The returned function analyses each substance, form and strength once, as products repeat them. */
export const createDocumentBuilder = (): ((
  summary: ProductSummary,
  details: SearchDetails,
) => SearchDocument) => {
  const getWords = memoiseByText(text => listWords(tokeniseText(text)));
  const getSubstanceRules = memoiseByText(listSubstanceRules);
  const getAmounts = memoiseByText(listAmounts);

  return (summary, {manufacturer, registerStrength, hasTradeName}) => {
    const {activeIngredients, baseSubstances} = summary;
    const name = tokeniseText(summary.name);
    const amounts = getAmounts(summary.strength ?? registerStrength ?? '');
    return {
      nameWordsByTier: [
        hasTradeName && name.words.length === 1 && name.numbers.length === 0 ? name.words : [],
        [...selectFirstWord(name.words), ...joinHyphenatedStart(summary.name)],
        activeIngredients.flatMap(text => selectFirstWord(getWords(text))),
        baseSubstances.flatMap(text => selectFirstWord(getWords(text))),
      ],
      detailWords: [
        ...listWords(name),
        ...[...activeIngredients, summary.form ?? '', manufacturer ?? ''].flatMap(getWords),
        ...amounts,
      ],
      wordRules: FORM_RULES.concat(...activeIngredients.map(getSubstanceRules)).filter(rule =>
        meetsRule(summary, amounts.at(0)?.term, rule),
      ),
    };
  };
};
