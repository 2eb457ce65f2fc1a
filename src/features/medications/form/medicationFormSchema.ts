import type {i18n} from 'i18next';
import {z} from 'zod';

import {haveOtherStrengths} from '../comparison/medicineComparison';
import type {MedicationInput} from '../medication';
import {getNameWithStrength} from '../productPrefill';
import {hasSchedule} from '../regimen/regimen';
import {readStockValues, STOCK_FIELD_NAMES} from '../stock/stockForm';
import type {MedicationFormValues} from './medicationFormValues';

export const MAX_NAME_LENGTH = 300;

const MAX_LENGTHS = {
  name: MAX_NAME_LENGTH,
  strength: 50,
  reason: 300,
  intakeAdvice: 5000,
  notes: 5000,
};

const FIELD_NAMES = ['name', 'strength', 'regimen', 'reason', 'intakeAdvice', 'notes'] as const;

export type MedicationDraft = MedicationInput &
  Pick<MedicationFormValues, 'pickedPhoto' | 'changeDate'>;

/** `storedValues` is null for a new medication. */
export const createMedicationSchema = (
  storedValues: MedicationFormValues | null,
  translator: i18n,
): z.ZodType<MedicationDraft, MedicationFormValues> =>
  z.custom<MedicationFormValues>().transform((values, context) => {
    const t = translator.getFixedT(null, 'medications');
    const reportError = (field: keyof MedicationFormValues, message: string): void =>
      context.addIssue({code: 'custom', path: [field], message});
    const readText = (field: keyof typeof MAX_LENGTHS): string | null => {
      const text = values[field] ?? '';
      if (text.length > MAX_LENGTHS[field]) {
        reportError(field, t('errors.tooLong'));
      }
      return text.trim() || null;
    };

    const name = readText('name');
    if (name === null) {
      reportError('name', t('errors.name'));
    }
    // A medication that was imported without a schedule can be edited before it has one.
    if (!hasSchedule(values.regimen) && storedValues === null) {
      reportError('regimen', t('regimen.errors.phases'));
    }
    const fullName = getNameWithStrength({name: name ?? '', strength: readText('strength')});
    const isStrengthChanged = haveOtherStrengths(storedValues?.name ?? '', fullName);
    const tStock = translator.getFixedT(null, 'stock');
    return {
      ...values,
      name: fullName,
      reason: readText('reason'),
      intakeAdvice: readText('intakeAdvice'),
      notes: readText('notes'),
      stockCount: undefined,
      ...readStockValues(values, storedValues, isStrengthChanged, tStock, reportError),
    };
  });

/** Returns the labels of the fields that are keys of `errors`. */
export const listInvalidFieldLabels = (errors: object, translator: i18n): string[] => [
  ...FIELD_NAMES.filter(name => name in errors).map(name =>
    translator.t(`fields.${name}`, {ns: 'medications'}),
  ),
  ...STOCK_FIELD_NAMES.filter(name => name in errors).map(name =>
    translator.t(`fields.${name}`, {ns: 'stock'}),
  ),
];
