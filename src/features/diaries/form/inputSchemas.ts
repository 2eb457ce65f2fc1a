import {z} from 'zod';

import type {WallClockTime} from '../../../shared/datetime/wallClockTime';
import {formatDecimal} from '../../../shared/numbers/decimalFormat';
import {joinTexts} from '../../../shared/text/joinTexts';
import {type MeasurementRange, parseMeasurement} from '../measurementRange';
import type {DiaryTextOptions} from '../valueText';

/** A time after `latestTime` is refused as being in the future. */
export type SchemaOptions = DiaryTextOptions & {latestTime: WallClockTime};

const formatRangeMessage = (range: MeasurementRange, {t, language}: DiaryTextOptions): string =>
  t(range.fractionDigits === 0 ? 'errors.integerRange' : 'errors.decimalRange', {
    min: formatDecimal(range.min, language),
    max: joinTexts([formatDecimal(range.max, language), range.unit], ' '),
  });

export const optionalTextSchema = z.string().transform(text => text.trim() || null);

export const createTextSchema = (
  maxLength: number,
  {t}: DiaryTextOptions,
): z.ZodType<string | null, string> =>
  optionalTextSchema.pipe(z.string().max(maxLength, t('errors.tooLong', {maxLength})).nullable());

export const createPastTimeSchema = ({
  t,
  latestTime,
}: SchemaOptions): z.ZodType<WallClockTime, string> =>
  z.string().refine(time => time <= latestTime, t('errors.future'));

export const createNumberSchema = (
  range: MeasurementRange,
  options: DiaryTextOptions,
  message = formatRangeMessage(range, options),
): z.ZodType<number, string> =>
  z
    .string()
    .transform(text => parseMeasurement(text, range))
    .pipe(z.number(message));

export const createOptionalNumberSchema = (
  range: MeasurementRange,
  options: DiaryTextOptions,
): z.ZodType<number | null, string> =>
  optionalTextSchema.pipe(createNumberSchema(range, options).nullable());
