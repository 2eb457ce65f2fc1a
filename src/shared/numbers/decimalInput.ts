const FRACTION = /^(?:(\d+)\s+)?(\d+)\s*[/⁄]\s*([1-9]\d*)$/;
const PLAIN_DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** `1.000` is one in English and one thousand in German; `1,000` is the reverse. */
const AMBIGUOUS_SEPARATOR = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_DECIMAL = /^([1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

const parseFraction = (text: string): number | null => {
  // NFKC expands `½` to `1⁄2`; the space keeps `1½` from becoming `11⁄2`.
  const match = FRACTION.exec(
    text
      .replace(/[¼-¾⅐-⅞]/, ' $&')
      .normalize('NFKC')
      .trim(),
  );
  if (!match) {
    return null;
  }
  const [whole, numerator, denominator] = match.slice(1).map(digits => Number(digits ?? 0));
  // An improper fraction such as `11/2` is more likely a mistyped `1 1/2`.
  return numerator < denominator ? whole + numerator / denominator : null;
};

/** Reads a non-negative number as people type it. Returns null for invalid or ambiguous text. */
export const parseDecimalInput = (text: string): number | null => {
  const trimmedText = text.trim();
  if (AMBIGUOUS_SEPARATOR.test(trimmedText)) {
    return null;
  }
  if (PLAIN_DECIMAL.test(trimmedText)) {
    return Number(trimmedText.replace(',', '.'));
  }
  const grouped = GROUPED_DECIMAL.exec(trimmedText);
  if (grouped) {
    return Number(`${grouped[1].replace(/\D/g, '')}.${grouped[3] ?? 0}`);
  }
  return parseFraction(trimmedText);
};
