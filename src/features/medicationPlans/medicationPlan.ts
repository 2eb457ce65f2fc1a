export const DAY_PERIODS = ['morning', 'noon', 'evening', 'night'] as const;

export type DayPeriod = (typeof DAY_PERIODS)[number];

/** An `M` element, or an `R` element whose text is its `name`. Values are the plan's wording. */
export type PlanMedication = {
  kind: 'medication' | 'recipe';
  sectionTitle?: string;
  /** Always 8 digits. */
  pzn?: string;
  name?: string;
  substances: {name?: string; strength?: string}[];
  form?: string;
  doses: Partial<Record<DayPeriod, string>>;
  /** Marks `doses` as weekly: `1` for Monday to `7` for Sunday. */
  weekday?: string;
  dosingText?: string;
  unit?: string;
  instructions?: string;
  reason?: string;
  additionalText?: string;
};

export type PlanNote = {kind: 'note'; sectionTitle?: string; text: string};

export type PlanRow = PlanMedication | PlanNote;

export type PatientNote = {
  kind: 'allergies' | 'pregnant' | 'breastfeeding' | 'weight' | 'height' | 'creatinine' | 'text';
  value: string;
};

export type PlanPatient = {
  givenName: string;
  fullName: string;
  /** `YYYY-MM-DD`, or `YYYY-MM` or `YYYY` when the rest is unknown. */
  birthDate?: string;
};

export type MedicationPlan = {
  patient: PlanPatient;
  patientNotes: PatientNote[];
  issuer?: string;
  /** A local `YYYY-MM-DDTHH:mm:ss`. Early versions have no time. */
  issuedAt?: string;
  /** In printed order. */
  rows: PlanRow[];
};

export type MedicationPlanPage = MedicationPlan & {
  planId: string;
  pageNumber: number;
  pageCount: number;
  /** The `M` elements among `rows`. */
  medications: PlanMedication[];
};

export type PlanFailure =
  'packCode' | 'notPlan' | 'damaged' | 'unsupportedVersion' | 'tooLarge' | 'otherPlan';

export class MedicationPlanError extends Error {
  readonly failure: PlanFailure;

  constructor(failure: PlanFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}
