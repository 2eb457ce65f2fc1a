import {type FormCategory, PRODUCT_DOSE_UNITS} from '@apobell/contract/dosageForms';

import type {LocalTime} from '../../shared/datetime/localDate';
import type {WallClockTime} from '../../shared/datetime/wallClockTime';
import type {Regimen} from './regimen/regimen';
import type {StockInput, StockRecord} from './stock/stockRecord';
import type {PauseKind, RegimenVersion, Timeline} from './timeline/timeline';

/** No product is dosed in mg, but a user may choose it. It is listed beside g. */
export const DOSE_UNITS = PRODUCT_DOSE_UNITS.flatMap(unit =>
  unit === 'g' ? (['mg', unit] as const) : unit,
);

export type StandardDoseUnit = (typeof DOSE_UNITS)[number];

/** One of `DOSE_UNITS`, or any other text, which is shown as it is. */
export type DoseUnit = string;

export type Dose = {amount: number; unit: DoseUnit};

export type MedicationStatus = 'active' | PauseKind;

/** The fields that have no history: an edit applies at once. */
export type MedicationDetails = {
  id: string;
  profileId: string;
  productId: string | null;
  name: string;
  /** Substance names from the catalogue or the plan. */
  substances: string[];
  /** The catalogue's key, which is equal only when substances, strength and form agree. */
  compositionKey: string | null;
  formCategory: FormCategory | null;
  reason: string | null;
  intakeAdvice: string | null;
  notes: string | null;
  /** A file name in the photo directory. */
  photoUri: string | null;
  hasIntakeReminders: boolean;
  /** The scheduled times that are exempt from `hasIntakeReminders`. */
  mutedTimes: LocalTime[];
  hasFollowUpReminders: boolean;
};

/** Derived from the timeline at the time of reading. */
export type MedicationState = {
  status: MedicationStatus;
  currentRegimen: Regimen;
  /** The versions that have not started yet, earliest first. */
  plannedChanges: RegimenVersion[];
  /** The result of `getTimelineTime`. */
  timelineTime: WallClockTime;
  /** Complete from yesterday on. Earlier doses need `listDueDoses`. */
  timeline: Timeline;
};

export type Medication = MedicationDetails & StockRecord & MedicationState & {createdAt: string};

export type MedicationInput = MedicationDetails & StockInput & {regimen: Regimen};

export const isStandardDoseUnit = (unit: DoseUnit): unit is StandardDoseUnit =>
  DOSE_UNITS.some(standardUnit => standardUnit === unit);
