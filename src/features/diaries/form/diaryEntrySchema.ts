import type {FieldValues} from 'react-hook-form';
import {z} from 'zod';

import {getDiaryDefinition, listFields} from '../diaryDefinitions';
import type {DiaryType, DiaryValues, ValuesByField} from '../diaryEntry';
import {GLUCOSE_UNITS} from '../glucoseUnit';
import type {DiaryFormValues, DiarySubmission} from './diaryFormValues';
import {createPastTimeSchema, createTextSchema, type SchemaOptions} from './inputSchemas';

const MAX_NOTE_LENGTH = 1000;

/** Validates the inputs of one reading. A field in `fixedValues` gets that value instead. */
export const createReadingSchema = (
  type: DiaryType,
  options: SchemaOptions,
  fixedValues: ValuesByField = {},
): z.ZodType<DiaryValues[DiaryType], FieldValues> => {
  const shape = Object.fromEntries(
    listFields(type).map(({name, createSchema}) => [
      name,
      name in fixedValues ? z.unknown().transform(() => fixedValues[name]) : createSchema(options),
    ]),
  );
  // The type of a definition's `fields` guarantees a schema for each of its values.
  const schema = z.object(shape) as z.ZodType as z.ZodType<DiaryValues[DiaryType], FieldValues>;
  const {constraint} = getDiaryDefinition(type);
  if (!constraint) {
    return schema;
  }
  const {fieldNames, isSatisfied, formatMessage} = constraint;
  return schema.refine(isSatisfied, {
    path: [fieldNames[0]],
    // By default, an error in any other field would skip this check.
    when: ({issues}) => !issues.some(({path}) => fieldNames.some(name => name === path?.[0])),
    error: formatMessage(options),
  });
};

export const createNoteSchema = (options: SchemaOptions): z.ZodType<string | null, string> =>
  createTextSchema(MAX_NOTE_LENGTH, options);

/** Each issue has its field as its path, and a translated message. */
export const createDiaryFormSchema = (
  type: DiaryType,
  options: SchemaOptions,
  fixedValues?: ValuesByField,
): z.ZodType<DiarySubmission, DiaryFormValues> =>
  z.object({
    recordedAt: createPastTimeSchema(options),
    note: createNoteSchema(options),
    glucoseUnit: z.enum(GLUCOSE_UNITS),
    readings: z.array(createReadingSchema(type, options, fixedValues)),
  });
