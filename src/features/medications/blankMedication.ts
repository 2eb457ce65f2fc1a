import type {LocalDate} from '../../shared/datetime/localDate';
import type {Medication} from './medication';

/** The caller must set `id`, `name` and `doseUnit` before saving the result. */
export const createBlankMedication = (profileId: string, startDate: LocalDate): Medication => ({
  id: '',
  profileId,
  productId: null,
  name: '',
  doseAmount: 1,
  doseUnit: '',
  frequency: null,
  intakeTimes: [],
  intakeAdvice: null,
  notes: null,
  photoUri: null,
  startDate,
  endDate: null,
  status: 'active',
  stockCount: null,
  refillThreshold: null,
  refillReminder: false,
  thresholdReachedAt: null,
  createdAt: '',
});
