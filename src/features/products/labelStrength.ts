import type {ProductSummary} from '@apobell/contract/products';

const AMOUNT = /\d+([.,]\d+)?/g;
const AMOUNT_WITH_DOSE_UNIT = /\d ?(mg|[uµ]g|mcg|mikrog|%)/i;
/** The maker 1A Pharma, a vitamin such as B12, and a pack size. */
const UNRELATED_NUMBER = /\b1 ?a\b|\b[a-z]\d+\b|[\d.,]+ ?(ml|stk?)\b/gi;
/** A salt rarely weighs more than this multiple of its free base. */
const MAX_SALT_RATIO = 1.5;

const listAmounts = (text: string): number[] =>
  (text.match(AMOUNT) ?? []).map(amount => Number(amount.replace(',', '.')));

const isWithinSaltRatio = (first: number, second: number): boolean =>
  Math.max(first / second, second / first) < MAX_SALT_RATIO;

/**
 * Returns the strength to show beside the name, or null when the name states another one. The
 * catalogue may give the free base or the whole bottle: 780 mg for "Metformin 1000 mg".
 */
export const getLabelStrength = ({
  name,
  strength,
  activeIngredients,
}: ProductSummary): string | null => {
  // A substance name can contain numbers, as in "Ethanol 96%".
  const tradeName = activeIngredients.reduce(
    (text, substance) => text.replace(substance, ' '),
    name,
  );
  const nameAmounts = listAmounts(tradeName.replace(UNRELATED_NUMBER, ' '));
  const amounts = (strength ?? '').split(' + ').map(component => listAmounts(component)[0]);
  if (
    nameAmounts.length < amounts.length ||
    amounts.every(amount => nameAmounts.includes(amount))
  ) {
    return strength;
  }
  const isStatedByName =
    AMOUNT_WITH_DOSE_UNIT.test(tradeName) ||
    amounts.every(amount => nameAmounts.some(nameAmount => isWithinSaltRatio(amount, nameAmount)));
  return isStatedByName ? null : strength;
};
