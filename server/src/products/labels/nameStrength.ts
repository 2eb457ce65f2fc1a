import type {FormCategory} from '@apobell/contract/dosageForms';
import {listAmounts} from '@apobell/contract/nameAmounts';

import type {ProductFacts} from './productFacts';
import {convertMass, getComparableValue, type Strength} from './strengths';

/** A salt rarely weighs more than this multiple of its free base. */
const MAX_SALT_RATIO = 1.55;

/** Forms that come in doses, so that a pack can state an amount without a reference quantity. */
const DOSED_CATEGORIES: FormCategory[] = ['injection', 'inhaler', 'powder', 'mouth', 'other'];

const isSameDose = (first: Strength, second: Strength): boolean => {
  const {value, unit} = convertMass(second, first.unit);
  return unit === first.unit && Math.max(value / first.value, first.value / value) < MAX_SALT_RATIO;
};

/**
 * Returns the name's amounts in the order of the substances, which the name need not follow.
 * Returns null unless each is a register amount, as a salt or as the free base.
 */
export const alignWithRegister = (stated: Strength[], register: Strength[]): Strength[] | null => {
  if (stated.length !== register.length) {
    return null;
  }
  const [sortedStated, sortedRegister] = [stated, register].map(strengths =>
    [...strengths].sort((first, second) => getComparableValue(first) - getComparableValue(second)),
  );
  const aligned = register.map(strength => sortedStated[sortedRegister.indexOf(strength)]);
  return aligned.every((strength, index) => isSameDose(strength, register[index])) ? aligned : null;
};

/** Reads `Diclo 50` or `L-Thyroxin 75` in the unit that makes it the register's dose. */
const readBareNumbers = (name: string, register: Strength[]): Strength[] | null => {
  const amounts = listAmounts(name);
  const readings = [register[0].unit, 'mg', 'µg'].map(unit =>
    alignWithRegister(
      amounts.map(value => ({value, unit, reference: null})),
      register,
    ),
  );
  return readings.find(Boolean) ?? null;
};

/** Excludes the size of a tube, the load of a patch and a concentration that was cut off. */
const canBeStrength = ([{unit, reference}]: Strength[], product: ProductFacts): boolean => {
  if (product.isPiece) {
    return reference === null;
  }
  const isDosed = DOSED_CATEGORIES.includes(product.formCategory) && !product.isInsulin;
  return reference !== null || unit === '%' || (isDosed && unit !== 'g');
};

/** Returns the strength of each substance as the trade name states it, or null. */
export const readNameStrengths = (product: ProductFacts): Strength[] | null => {
  const {tradeName, registerStrengths, activeIngredients, isPiece} = product;
  if (!tradeName) {
    return null;
  }
  const [stated, ...otherStatements] = product.nameExpressions.filter(strengths =>
    canBeStrength(strengths, product),
  );
  if (!stated) {
    return isPiece && registerStrengths ? readBareNumbers(tradeName, registerStrengths) : null;
  }
  // Without substance data, a second figure may be that of a second substance.
  const substanceCount = activeIngredients.length || 1 + otherStatements.length;
  if (stated.length === 1 && substanceCount === 1) {
    return stated;
  }
  return registerStrengths && alignWithRegister(stated, registerStrengths);
};
