/** Amounts are stored and summed as integer thousandths, so that ten doses of 0.2 are exactly 2. */
export const toThousandths = (amount: number): number => Math.round(amount * 1000);

export const fromThousandths = (thousandths: number): number => thousandths / 1000;
