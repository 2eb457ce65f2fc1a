import type {ProductSummary} from '@apobell/contract/products';

import {type CatalogueEvidence, isRoundAmount} from './catalogueEvidence';
import {getCompositionKey} from './compositionKey';
import {readNameStrengths} from './nameStrength';
import type {ProductFacts} from './productFacts';
import {
  formatStrengths,
  getComparableValue,
  normaliseUnits,
  reduceReference,
  type Strength,
} from './strengths';

const MAX_NAMED_SUBSTANCE_COUNT = 3;
/** A higher figure is an error in the register. */
const MAX_INSULIN_UNITS_PER_ML = 700;

export type ProductLabel = Omit<ProductSummary, 'form' | 'packSize' | 'activeIngredients'>;

/** A shortened list keeps the heaviest substances: macrogol, and not the salts beside it. */
const getSubstanceName = ({id, labelSubstances, registerStrengths}: ProductFacts): string => {
  const substances = [...new Set(labelSubstances)];
  if (substances.length <= MAX_NAMED_SUBSTANCE_COUNT) {
    return substances.join(' + ') || `PZN ${id}`;
  }
  const getAmount = (substance: string): number => {
    const strength = registerStrengths?.[labelSubstances.indexOf(substance)];
    return strength ? getComparableValue(strength) : 0;
  };
  substances.sort((first, second) => getAmount(second) - getAmount(first));
  return [...substances.slice(0, MAX_NAMED_SUBSTANCE_COUNT), '…'].join(' + ');
};

/** A bare amount can be that of a ml, a spoon or the bottle, so only a rate or concentration counts. */
const readRegisterConcentrations = (product: ProductFacts): Strength[] | null => {
  const {registerStrengths, activeIngredients, formCategory, isInsulin} = product;
  const isPrinted = (strength: Strength): boolean => {
    if (!strength.reference) {
      return false;
    }
    if (isInsulin) {
      return reduceReference(strength).value <= MAX_INSULIN_UNITS_PER_ML;
    }
    // Syringes of one concentration are told apart by their dose.
    const hidesDose = formCategory === 'injection' && strength.reference.value === 1;
    return strength.reference.unit === 'h' || (isRoundAmount(strength) && !hidesDose);
  };
  return registerStrengths?.length === activeIngredients.length &&
    registerStrengths.every(isPrinted)
    ? registerStrengths
    : null;
};

const inferStrengths = (product: ProductFacts, evidence: CatalogueEvidence): Strength[] | null => {
  if (product.publisherStrength) {
    return product.publisherStrengths;
  }
  if (evidence.hasOutlier(product)) {
    return null;
  }
  return product.isPiece
    ? evidence.inferPieceStrengths(product)
    : readRegisterConcentrations(product);
};

/**
 * A figure beside a name that states another one would be read as a second strength, and several
 * would be read in the order in which the name lists the substances.
 */
const canFollowName = ({tradeName, nameExpressions, activeIngredients}: ProductFacts): boolean =>
  tradeName
    ? activeIngredients.length === 1 && nameExpressions.length === 0
    : activeIngredients.length <= MAX_NAMED_SUBSTANCE_COUNT;

export const createProductLabel = (
  product: ProductFacts,
  evidence: CatalogueEvidence,
): ProductLabel => {
  const {id, tradeName, publisherStrength, formCategory, doseUnit} = product;
  // A publisher's strength can add the reference quantity that the name leaves out.
  const stated = publisherStrength && !product.isPiece ? null : readNameStrengths(product);
  const knownStrengths = stated ?? inferStrengths(product, evidence);
  const strengths = knownStrengths && evidence.convertToUsualUnits(product, knownStrengths);
  const strengthText = strengths
    ? formatStrengths(strengths)
    : publisherStrength && normaliseUnits(publisherStrength);
  return {
    id,
    name: tradeName ?? getSubstanceName(product),
    strength: stated || publisherStrength || canFollowName(product) ? strengthText : null,
    formCategory,
    doseUnit,
    baseSubstances: [...new Set(product.baseSubstances)],
    compositionKey: strengths ? getCompositionKey(product, strengths) : null,
  };
};
