import {classifyDosageForm, type FormCategory} from '@apobell/contract/dosageForms';
import {isStrengthInName, listAmounts} from '@apobell/contract/nameAmounts';
import type {ProductSummary} from '@apobell/contract/products';

import {parseDecimalInput} from '../../shared/numbers/decimalInput';
import type {StandardDoseUnit} from './medication';

type ProductPrefill = {
  /** Includes `strength`. */
  name: string;
  doseUnit: StandardDoseUnit;
  /** Null when the pack is not measured in the dose unit, such as drops in ml. */
  packAmount: number | null;
  substances: string[];
  strength: string | null;
  compositionKey: string | null;
  formCategory: FormCategory;
  /** Neither the catalogue nor the name gives a strength, so the user must read it off the pack. */
  isStrengthMissing: boolean;
};

/** Units of which a pack's piece count is the number of doses. One inhaler holds many puffs. */
export const PIECE_UNITS: StandardDoseUnit[] = [
  'tablet',
  'capsule',
  'patch',
  'suppository',
  'sachet',
];

const PACK_SIZE = /^(?:(\d+)\s*[x×]\s*)?([\d.,]+)\s*(stück|stk|st|ml|g)\b/i;

const parsePackAmount = (packSize: string, doseUnit: StandardDoseUnit): number | null => {
  const match = PACK_SIZE.exec(packSize.trim().toLowerCase());
  if (!match) {
    return null;
  }
  const [, multiplier = '1', amountText, packUnit] = match;
  const amount = parseDecimalInput(amountText);
  const isInDoseUnit = packUnit.startsWith('st')
    ? PIECE_UNITS.includes(doseUnit)
    : packUnit === doseUnit;
  return amount !== null && isInDoseUnit ? Number(multiplier) * amount : null;
};

/** Appends the strength unless the name has its numbers: two strengths must not share a name. */
export const getNameWithStrength = ({
  name,
  strength,
}: Pick<ProductSummary, 'name' | 'strength'>): string =>
  !strength || isStrengthInName(name, strength) ? name : `${name} ${strength}`;

export const getMedicationName = (product: ProductSummary): string => getNameWithStrength(product);

export const findPieceUnit = (formText: string): StandardDoseUnit | undefined =>
  PIECE_UNITS.find(unit => unit === classifyDosageForm(formText).doseUnit);

/** A number that belongs to a substance, as in `Macrogol 3350`, is no strength. */
const hasAmountInName = ({name, activeIngredients}: ProductSummary): boolean =>
  listAmounts(activeIngredients.reduce((text, substance) => text.replace(substance, ''), name))
    .length > 0;

export const getProductPrefill = (product: ProductSummary): ProductPrefill => {
  const {strength, doseUnit, compositionKey, formCategory} = product;
  return {
    name: getNameWithStrength(product),
    doseUnit,
    packAmount: parsePackAmount(product.packSize ?? '', doseUnit),
    substances: product.baseSubstances,
    strength,
    compositionKey,
    formCategory,
    isStrengthMissing: strength === null && !hasAmountInName(product),
  };
};
