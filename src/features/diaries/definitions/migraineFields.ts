import {z} from 'zod';

import {joinTexts} from '../../../shared/text/joinTexts';
import {createOptionalNumberSchema, createPastTimeSchema} from '../form/inputSchemas';
import {MAX_ATTACK_DAYS} from '../migraineAttacks';
import type {DiaryTextOptions} from '../valueText';
import {createListCodec, type DiaryField} from './diaryField';

const HOUR_RANGE = {min: 0, max: MAX_ATTACK_DAYS * 24, fractionDigits: 0} as const;
const MINUTE_RANGE = {min: 0, max: 59, fractionDigits: 0} as const;

export const INTAKE_EFFECTS = ['helped', 'partlyHelped', 'notHelped'] as const;

const attackIntakeSchema = z.object({
  id: z.string(),
  medicationId: z.string(),
  /** A copy, so that the entry stays complete when the medication is deleted. */
  name: z.string(),
  /** Null only in a form, until the user or the save sets it. */
  takenAt: z.string().nullable(),
  effect: z.enum(INTAKE_EFFECTS).nullable(),
  /** The dose log that this entry created. Null when the dose was already logged. */
  logId: z.string().nullable(),
});

/** A dose of one of the person's medications, taken for an attack. */
export type AttackIntake = z.infer<typeof attackIntakeSchema>;

export const formatIntake = ({name, effect}: AttackIntake, {t}: DiaryTextOptions): string =>
  joinTexts([name, effect && `(${t(`effectDescriptions.${effect}`)})`], ' ');

export const INTAKES_FIELD: DiaryField<AttackIntake[]> = {
  column: 'intakes_json',
  control: {kind: 'attackIntakes'},
  emptyInput: [],
  formatInput: intakes => intakes,
  createSchema: options =>
    z.array(attackIntakeSchema.extend({takenAt: createPastTimeSchema(options).nullable()})),
  formatCell: (intakes, options) => intakes.map(intake => formatIntake(intake, options)).join(', '),
  codec: createListCodec(attackIntakeSchema),
};

export const toDurationInput = (
  durationMinutes: number | null,
): {hours: string; minutes: string} =>
  durationMinutes === null
    ? {hours: '', minutes: ''}
    : {hours: String(Math.floor(durationMinutes / 60)), minutes: String(durationMinutes % 60)};

export const DURATION_FIELD: DiaryField<number | null> = {
  column: 'duration_minutes',
  control: {kind: 'attackDuration'},
  emptyInput: toDurationInput(null),
  formatInput: toDurationInput,
  createSchema: options =>
    z
      .object({
        hours: createOptionalNumberSchema(HOUR_RANGE, options),
        minutes: createOptionalNumberSchema(MINUTE_RANGE, options),
      })
      .transform(({hours, minutes}) => (hours ?? 0) * 60 + (minutes ?? 0) || null),
  formatCell: durationMinutes => String(durationMinutes ?? ''),
};
