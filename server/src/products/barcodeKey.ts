import {normaliseProductCode} from '@apobell/contract/productCodes';

/** Returns the key that all forms of one code share. An EAN-8 is its own key. */
export const getBarcodeKey = (code: string): string => normaliseProductCode(code) ?? code;
