import type {Product, ProductSummary} from '@apobell/contract/products';

import {parseDecimalInput} from '../../shared/numbers/decimalInput';
import {getLabelStrength} from '../products/labelStrength';
import type {StandardDoseUnit} from './medication';

export type ProductPrefill = {name: string; doseUnit: StandardDoseUnit; packAmount: number | null};

/** The first match applies, so an inhaled capsule is a capsule and an injected solution a unit. */
const UNITS_BY_FORM: [RegExp, StandardDoseUnit][] = [
  [/tabl|dragee/i, 'tablet'],
  [/kaps/i, 'capsule'],
  [/tropf/i, 'drop'],
  [/pflaster/i, 'patch'],
  [/zäpfchen|\bsupp/i, 'suppository'],
  [/injekt|infusion|spritze/i, 'unit'],
  [/dosierspray|aerosol|inhalierpulver|inhalation\b/i, 'puff'],
  [/spray/i, 'spray'],
  [/beutel|granulat/i, 'sachet'],
  [/lösung|saft|sirup|suspension|emulsion|tinktur/i, 'ml'],
  [/creme|salbe|gel\b|paste/i, 'g'],
];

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

const listNumbers = (text: string): string[] => text.replace(/,/g, '.').match(/\d+(\.\d+)?/g) ?? [];

/** Appends the strength unless the name has its numbers: two strengths must not share a name. */
export const getNameWithStrength = ({
  name,
  strength,
}: Pick<Product, 'name' | 'strength'>): string =>
  strength === null || listNumbers(strength).every(number => listNumbers(name).includes(number))
    ? name
    : `${name} ${strength}`;

export const getMedicationName = (product: ProductSummary): string =>
  getNameWithStrength({name: product.name, strength: getLabelStrength(product)});

const getFormUnit = (formText: string): StandardDoseUnit =>
  UNITS_BY_FORM.find(([pattern]) => pattern.test(formText))?.[1] ?? 'unit';

export const findPieceUnit = (formText: string): StandardDoseUnit | undefined =>
  PIECE_UNITS.find(unit => unit === getFormUnit(formText));

/** `packAmount` is null when the pack is not measured in the dose unit, such as drops in ml. */
export const getProductPrefill = (product: Product): ProductPrefill => {
  const doseUnit = getFormUnit(product.form ?? product.name);
  return {
    name: getMedicationName(product),
    doseUnit,
    packAmount: parsePackAmount(product.packSize ?? '', doseUnit),
  };
};
