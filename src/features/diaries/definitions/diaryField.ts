import type {ParseKeys, TFunction} from 'i18next';
import {z} from 'zod';

import type {SqlValue} from '../../../shared/dependencies/sqliteDriver';
import {CSV_NUMBER_LANGUAGE} from '../../sharing/csvCells';
import {
  createNumberSchema,
  createOptionalNumberSchema,
  createTextSchema,
  optionalTextSchema,
  type SchemaOptions,
} from '../form/inputSchemas';
import type {GlucoseUnit} from '../glucoseUnit';
import {formatMeasurement, type MeasurementRange} from '../measurementRange';
import type {DiaryTextOptions} from '../valueText';

export const PAIN_RANGE: MeasurementRange = {min: 0, max: 10, fractionDigits: 0};

type Translate = TFunction<'diaries'>;
type GetRange = (glucoseUnit: GlucoseUnit) => MeasurementRange;
export type FieldOption = {value: string; title: string};

type FieldControl =
  | {kind: 'number'; getRange: GetRange}
  | {kind: 'picker' | 'radio' | 'checkbox'; listOptions: (t: Translate) => FieldOption[]}
  | {kind: 'painScale' | 'switch' | 'text' | 'attackDuration' | 'attackIntakes'};

type FieldBase = {column: string; hintKey?: ParseKeys<'diaries'>};

/** How one value is stored, entered and exported. An input is the value as the form holds it. */
export type DiaryField<Value = unknown> = FieldBase & {
  control: FieldControl;
  emptyInput: unknown;
  formatInput(value: Value, options: DiaryTextOptions): unknown;
  createSchema(options: SchemaOptions): z.ZodType<Value>;
  formatCell(value: Value, options: DiaryTextOptions): string;
  /** Required for a value that SQLite cannot hold as it is. */
  codec?: {encode(value: Value): SqlValue; decode(columnValue: unknown): Value};
};

export const createListCodec = <Item>(itemSchema: z.ZodType<Item>): DiaryField<Item[]>['codec'] => {
  const listSchema = z.array(itemSchema);
  return {
    encode: items => JSON.stringify(items),
    decode: json => (typeof json === 'string' ? listSchema.parse(JSON.parse(json)) : []),
  };
};

export const createOptionalNumberField = (
  base: FieldBase,
  getRange: GetRange,
): Omit<DiaryField<number | null>, 'codec'> => {
  const formatInput = (value: number | null, options: DiaryTextOptions): string =>
    value === null ? '' : formatMeasurement(value, getRange(options.glucoseUnit), options.language);
  return {
    ...base,
    control: {kind: 'number', getRange},
    emptyInput: '',
    formatInput,
    createSchema: options => createOptionalNumberSchema(getRange(options.glucoseUnit), options),
    formatCell: (value, options) => formatInput(value, {...options, language: CSV_NUMBER_LANGUAGE}),
  };
};

export const createNumberField = (base: FieldBase, getRange: GetRange): DiaryField<number> => ({
  ...createOptionalNumberField(base, getRange),
  createSchema: options => createNumberSchema(getRange(options.glucoseUnit), options),
});

export const createPainField = (column: string): DiaryField<number> => ({
  ...createNumberField({column, hintKey: 'form.scaleHint'}, () => PAIN_RANGE),
  control: {kind: 'painScale'},
  createSchema: options => createNumberSchema(PAIN_RANGE, options, options.t('errors.intensity')),
});

export const createTextField = (base: FieldBase, maxLength: number): DiaryField<string | null> => ({
  ...base,
  control: {kind: 'text'},
  emptyInput: '',
  formatInput: text => text ?? '',
  createSchema: options => createTextSchema(maxLength, options),
  formatCell: text => text ?? '',
});

export const createSwitchField = (base: FieldBase): DiaryField<boolean> => ({
  ...base,
  control: {kind: 'switch'},
  emptyInput: false,
  formatInput: isOn => isOn,
  createSchema: () => z.boolean(),
  formatCell: (isOn, {t}) => (isOn ? t('values.yes') : ''),
  codec: {encode: isOn => (isOn ? 1 : 0), decode: columnValue => columnValue === 1},
});

type Choices<Choice> = {
  column: string;
  choices: readonly Choice[];
  formatChoice: (choice: Choice, t: Translate) => string;
};

const listChoiceOptions = <Choice extends string>(
  {choices, formatChoice}: Choices<Choice>,
  t: Translate,
): FieldOption[] => choices.map(value => ({value, title: formatChoice(value, t)}));

/** With `requiredKey`, the form requires a choice. An imported entry may still have none. */
export const createPickerField = <Choice extends string>(
  config: Choices<Choice> & {requiredKey?: ParseKeys<'diaries'>},
): DiaryField<Choice | null> => {
  const {column, choices, formatChoice, requiredKey} = config;
  return {
    column,
    control: {
      kind: 'picker',
      listOptions: t => [
        {value: '', title: t(requiredKey ? 'form.choose' : 'values.notSpecified')},
        ...listChoiceOptions(config, t),
      ],
    },
    emptyInput: '',
    formatInput: choice => choice ?? '',
    createSchema: ({t}) =>
      requiredKey
        ? z.literal(choices, t(requiredKey))
        : optionalTextSchema.pipe(z.literal(choices).nullable()),
    formatCell: (choice, {t}) => (choice === null ? '' : formatChoice(choice, t)),
  };
};

export const createCheckboxField = <Choice extends string>(
  config: Choices<Choice>,
): DiaryField<Choice[]> => ({
  column: config.column,
  control: {kind: 'checkbox', listOptions: t => listChoiceOptions(config, t)},
  emptyInput: [],
  formatInput: choices => choices,
  createSchema: () => z.array(z.literal(config.choices)),
  formatCell: (choices, {t}) => choices.map(choice => config.formatChoice(choice, t)).join(', '),
  codec: createListCodec(z.literal(config.choices)),
});
