const NUMBER = /(?<![\p{L}\d.,])\d*([.,]\d+)+/gu;
const GROUPED_INTEGER = /^[1-9]\d{0,2}(\.\d{3})+$/;
const METRIC_UNIT = /^ ?([mµμ]?g|ml|mmol|%)(?!\p{L})/iu;
const ZERO_AMOUNT = /^0(?![\d.,])/;

/** The reference data has both `10.000 I.E.` (ten thousand) and `3.125 mg` (a decimal). */
const hasThousandsSeparator = (numberText: string, followingText: string): boolean =>
  GROUPED_INTEGER.test(numberText) && numberText.endsWith('0') && !METRIC_UNIT.test(followingText);

const formatNumber = (numberText: string, followingText: string): string => {
  const [integerDigits, fractionDigits, ...otherGroups] = numberText.split(/[.,]/);
  if (otherGroups.length > 0 || hasThousandsSeparator(numberText, followingText)) {
    return numberText;
  }
  return `${integerDigits || '0'},${fractionDigits}`.replace(/,?0*$/, '');
};

/** Writes a strength in German notation: `.025 mg` becomes `0,025 mg`. Zero means unknown. */
export const formatStrength = (text: string): string | null => {
  const strength = text.replace(/\s+/g, ' ').trim();
  const formatted = strength.replace(NUMBER, (numberText, _group, index: number) =>
    formatNumber(numberText, strength.slice(index + numberText.length)),
  );
  return formatted === '' || ZERO_AMOUNT.test(formatted) ? null : formatted;
};

/** True for `1.000 mg`, which a person may have typed for either 1 mg or 1000 mg. */
export const isAmbiguousStrength = (text: string): boolean =>
  [...text.matchAll(NUMBER)].some(
    ({0: numberText, index}) =>
      /^[1-9]\d{0,2}\.\d\d0$/.test(numberText) &&
      METRIC_UNIT.test(text.slice(index + numberText.length)),
  );
