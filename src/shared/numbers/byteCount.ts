import {formatDecimal} from './decimalFormat';

// Decimal units, as in the file managers of Android and iOS.
const KILOBYTE = 1000;
export const MEGABYTE = 1000 * KILOBYTE;

export const formatByteCount = (byteCount: number, language: string): string =>
  byteCount <= MEGABYTE - KILOBYTE
    ? `${Math.ceil(byteCount / KILOBYTE)} KB`
    : `${formatDecimal(byteCount / MEGABYTE, language, 1)} MB`;
