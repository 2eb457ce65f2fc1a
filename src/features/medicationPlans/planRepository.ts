import {z} from 'zod';

import type {SqlReader, Transaction} from '../../shared/database/database';
import type {ZonedTime} from '../../shared/datetime/zonedTime';
import type {Medication} from '../medications/medication';
import {
  getScopeCondition,
  type MedicationScope,
  selectMedications,
} from '../medications/medicationRepository';
import type {MedicationPlan, PatientNote, PlanNote} from './medicationPlan';
import {patientNoteSchema, planMedicationSchema, planNoteSchema} from './medicationPlan';

const planSourceSchema = z.object({
  row: planMedicationSchema,
  /** The medication's schedule is replaced when a later plan's row has another key. */
  dosingKey: z.string(),
  /** False once a later plan omits the row. */
  isListed: z.boolean(),
});

type PlanSource = z.infer<typeof planSourceSchema>;

const savedNotesSchema = z.object({
  patientNotes: z.array(patientNoteSchema),
  notes: z.array(planNoteSchema),
});

/** A medication that was entered by hand has no `source`. */
export type SourcedMedication = Medication & {source?: PlanSource};

export type SavedPlan = {issuedAt: string | null; patientNotes: PatientNote[]; notes: PlanNote[]};

export const listSourcedMedications = async (
  reader: SqlReader,
  scope: MedicationScope,
  now: ZonedTime,
): Promise<SourcedMedication[]> => {
  const condition = getScopeCondition(scope);
  const medications = await selectMedications(reader, condition, now);
  const rows = await reader.selectRows<{id: string; json: string}>(
    `SELECT medication_id AS id, row_json AS json FROM medication_plan_rows
     WHERE medication_id IN (SELECT id FROM medications WHERE ${condition.sql})`,
    condition.parameters,
  );
  const sources = new Map<string, PlanSource>(
    rows.map(({id, json}) => [id, planSourceSchema.parse(JSON.parse(json))]),
  );
  return medications.map(medication => ({...medication, source: sources.get(medication.id)}));
};

export const writePlanSource = async (
  transaction: Transaction,
  medicationId: string,
  source: PlanSource,
): Promise<void> => {
  await transaction.executeStatement(
    'INSERT OR REPLACE INTO medication_plan_rows (medication_id, row_json) VALUES (?, ?)',
    [medicationId, JSON.stringify(source)],
  );
};

export const findSavedPlan = async (
  reader: SqlReader,
  profileId: string,
): Promise<SavedPlan | null> => {
  const [row] = await reader.selectRows<{issuedAt: string | null; notesJson: string}>(
    'SELECT issued_at AS issuedAt, notes_json AS notesJson FROM medication_plans WHERE profile_id = ?',
    [profileId],
  );
  return row
    ? {issuedAt: row.issuedAt, ...savedNotesSchema.parse(JSON.parse(row.notesJson))}
    : null;
};

export const writeSavedPlan = async (
  transaction: Transaction,
  profileId: string,
  {issuedAt, patientNotes, rows}: MedicationPlan,
): Promise<void> => {
  const notes = rows.filter(row => row.kind === 'note');
  await transaction.executeStatement(
    'INSERT OR REPLACE INTO medication_plans (profile_id, issued_at, notes_json) VALUES (?, ?, ?)',
    [profileId, issuedAt ?? null, JSON.stringify({patientNotes, notes})],
  );
};
