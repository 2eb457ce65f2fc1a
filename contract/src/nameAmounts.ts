const NUMBER = /[1-9]\d{0,2}(\.\d\d0)+(?!\d)|\d+([.,]\d+)?/g;
/** The maker 1 A Pharma, a vitamin such as B12, a pack size and a duration. */
const UNRELATED_NUMBER =
  /\b1 ?a\b|\b[a-z]\d+\b|(?<![/\d.,])[\d.,]+ ?(ml|stk?|x|tage?|hub|hübe|ed)\b/gi;

/** Reads `10.000` as ten thousand, and both `2,5` and `2.5` as decimals. */
export const parseAmount = (text: string): number =>
  Number(/^[1-9]\d{0,2}(\.\d\d0)+$/.test(text) ? text.replaceAll('.', '') : text.replace(',', '.'));

/** Returns the numbers in a product's name or strength that can be part of a strength. */
export const listAmounts = (text: string): number[] =>
  (text.replace(UNRELATED_NUMBER, ' ').match(NUMBER) ?? []).map(parseAmount);

export const isStrengthInName = (name: string, strength: string): boolean => {
  const nameAmounts = listAmounts(name);
  const amounts = listAmounts(strength);
  // `1000 mg` in the name also states `1 g`.
  const isStated = (amount: number): boolean =>
    nameAmounts.some(nameAmount =>
      [1, 1000, 0.001].includes(Number((nameAmount / amount).toPrecision(6))),
    );
  return amounts.length > 0 ? amounts.every(isStated) : name.includes(strength);
};
