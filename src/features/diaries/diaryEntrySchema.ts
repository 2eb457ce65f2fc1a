import {z} from 'zod';

import {formatDecimal} from '../../shared/numbers/decimalFormat';
import {type DiaryEntryContent, GLUCOSE_CONTEXTS, MENSTRUAL_SYMPTOMS} from './diaryEntry';
import type {DiaryFormValues} from './diaryFormValues';
import type {DiaryTextOptions} from './diaryText';
import {convertToMgPerDl} from './glucoseUnit';
import {MEASUREMENT_RANGES, type MeasurementRange, parseMeasurement} from './measurementRanges';
import type {WallClockTime} from './wallClockTime';

const MAX_NOTE_LENGTH = 1000;
const MAX_MEDICATION_LENGTH = 200;

type RangeName = keyof typeof MEASUREMENT_RANGES;

const formatRangeMessage = (range: MeasurementRange, {t, language}: DiaryTextOptions): string =>
  t(range.fractionDigits === 0 ? 'errors.integerRange' : 'errors.decimalRange', {
    min: formatDecimal(range.min, language),
    max: `${formatDecimal(range.max, language)} ${range.unit ?? ''}`.trim(),
  });

/** Validates typed text. Each issue has its field's name as its path and a translated message. */
export const createDiaryEntrySchema = (
  options: DiaryTextOptions,
  latestRecordedAt: WallClockTime,
): z.ZodType<DiaryEntryContent, DiaryFormValues> => {
  const {t, glucoseUnit} = options;

  const createNumberField = (
    name: RangeName,
    message = formatRangeMessage(MEASUREMENT_RANGES[name], options),
  ): z.ZodType<number, string> =>
    z
      .string()
      .transform(text => parseMeasurement(text, MEASUREMENT_RANGES[name]))
      .pipe(z.number(message));
  const optionalText = z.string().transform(text => text.trim() || null);
  const createOptionalNumberField = (name: RangeName): z.ZodType<number | null, string> =>
    optionalText.pipe(createNumberField(name).nullable());
  const createTextField = (maxLength: number): z.ZodType<string | null, string> =>
    optionalText.pipe(z.string().max(maxLength, t('errors.tooLong', {maxLength})).nullable());

  const base = z.object({
    recordedAt: z.string().refine(value => value <= latestRecordedAt, t('errors.future')),
    note: createTextField(MAX_NOTE_LENGTH),
  });
  const intensity = createNumberField('intensity', t('errors.intensity'));

  return z.discriminatedUnion('type', [
    base
      .extend({
        type: z.literal('bloodPressure'),
        systolic: createNumberField('systolic'),
        diastolic: createNumberField('diastolic'),
        pulse: createOptionalNumberField('pulse'),
      })
      .refine(values => values.systolic > values.diastolic, {
        path: ['systolic'],
        // By default, an error in any other field would skip this check.
        when: ({issues}) =>
          !issues.some(({path}) => path?.[0] === 'systolic' || path?.[0] === 'diastolic'),
        error: t('errors.systolicNotGreater', MEASUREMENT_RANGES.systolic),
      }),
    base
      .extend({
        type: z.literal('bloodSugar'),
        glucose: createNumberField(glucoseUnit),
        context: z.string().pipe(z.enum(GLUCOSE_CONTEXTS, t('errors.context'))),
      })
      .transform(({glucose, ...values}) => ({
        ...values,
        glucoseMgPerDl: convertToMgPerDl(glucose, glucoseUnit),
      })),
    base.extend({type: z.literal('weight'), weightKg: createNumberField('weightKg')}),
    base
      .extend({
        type: z.literal('migraine'),
        intensity,
        hours: createOptionalNumberField('hours'),
        minutes: createOptionalNumberField('minutes'),
        medicationTaken: createTextField(MAX_MEDICATION_LENGTH),
      })
      .transform(({hours, minutes, ...values}) => ({
        ...values,
        durationMinutes: (hours ?? 0) * 60 + (minutes ?? 0) || null,
      })),
    base.extend({
      type: z.literal('menstrual'),
      flow: createNumberField('flow', t('errors.flow')),
      pain: intensity,
      symptoms: z.array(z.string().pipe(z.enum(MENSTRUAL_SYMPTOMS))),
    }),
  ]);
};
