import type {Product} from '@apobell/contract/products';

import type {LocalDate} from '../../../shared/datetime/localDate';
import {splitWallClockTime} from '../../../shared/datetime/wallClockTime';
import type {FileInfo} from '../../../shared/dependencies/fileServices';
import {formatAmountInput} from '../amountInput';
import type {DoseUnit, Medication, MedicationDetails, MedicationInput} from '../medication';
import {getTimelineDate, toMedicationInput} from '../medicationState';
import {getProductPrefill} from '../productPrefill';
import {isSameRegimen, type Regimen} from '../regimen/regimen';
import {clearStockAmounts, type StockFormValues, toStockFormValues} from '../stock/stockForm';
import {isMisdated} from '../timeline/clockCheck';

type TextFieldName = 'name' | 'reason' | 'intakeAdvice' | 'notes';

export type MedicationFormValues = Omit<MedicationDetails, TextFieldName> &
  Record<TextFieldName, string> &
  StockFormValues & {
    /** Always valid: the regimen screen validates it before it returns. */
    regimen: Regimen;
    /** Postpones a changed regimen. Null starts it as early as is safe. */
    changeDate: LocalDate | null;
    /** The strength as read off the pack. Null unless the chosen product has none. */
    strength: string | null;
    /** A temporary file that replaces `photoUri` on save. */
    pickedPhoto: FileInfo | null;
  };

type PrefilledValues = {doseUnit: DoseUnit; intakeAdvice: string; stockCount: string};

export const toFormValues = (input: MedicationInput, language: string): MedicationFormValues => ({
  ...input,
  ...toStockFormValues(input, language),
  reason: input.reason ?? '',
  intakeAdvice: input.intakeAdvice ?? '',
  notes: input.notes ?? '',
  changeDate: null,
  strength: null,
  pickedPhoto: null,
});

/** The form edits the planned regimen, which must not start any earlier for that. */
const findPlannedDate = (medication: Medication, currentTime: Date): LocalDate | null => {
  const change = medication.plannedChanges.at(-1);
  if (!change || isMisdated(change, currentTime)) {
    return null;
  }
  const {date} = splitWallClockTime(change.startsAt);
  return date > getTimelineDate(medication) ? date : null;
};

export const toStoredFormValues = (
  medication: Medication,
  language: string,
  currentTime: Date,
): MedicationFormValues => ({
  ...toFormValues({...toMedicationInput(medication), stockCount: medication.stockCount}, language),
  changeDate: findPlannedDate(medication, currentTime),
});

/** Other doses with a later start mean "from that date". A later start alone postpones the course. */
const startsOtherDosesLater = (stored: Medication, regimen: Regimen): boolean => {
  const {startDate, phases} = stored.currentRegimen;
  const today = getTimelineDate(stored);
  return (
    startDate < today && today < regimen.startDate && !isSameRegimen(regimen, {...regimen, phases})
  );
};

/** `stored` is null for a new medication. */
export const applyRegimen = (
  values: MedicationFormValues,
  regimen: Regimen,
  stored: Medication | null,
): MedicationFormValues => ({
  ...values,
  ...(stored && startsOtherDosesLater(stored, regimen) && {changeDate: regimen.startDate}),
  ...(regimen.doseUnit !== values.regimen.doseUnit && clearStockAmounts(values)),
  regimen,
});

export const getPrefilledValues = (
  product: Product | undefined,
  language: string,
): PrefilledValues => {
  const prefill = product && getProductPrefill(product);
  return {
    doseUnit: prefill?.doseUnit ?? 'tablet',
    intakeAdvice: product?.intakeAdvice ?? '',
    stockCount: formatAmountInput(prefill?.packAmount ?? null, language),
  };
};

/**
 * Applies a product to the form. It sets the name, and keeps the unit, advice and stock that the
 * user entered. `formerPrefill` is null for a stored medication, whose values are all the user's.
 */
export const applyProduct = (
  values: MedicationFormValues,
  product: Product,
  formerPrefill: PrefilledValues | null,
  language: string,
): MedicationFormValues => {
  const {name, substances, compositionKey, formCategory, isStrengthMissing} =
    getProductPrefill(product);
  const prefill = getPrefilledValues(product, language);
  const entered: PrefilledValues = {...values, doseUnit: values.regimen.doseUnit};
  const chooseValue = (field: keyof PrefilledValues, value: string): string =>
    entered[field] === '' || entered[field] === formerPrefill?.[field] ? value : entered[field];
  const doseUnit = chooseValue('doseUnit', prefill.doseUnit);
  return {
    ...values,
    productId: product.id,
    name,
    substances,
    compositionKey,
    formCategory,
    strength: isStrengthMissing ? '' : null,
    regimen: {...values.regimen, doseUnit},
    intakeAdvice: chooseValue('intakeAdvice', prefill.intakeAdvice),
    stockCount: chooseValue('stockCount', doseUnit === prefill.doseUnit ? prefill.stockCount : ''),
  };
};
