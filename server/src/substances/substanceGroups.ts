import {transliterateUmlauts} from '@apobell/contract/textFolding';
import {z} from 'zod';

import {readDataTable, wordListSchema} from './dataTable';

const listSchema = z.string().min(1).pipe(wordListSchema);

const substanceGroupSchema = z.object({
  /** The ATC classes of the substances. They serve only to check the table. */
  atc: listSchema,
  /** The group's name, then optionally a comma and what its substances do. */
  de: z.string().min(1),
  en: z.string().min(1),
  /** Name patterns, the most widely used substance first. */
  substances: listSchema,
  /** Everyday words that find the group. They are never shown. */
  searchWords: z.string(),
});

type SubstanceGroup = z.infer<typeof substanceGroupSchema>;

type ListedSubstance = {
  pattern: string;
  /** `pattern` without its markers. */
  name: string;
  group: SubstanceGroup;
  /** The 0-based position in the group. */
  rank: number;
};

const normaliseName = (name: string): string =>
  transliterateUmlauts(name.toLowerCase()).replace(/[^a-z\d]+/g, ' ');

/**
 * German appends the salt (Morphinsulfat), whereas a prefix makes another substance (Apomorphin).
 * A pattern therefore matches the start of a name. `*word` matches anywhere, and `word=` only a
 * whole first word.
 */
const compilePattern = (pattern: string): RegExp => {
  const start = pattern.startsWith('*') ? '' : '^';
  const end = pattern.endsWith('=') ? '\\b' : '';
  return new RegExp(start + normaliseName(pattern).trim() + end);
};

/** The table is model-labelled. It describes substances, and never what a product is for. */
export const LISTED_SUBSTANCES: ListedSubstance[] = readDataTable(
  'substanceGroups.csv',
  substanceGroupSchema,
).flatMap(group =>
  group.substances.map((pattern, rank) => ({
    pattern,
    name: pattern.replace(/[*=]/g, ''),
    group,
    rank,
  })),
);

// The longest pattern wins, so that Povidon-Iod is not taken for Povidon.
const MATCHERS = LISTED_SUBSTANCES.map(substance => ({
  substance,
  expression: compilePattern(substance.pattern),
})).sort((first, second) => second.substance.pattern.length - first.substance.pattern.length);

export const findListedSubstance = (ingredientName: string): ListedSubstance | undefined => {
  const name = normaliseName(ingredientName);
  return MATCHERS.find(({expression}) => expression.test(name))?.substance;
};

/** Returns one entry for each ingredient that has a group. */
export const findSubstanceGroups = (
  activeIngredients: string[],
): {substance: string; de: string; en: string}[] =>
  activeIngredients.flatMap(substance => {
    const group = findListedSubstance(substance)?.group;
    return group ? [{substance, de: group.de, en: group.en}] : [];
  });
