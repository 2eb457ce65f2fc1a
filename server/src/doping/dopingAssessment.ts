import type {FormCategory} from '@apobell/contract/dosageForms';
import type {Product} from '@apobell/contract/products';
import {transliterateUmlauts} from '@apobell/contract/textFolding';

import {
  DOPING_ALIASES,
  DOPING_LIST_EDITION,
  DOPING_SUBSTANCES,
  DOSE_LIMITED_INHALANTS,
  GLUCOCORTICOIDS,
  UNRELATED_NAMES,
} from './dopingList';

export type DopingAssessment = Pick<
  Product,
  'dopingWarning' | 'dopingSubstances' | 'dopingListEdition' | 'dopingRouteRule'
>;

type AssessedProduct = Pick<Product, 'name' | 'activeIngredients' | 'formCategory'>;

// The routes of class S9. Other forms do not show their route: a solution may be for the skin.
const LOCAL_FORMS: FormCategory[] = ['topical', 'inhaler', 'nasal', 'eye', 'ear'];
const SYSTEMIC_FORMS: FormCategory[] = ['tablet', 'capsule', 'injection', 'rectal'];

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
    DOPING_ALIASES.get(term) ??
    LISTED_SUBSTANCES.find(substance => spelling.startsWith(substance.term))?.name
  );
};

const findRouteRule = (
  substances: string[],
  formCategory: FormCategory,
): Product['dopingRouteRule'] => {
  const otherSubstances = substances.filter(name => !GLUCOCORTICOIDS.includes(name));
  if (otherSubstances.length > 0) {
    const hasDoseLimit = otherSubstances.every(name => DOSE_LIMITED_INHALANTS.includes(name));
    return hasDoseLimit && formCategory === 'inhaler' ? 'inhaledDoseLimit' : null;
  }
  if (LOCAL_FORMS.includes(formCategory)) {
    return 'localUse';
  }
  return SYSTEMIC_FORMS.includes(formCategory) ? 'inCompetition' : null;
};

/** Without substance data, the name can prove a warning but not its absence or an exception. */
export const assessDoping = ({
  name,
  activeIngredients,
  formCategory,
}: AssessedProduct): DopingAssessment => {
  const hasSubstanceData = activeIngredients.length > 0;
  const substances = (hasSubstanceData ? activeIngredients : [name])
    .flatMap(text => extractTerms(text.replace(UNRELATED_NAMES, ' ')))
    .flatMap(term => findListedSubstance(term) ?? []);
  const isListed = substances.length > 0;
  return {
    dopingWarning: isListed || hasSubstanceData ? isListed : null,
    dopingSubstances: [...new Set(substances)],
    dopingListEdition: DOPING_LIST_EDITION,
    dopingRouteRule: isListed && hasSubstanceData ? findRouteRule(substances, formCategory) : null,
  };
};
