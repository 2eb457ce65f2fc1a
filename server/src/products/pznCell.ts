import {parsePzn} from '@apobell/contract/productCodes';

/** Returns the 8-digit PZN in a cell, restoring the leading zeros that spreadsheets remove. */
export const parsePznCell = (text: string): string | null =>
  Number(text) > 0 ? parsePzn(text.padStart(8, '0')) : null;
