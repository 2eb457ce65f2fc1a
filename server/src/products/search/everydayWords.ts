import {FORM_CATEGORIES} from '@apobell/contract/dosageForms';
import type {ProductSummary} from '@apobell/contract/products';
import {z} from 'zod';

import {readDataTable, wordListSchema} from '../../substances/dataTable';
import {LISTED_SUBSTANCES} from '../../substances/substanceGroups';

const ruleRowSchema = z.object({
  /** Each of them finds the products. */
  words: z.string(),
  /** They narrow a search, and find the products only when no word has to be ignored. */
  qualifiers: z.string(),
  substances: wordListSchema.pipe(z.array(z.enum(LISTED_SUBSTANCES.map(({name}) => name)))),
  forms: wordListSchema.pipe(z.array(z.enum(FORM_CATEGORIES))),
  /** `single` excludes combinations. Amounts do so too, and must include the product's. */
  condition: wordListSchema.pipe(z.array(z.string().regex(/^(single|[\d.]+)$/))),
});

/** Gives words to the products of a substance or of some forms. With neither, it matches nothing. */
export type WordRule = Omit<z.infer<typeof ruleRowSchema>, 'substances'> & {substance?: string};

const tableRules = readDataTable('everydayWords.csv', ruleRowSchema).flatMap(
  ({substances, ...rule}) =>
    substances.length > 0 ? substances.map(substance => ({...rule, substance})) : [rule],
);

const groupRules = LISTED_SUBSTANCES.toSorted((first, second) => first.rank - second.rank).map(
  ({name, group: {de, en, searchWords}}) => ({
    words: [de.split(',')[0], en.split(',')[0], searchWords].join('; '),
    qualifiers: '',
    substance: name,
    forms: [],
    condition: [],
  }),
);

/** The products of an earlier rule rank first. */
export const WORD_RULES: WordRule[] = [...tableRules, ...groupRules];

/** Checks all of `rule` but its substance. `amount` is the first number of the product's strength. */
export const meetsRule = (
  {formCategory, doseUnit, baseSubstances}: ProductSummary,
  amount: string | undefined,
  {substance, forms, condition}: WordRule,
): boolean => {
  // A liquid of unknown route may be a disinfectant, and `Saft` must not find it.
  const form = formCategory === 'liquid' && doseUnit !== 'ml' ? 'other' : formCategory;
  return (
    (forms.length > 0 ? forms.includes(form) : substance !== undefined) &&
    (condition.length === 0 ||
      (baseSubstances.length === 1 && condition.some(item => item === 'single' || item === amount)))
  );
};
