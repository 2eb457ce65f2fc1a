import {computeGtinCheckDigit, computePznCheckDigit} from '@apobell/contract/productCodes';

/** Yields valid PZNs in ascending order, from the 7-digit body `firstBody`. */
export function* generatePzns(firstBody: number, step: number): Generator<string, never> {
  for (let body = firstBody; ; body += step) {
    const digits = String(body).padStart(7, '0');
    const checkDigit = computePznCheckDigit(digits);
    if (checkDigit < 10) {
      yield `${digits}${checkDigit}`;
    }
  }
}

/** GS1 reserves the prefix 200 for internal use, so no real pack has this EAN-13. */
export const createDemoEan = (serialNumber: number): string => {
  const body = `200${String(serialNumber).padStart(9, '0')}`;
  return `${body}${computeGtinCheckDigit(body)}`;
};
