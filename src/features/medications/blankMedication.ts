import type {LocalDate} from '../../shared/datetime/localDate';
import type {MedicationInput} from './medication';
import {createRegimen} from './regimen/regimen';
import {BLANK_STOCK} from './stock/stockRecord';

/** The caller must set `id` and `name` before saving the result. It has no schedule. */
export const createBlankMedication = (
  profileId: string,
  startDate: LocalDate,
): MedicationInput => ({
  id: '',
  profileId,
  productId: null,
  name: '',
  substances: [],
  compositionKey: null,
  formCategory: null,
  reason: null,
  intakeAdvice: null,
  notes: null,
  photoUri: null,
  hasIntakeReminders: true,
  mutedTimes: [],
  hasFollowUpReminders: false,
  regimen: createRegimen('tablet', startDate),
  ...BLANK_STOCK,
});
