import {z} from 'zod';

export const DAY_PERIODS = ['morning', 'noon', 'evening', 'night'] as const;

export type DayPeriod = (typeof DAY_PERIODS)[number];

const optionalText = z.string().optional();

/** An `M` element, or an `R` element whose text is its `name`. Values are the plan's wording. */
export const planMedicationSchema = z.object({
  kind: z.enum(['medication', 'recipe']),
  sectionTitle: optionalText,
  /** Always 8 digits. */
  pzn: optionalText,
  name: optionalText,
  substances: z.array(z.object({name: optionalText, strength: optionalText})),
  form: optionalText,
  doses: z.partialRecord(z.enum(DAY_PERIODS), z.string()),
  /** Marks `doses` as weekly: `1` for Monday to `7` for Sunday. */
  weekday: optionalText,
  dosingText: optionalText,
  unit: optionalText,
  instructions: optionalText,
  reason: optionalText,
  additionalText: optionalText,
});

export type PlanMedication = z.infer<typeof planMedicationSchema>;

export const planNoteSchema = z.object({
  kind: z.literal('note'),
  sectionTitle: optionalText,
  text: z.string(),
});

export type PlanNote = z.infer<typeof planNoteSchema>;

export type PlanRow = PlanMedication | PlanNote;

export const patientNoteSchema = z.object({
  kind: z.enum([
    'allergies',
    'pregnant',
    'breastfeeding',
    'weight',
    'height',
    'creatinine',
    'text',
  ]),
  value: z.string(),
});

export type PatientNote = z.infer<typeof patientNoteSchema>;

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
