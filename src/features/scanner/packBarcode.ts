import {
  extractPznFromGtin,
  extractPznFromPpn,
  parseGtin,
  parsePzn,
} from '@apobell/contract/productCodes';

import type {LocalDate} from '../../shared/datetime/localDate';

/** Has `pzn`, `gtin` or both. The serial number identifies a single pack, so it is dropped. */
export type PackBarcode = {pzn?: string; gtin?: string; batch?: string; expiryDate?: LocalDate};

type FieldName = 'pzn' | 'gtin' | 'ppn' | 'batch' | 'expiry' | 'serial';
type Fields = Partial<Record<FieldName, string>>;

const MAX_BARCODE_LENGTH = 256;
const MAX_BATCH_LENGTH = 20;
const GROUP_SEPARATOR = '\x1D';
const RECORD_SEPARATOR = '\x1E';

const GS1_IDENTIFIERS: Fields = {gtin: '01', batch: '10', expiry: '17', serial: '21', pzn: '710'};
const PPN_IDENTIFIERS: Fields = {ppn: '9N', gtin: '8P', batch: '1T', expiry: 'D', serial: 'S'};

/** The GTIN and the dates have fixed lengths. Any other element ends at a group separator. */
const GS1_ELEMENT_PATTERN = /01\d{14}|1[1-7]\d{6}|[^\x1D]+/g;

const selectFields = (elements: string[], identifiers: Fields): Fields =>
  Object.fromEntries(
    Object.entries(identifiers).map(([name, identifier]) => [
      name,
      elements.find(element => element.startsWith(identifier))?.slice(identifier.length),
    ]),
  );

const classifyNumber = (digits: string): Fields => {
  if (digits.length <= 8) {
    return {pzn: digits};
  }
  return /^11\d{10}$/.test(digits) ? {ppn: digits} : {gtin: digits};
};

const readFields = (text: string): Fields => {
  // Some decoders prefix a symbology identifier such as "]d2".
  const content = text.trim().replace(/^\][A-Za-z]\d/, '');
  // Code 39 puts a dash before the PZN, and people type it as printed: "PZN - 0375 2864".
  const digits = content.replace(/^PZN:?|[\s*–-]/gi, '');
  if (/^\d{7,14}$/.test(digits)) {
    return classifyNumber(digits);
  }
  const elements = content.replaceAll(RECORD_SEPARATOR, GROUP_SEPARATOR).split(GROUP_SEPARATOR);
  if (elements.some(element => /^(9N|8P)/.test(element))) {
    return selectFields(elements, PPN_IDENTIFIERS);
  }
  // The human-readable form has identifiers in parentheses and no separators.
  const elementString = content.startsWith('(')
    ? content.replace(/ ?\((\d{2,4})\) ?/g, `${GROUP_SEPARATOR}$1`)
    : content;
  return selectFields(elementString.match(GS1_ELEMENT_PATTERN) ?? [], GS1_IDENTIFIERS);
};

/** `text` is `YYMMDD`, where day `00` is the last day of the month. */
const parseExpiryDate = (text = ''): LocalDate | undefined => {
  const match = /^(\d\d)(0[1-9]|1[0-2])(\d\d)$/.exec(text);
  if (!match) {
    return undefined;
  }
  const [, year, month, day] = match;
  const lastDay = new Date(Date.UTC(2000 + Number(year), Number(month), 0)).getUTCDate();
  return Number(day) > lastDay ? undefined : `20${year}-${month}-${day === '00' ? lastDay : day}`;
};

/** Returns undefined for an absent field, and null for an invalid one. */
const parseField = (
  text: string | undefined,
  parseText: (text: string) => string | null,
): string | null | undefined => (text === undefined ? undefined : parseText(text));

/** True when no other pack has the code `text`. */
export const hasSerialNumber = (text: string): boolean => Boolean(readFields(text).serial);

/**
 * Reads a PZN, an EAN, or a GS1 or PPN DataMatrix. Returns null when `text` has no product code,
 * a wrong check digit, or two different PZNs.
 */
export const parsePackBarcode = (text: string): PackBarcode | null => {
  if (text.length > MAX_BARCODE_LENGTH) {
    return null;
  }
  const fields = readFields(text);
  const gtin = parseField(fields.gtin, parseGtin);
  const statedPzns = [parseField(fields.pzn, parsePzn), parseField(fields.ppn, extractPznFromPpn)];
  if (gtin === null || statedPzns.includes(null)) {
    return null;
  }
  const [pzn, ...otherPzns] = [...statedPzns, gtin && extractPznFromGtin(gtin)].filter(Boolean);
  if ((!pzn && !gtin) || otherPzns.some(otherPzn => otherPzn !== pzn)) {
    return null;
  }
  const {batch} = fields;
  const expiryDate = parseExpiryDate(fields.expiry);
  return {
    ...(pzn && {pzn}),
    ...(gtin && {gtin}),
    ...(batch && batch.length <= MAX_BATCH_LENGTH && {batch}),
    ...(expiryDate && {expiryDate}),
  };
};
