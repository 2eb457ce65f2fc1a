import {foldText} from '@apobell/contract/textFolding';
import type {TFunction} from 'i18next';
import {parsePhoneNumberFromString} from 'libphonenumber-js';
import {z} from 'zod';

import {formatPhoneNumber} from '../pharmacies/phoneNumberFormat';
import type {Practice} from './practiceRepository';

const MAX_NAME_LENGTH = 120;
const MAX_EMAIL_LENGTH = 254;

type PracticeFormValues = Record<keyof Practice, string>;

export const toPracticeFormValues = ({id, name, phone, email}: Practice): PracticeFormValues => ({
  id,
  name,
  phone: phone === null ? '' : formatPhoneNumber(phone),
  email: email ?? '',
});

/** Returns the number in E.164 format, which drops the `(0)` that would break a call. */
const normalisePhoneNumber = (text: string): string | undefined => {
  const phoneNumber = parsePhoneNumberFromString(text, 'DE');
  // Without an area code, a local number would become one in another town.
  return /^\D*[+0]/.test(text) && phoneNumber?.isPossible() ? phoneNumber.number : undefined;
};

export const createPracticeSchema = (
  practices: Practice[],
  t: TFunction<'prescriptions'>,
): z.ZodType<Practice, PracticeFormValues> =>
  z
    .object({
      id: z.string(),
      name: z
        .string()
        .trim()
        .min(1, t('practice.errors.name'))
        .max(MAX_NAME_LENGTH, t('practice.errors.nameLength', {maximum: MAX_NAME_LENGTH})),
      phone: z
        .string()
        .trim()
        .transform(text => (text === '' ? null : normalisePhoneNumber(text)))
        .pipe(z.string(t('practice.errors.phone')).nullable()),
      email: z
        .string()
        .trim()
        .max(MAX_EMAIL_LENGTH, t('practice.errors.email'))
        .transform(text => text || null)
        // The default pattern refuses the umlauts that German domain names can have.
        .pipe(
          z
            .email({pattern: /^[^\s@]+@[^\s@]+\.[^\s@]+$/, error: t('practice.errors.email')})
            .nullable(),
        ),
    })
    .refine(
      ({id, name}) =>
        practices.every(other => other.id === id || foldText(other.name) !== foldText(name)),
      {path: ['name'], error: t('practice.errors.duplicate')},
    );
