import {z} from 'zod';

import {listSeriesFields} from '../diaryDefinitions';
import type {DiaryType} from '../diaryEntry';
import {createOptionalNumberSchema} from '../form/inputSchemas';
import {formatMeasurement} from '../measurementRange';
import type {DiaryTextOptions} from '../valueText';
import type {DiaryTarget} from './targetRepository';

/** The typed limits by field name. */
export type TargetFormValues = Record<string, {min: string; max: string}>;

export const toTargetFormValues = (
  type: DiaryType,
  target: DiaryTarget,
  {glucoseUnit, language}: DiaryTextOptions,
): TargetFormValues =>
  Object.fromEntries(
    listSeriesFields(type, glucoseUnit).map(({name, range}) => {
      const formatLimit = (limit: number | null = null): string =>
        limit === null ? '' : formatMeasurement(limit, range, language);
      return [name, {min: formatLimit(target[name]?.min), max: formatLimit(target[name]?.max)}];
    }),
  );

export const createTargetSchema = (
  type: DiaryType,
  options: DiaryTextOptions,
): z.ZodType<DiaryTarget, TargetFormValues> =>
  z.object(
    Object.fromEntries(
      listSeriesFields(type, options.glucoseUnit).map(({name, range}) => {
        const limitSchema = createOptionalNumberSchema(range, options);
        const limitsSchema = z
          .object({min: limitSchema, max: limitSchema})
          .refine(({min, max}) => min === null || max === null || min < max, {
            path: ['max'],
            error: options.t('errors.limitOrder'),
          });
        return [name, limitsSchema];
      }),
    ),
  );
