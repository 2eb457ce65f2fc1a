import type {Product} from '@apobell/contract/products';
import {transliterateUmlauts} from '@apobell/contract/textFolding';

import {
  DOPING_ABBREVIATIONS,
  DOPING_LIST_EDITION,
  DOPING_SUBSTANCES,
  UNRELATED_NAMES,
} from './dopingList';

export type DopingAssessment = Pick<
  Product,
  'dopingWarning' | 'dopingSubstances' | 'dopingListEdition'
>;

// Both spellings are in use: Amphetamin and Amfetamin, Beclomethason and Beclometason.
const normaliseSpelling = (term: string): string =>
  term.replaceAll('ph', 'f').replaceAll('th', 't');

const extractTerms = (text: string): string[] =>
  transliterateUmlauts(text.toLowerCase()).match(/[a-z]+/g) ?? [];

const LISTED_SUBSTANCES = DOPING_SUBSTANCES.map(name => ({
  name,
  term: normaliseSpelling(extractTerms(name)[0]),
}));

// German appends the salt or ester (Morphinsulfat); a prefix makes another substance (Apomorphin).
const findListedSubstance = (term: string): string | undefined => {
  const spelling = normaliseSpelling(term);
  return (
    DOPING_ABBREVIATIONS.get(term) ??
    LISTED_SUBSTANCES.find(substance => spelling.startsWith(substance.term))?.name
  );
};

/** Without substance data, the name can prove a warning but not its absence. */
export const assessDoping = ({
  name,
  activeIngredients,
}: Pick<Product, 'name' | 'activeIngredients'>): DopingAssessment => {
  const hasSubstanceData = activeIngredients.length > 0;
  const substances = (hasSubstanceData ? activeIngredients : [name])
    .flatMap(text => extractTerms(text.replace(UNRELATED_NAMES, ' ')))
    .flatMap(term => findListedSubstance(term) ?? []);
  const isListed = substances.length > 0;
  return {
    dopingWarning: isListed || hasSubstanceData ? isListed : null,
    dopingSubstances: [...new Set(substances)],
    dopingListEdition: DOPING_LIST_EDITION,
  };
};
