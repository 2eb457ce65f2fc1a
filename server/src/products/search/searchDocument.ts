import type {ProductSummary} from '@apobell/contract/products';

import {memoiseByText} from '../../imports/memoise';
import {findListedSubstance} from '../../substances/substanceGroups';
import {parseStrengths} from '../labels/strengths';
import {findCompositionWords, FORM_WORDS, STOP_TERMS} from './everydayWords';
import {joinHyphenatedStart, type SearchWord, splitFormCompound, tokeniseText} from './searchTerms';

/** Where a `name` word stands, the most relevant position first. */
export const NAME_TIERS = {
  wholeName: 0,
  nameStart: 1,
  ingredientStart: 2,
  baseSubstanceStart: 3,
  elsewhere: 4,
};

/** Above the rank of every listed substance. */
const FIRST_COMPOSITION_RANK = 1_000_000;

/** Everyday words that all products with the same `key` share. */
export type SynonymSet = {key: string; field: 'group' | 'form'; rank: number; words: SearchWord[]};

export type SearchDocument = {
  /** Indexed by `NAME_TIERS`. */
  nameWordsByTier: SearchWord[][];
  detailWords: SearchWord[];
  synonymSets: SynonymSet[];
};

export type SearchableProduct = {
  summary: ProductSummary;
  manufacturer: string | null;
  registerStrength: string | null;
  hasTradeName: boolean;
};

const convertToWords = (numbers: string[]): SearchWord[] =>
  numbers.map(term => ({term, spelling: term}));

const listWords = (text: string): SearchWord[] => {
  const {words, numbers} = tokeniseText(text);
  return [...words, ...words.flatMap(splitFormCompound), ...convertToWords(numbers)];
};

/** Adds the forms that start compounds: `schilddrüsen` to `schilddrüse`, `schmerz` to `schmerzen`. */
const listEverydayWords = (text: string): SearchWord[] => {
  const {words, numbers} = tokeniseText(
    text.replace(/(\p{L}{4,})en(?!\p{L})/gu, '$& $1').replace(/\p{L}{3,}e(?!\p{L})/gu, '$& $&n'),
  );
  return [...words.filter(({term}) => !STOP_TERMS.has(term)), ...convertToWords(numbers)];
};

/** Returns the numbers of a strength, then those in the next larger unit: `1000 mg` is also `1 g`. */
const listAmountTerms = (strength: string): string[] => [
  ...tokeniseText(strength).numbers,
  ...(parseStrengths(strength) ?? [])
    .filter(({value, unit}) => unit === 'µg' || (unit === 'mg' && value >= 1000))
    .map(({value}) => String(value / 1000)),
];

const listGroupSynonyms = (ingredientName: string): SynonymSet[] => {
  const substance = findListedSubstance(ingredientName);
  if (!substance) {
    return [];
  }
  const {pattern, group, rank} = substance;
  const groupNames = [group.de, group.en].map(description => description.split(',')[0]);
  const words = listEverydayWords([...groupNames, group.searchWords].join('; '));
  return [{key: pattern, field: 'group', rank, words}];
};

/** The returned function analyses each substance, form and strength once, as products repeat them. */
export const createDocumentBuilder = (): ((product: SearchableProduct) => SearchDocument) => {
  const getWords = memoiseByText(listWords);
  const getEverydayWords = memoiseByText(listEverydayWords);
  const getGroupSynonyms = memoiseByText(listGroupSynonyms);
  const getAmounts = memoiseByText(listAmountTerms);

  return ({summary, manufacturer, registerStrength, hasTradeName}) => {
    const {words: nameWords, numbers: nameNumbers} = tokeniseText(summary.name);
    const ingredients = summary.activeIngredients.map(getWords);
    const baseSubstances = summary.baseSubstances.map(getWords);
    const amounts = getAmounts(summary.strength ?? registerStrength ?? '');
    // A liquid of unknown route may be a disinfectant, and `Saft` must not find it.
    const isRouteUnknown = summary.formCategory === 'liquid' && summary.doseUnit !== 'ml';
    const formCategory = isRouteUnknown ? 'other' : summary.formCategory;
    return {
      nameWordsByTier: [
        hasTradeName && nameWords.length === 1 && nameNumbers.length === 0 ? nameWords : [],
        [...nameWords.slice(0, 1), ...joinHyphenatedStart(summary.name)],
        ingredients.flatMap(words => words.slice(0, 1)),
        baseSubstances.flatMap(words => words.slice(0, 1)),
        nameWords.concat(
          ...nameWords.map(splitFormCompound),
          ...ingredients,
          convertToWords([...nameNumbers, ...amounts]),
        ),
      ],
      detailWords: [...getWords(summary.form ?? ''), ...getWords(manufacturer ?? '')],
      synonymSets: [
        ...summary.activeIngredients.flatMap(getGroupSynonyms),
        ...findCompositionWords(summary, amounts).map((rule): SynonymSet => ({
          key: `composition ${rule.ruleIndex}`,
          field: 'group',
          rank: FIRST_COMPOSITION_RANK + rule.ruleIndex,
          words: getEverydayWords(rule.words),
        })),
        {
          key: `form ${formCategory}`,
          field: 'form',
          rank: 0,
          words: getEverydayWords(FORM_WORDS[formCategory]),
        },
      ],
    };
  };
};
