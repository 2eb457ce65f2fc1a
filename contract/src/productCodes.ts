import {z} from 'zod';

import {createParameterError} from './fields';

const NTIN_PREFIX = '04150';

const sumCharacters = (
  text: string,
  getValue: (character: string, index: number) => number,
): number => [...text].reduce((sum, character, index) => sum + getValue(character, index), 0);

/** Returns 10 for the 7-digit bodies that are never assigned. */
export const computePznCheckDigit = (body: string): number =>
  sumCharacters(body, (digit, index) => Number(digit) * (index + 1)) % 11;

export const computeGtinCheckDigit = (body: string): number => {
  const sum = sumCharacters(
    body,
    (digit, index) => Number(digit) * ((body.length - index) % 2 ? 3 : 1),
  );
  return (10 - (sum % 10)) % 10;
};

/** Returns the 8-digit PZN, or null when the length or check digit of `text` is wrong. */
export const parsePzn = (text: string): string | null => {
  if (!/^\d{7,8}$/.test(text)) {
    return null;
  }
  const pzn = text.padStart(8, '0');
  return computePznCheckDigit(pzn.slice(0, 7)) === Number(pzn[7]) ? pzn : null;
};

/** Returns a UPC-A, EAN-13 or GTIN-14 as GTIN-14, or null when its length or check digit is wrong. */
export const parseGtin = (text: string): string | null => {
  if (!/^\d{12,14}$/.test(text)) {
    return null;
  }
  const gtin = text.padStart(14, '0');
  return computeGtinCheckDigit(gtin.slice(0, 13)) === Number(gtin[13]) ? gtin : null;
};

/** Returns the PZN inside a German GTIN-14 (an NTIN), or null for any other GTIN. */
export const extractPznFromGtin = (gtin: string): string | null =>
  gtin.startsWith(NTIN_PREFIX) ? parsePzn(gtin.slice(NTIN_PREFIX.length, 13)) : null;

/** Returns the PZN inside a Pharmacy Product Number, or null when a check digit is wrong. */
export const extractPznFromPpn = (ppn: string): string | null => {
  if (!/^11\d{10}$/.test(ppn)) {
    return null;
  }
  const sum = sumCharacters(ppn.slice(0, 10), (digit, index) => digit.charCodeAt(0) * (index + 2));
  return sum % 97 === Number(ppn.slice(10)) ? parsePzn(ppn.slice(2, 10)) : null;
};

/** Returns the lookup key of a product code: its PZN where it has one, otherwise its GTIN-14. */
export const normaliseProductCode = (text: string): string | null => {
  const gtin = parseGtin(text);
  return parsePzn(text) ?? extractPznFromPpn(text) ?? (gtin && (extractPznFromGtin(gtin) ?? gtin));
};

export const barcodeParameterSchema = z.object({
  code: z.string().regex(/^\d{7,14}$/, createParameterError('code', '7 to 14 digits')),
});

/** Returns the key that all forms of one code share. An EAN-8 is its own key. */
export const getBarcodeKey = (code: string): string => normaliseProductCode(code) ?? code;
