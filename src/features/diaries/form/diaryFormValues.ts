import type {FieldValues} from 'react-hook-form';

import type {WallClockTime} from '../../../shared/datetime/wallClockTime';
import {listFields} from '../diaryDefinitions';
import type {DiaryEntryContent, DiaryType, DiaryValues, ValuesByField} from '../diaryEntry';
import type {GlucoseUnit} from '../glucoseUnit';
import type {DiaryTextOptions} from '../valueText';

/** Each of `readings` holds one input for each field of the diary, and becomes one entry. */
export type DiaryFormValues = {
  recordedAt: WallClockTime;
  note: string;
  glucoseUnit: GlucoseUnit;
  readings: FieldValues[];
};

export type DiarySubmission = Pick<DiaryEntryContent, 'recordedAt' | 'note'> & {
  glucoseUnit: GlucoseUnit;
  readings: DiaryValues[DiaryType][];
};

/** No value is preselected: a default that the user overlooks would distort the statistics. */
export const createEmptyInputs = (type: DiaryType): FieldValues =>
  Object.fromEntries(listFields(type).map(({name, emptyInput}) => [name, emptyInput]));

export const toInputs = (
  entry: ValuesByField & {type: DiaryType},
  options: DiaryTextOptions,
): FieldValues =>
  Object.fromEntries(
    listFields(entry.type).map(({name, formatInput}) => [name, formatInput(entry[name], options)]),
  );

/**
 * Returns the stored values whose text the user left alone. They are neither converted nor
 * validated again: 100 mg/dl shows as 5.6 mmol/L, which would convert back to 101.
 */
export const pickUneditedValues = (
  entry: ValuesByField & {type: DiaryType},
  inputs: FieldValues,
  options: DiaryTextOptions,
): ValuesByField => {
  const initialInputs = toInputs(entry, options);
  return Object.fromEntries(
    listFields(entry.type)
      .filter(({name}) => inputs[name] === initialInputs[name])
      .map(({name}) => [name, entry[name]]),
  );
};
