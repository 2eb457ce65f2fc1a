/** Amounts are stored and summed as integer thousandths, so that ten doses of 0.2 are exactly 2. */
export const toThousandths = (amount: number): number => Math.round(amount * 1000);

export const fromThousandths = (thousandths: number): number => thousandths / 1000;

export const sumThousandths = (doses: {amount: number}[]): number =>
  doses.reduce((sum, dose) => sum + toThousandths(dose.amount), 0);

/** ⅓ and ⅔ are stored as 333 and 667. */
export const hasThirds = (thousandths: number): boolean => [333, 667].includes(thousandths % 1000);

/** Subtracts thirds exactly, so that three doses of ⅓ use one tablet and not 0.999. */
export const subtractThousandths = (minuend: number, subtrahend: number): number =>
  hasThirds(minuend) && hasThirds(subtrahend)
    ? toThousandths(Math.round(fromThousandths(minuend - subtrahend) * 3) / 3)
    : minuend - subtrahend;
