const localiseSeparator = (text: string, language: string): string =>
  language === 'de' ? text.replace('.', ',') : text;

/** Rounds to at most `maxFractionDigits` and omits trailing zeros. Digits are not grouped. */
export const formatDecimal = (value: number, language: string, maxFractionDigits = 3): string =>
  localiseSeparator(String(Number(value.toFixed(maxFractionDigits))), language);

export const formatFixedDecimal = (
  value: number,
  language: string,
  fractionDigits: number,
): string => localiseSeparator(value.toFixed(fractionDigits), language);
