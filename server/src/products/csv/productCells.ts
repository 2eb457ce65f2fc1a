import {parseGtin} from '@apobell/contract/productCodes';

import {parsePznCell} from '../pznCell';
import {formatStrength, isAmbiguousStrength} from '../strengthFormat';

const MAX_LABEL_LENGTH = 500;
const MAX_LIST_LENGTH = 100;

/** A cell is invalid. The importer skips the row and reports the message. */
export class InvalidCellError extends Error {
  constructor(column: string, rule: string, value: string) {
    super(`${column} must be ${rule}, received ${value || 'nothing'}`);
  }
}

const isGtin = (text: string): boolean =>
  [8, 12, 13, 14].includes(text.length) && parseGtin(text.padStart(14, '0')) !== null;

export const parseIdCell = (text: string): string => {
  const isOtherId = /^\d{1,8}$/.test(text) ? isGtin(text) : /^[\w-]{1,40}$/.test(text);
  const id = parsePznCell(text) ?? (isOtherId ? text : null);
  if (!id) {
    throw new InvalidCellError(
      'id',
      'a PZN with a correct check digit, or another id of up to 40 letters, digits and hyphens',
      text,
    );
  }
  return id;
};

export const parseLabelCell = (column: string, text: string): string | null => {
  if (text.length > MAX_LABEL_LENGTH) {
    throw new InvalidCellError(column, `at most ${MAX_LABEL_LENGTH} characters`, `${text.length}`);
  }
  return text.normalize('NFC').replace(/\s+/g, ' ') || null;
};

export const parseStrengthCell = (text: string): string | null => {
  const strength = parseLabelCell('strength', text) ?? '';
  if (isAmbiguousStrength(strength)) {
    throw new InvalidCellError('strength', 'unambiguous, such as 1000 mg or 1,25 mg', text);
  }
  return formatStrength(strength);
};

/** Returns null for an empty list. */
export const parseListCell = (column: string, text: string, separator: RegExp): string[] | null => {
  const items = text.split(separator).flatMap(item => parseLabelCell(column, item.trim()) ?? []);
  if (items.length > MAX_LIST_LENGTH) {
    throw new InvalidCellError(column, `at most ${MAX_LIST_LENGTH} items`, `${items.length}`);
  }
  return items.length > 0 ? items : null;
};

export const parseBarcode = (text: string): string => {
  const barcode = isGtin(text) ? text : parsePznCell(text);
  if (!barcode) {
    throw new InvalidCellError('barcodes', 'GTINs or PZNs with a correct check digit', text);
  }
  return barcode;
};

export const parseVideoUrl = (text: string): string => {
  if (!/^https:\/\//i.test(text) || !URL.canParse(text)) {
    throw new InvalidCellError('videoUrls', 'https addresses', text);
  }
  return new URL(text).href;
};
