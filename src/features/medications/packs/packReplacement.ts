import type {ProductSummary} from '@apobell/contract/products';
import type {TFunction} from 'i18next';
import {z} from 'zod';

import type {Transaction} from '../../../shared/database/database';
import {readZonedTime} from '../../../shared/datetime/zonedTime';
import type {Clock} from '../../../shared/dependencies/deviceServices';
import {DOSE_LIMITS, parseAmountInput} from '../amountInput';
import {toMedicine} from '../comparison/medicineComparison';
import type {Medication} from '../medication';
import {getMedication, writeMedicationDetails} from '../medicationRepository';
import {getProductPrefill} from '../productPrefill';
import {restockMedication, setOrderDate} from '../stock/stock';
import {matchPack} from './packMatches';

const MAX_STRENGTH_LENGTH = 50;

type ReplacementInput = {
  /** In the medication's `stockUnit`. Null leaves the stock as it is. */
  amount: number | null;
  /** As read off a pack whose strength the catalogue lacks. */
  strength?: string;
};

export type PackReplacement = ReplacementInput & {medicationId: string; product: ProductSummary};

/** Returns null when the pack is not measured in the unit of the stock, such as drops in ml. */
export const getPackAmount = (product: ProductSummary, {stockUnit}: Medication): number | null =>
  product.doseUnit === stockUnit ? getProductPrefill(product).packAmount : null;

/** The amount is optional for a medication whose stock is not tracked. */
export const createReplacementSchema = (
  {stockCount}: Medication,
  t: TFunction<'medications'>,
): z.ZodType<ReplacementInput, {amount: string; strength: string}> =>
  z.object({
    amount: z
      .string()
      .trim()
      .refine(
        text =>
          parseAmountInput(text, DOSE_LIMITS) !== null || (text === '' && stockCount === null),
        t('errors.amount'),
      )
      .transform(text => parseAmountInput(text, DOSE_LIMITS)),
    strength: z.string().trim().max(MAX_STRENGTH_LENGTH, t('errors.tooLong')),
  });

/** Continues a medication with a new pack. Its timeline is not written, so no dose changes. */
export const replacePack = async (
  transaction: Transaction,
  {medicationId, product, amount, strength}: PackReplacement,
  clock: Clock,
): Promise<void> => {
  const stored = await getMedication(transaction, medicationId, readZonedTime(clock));
  if (!matchPack(product, stored)?.canReplace) {
    throw new Error(`Product ${product.id} is not equivalent to medication ${medicationId}`);
  }
  if (product.id !== stored.productId) {
    const medicine = toMedicine({...product, strength: strength || product.strength});
    await writeMedicationDetails(transaction, {...stored, ...medicine}, stored.createdAt);
  }
  if (amount === null) {
    await setOrderDate(transaction, medicationId, null);
  } else {
    await restockMedication(transaction, medicationId, amount, clock);
  }
};
