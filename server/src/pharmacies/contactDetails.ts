import {z} from 'zod';

type RawText = string | null | undefined;

/** Restores the leading zero that a spreadsheet drops. */
export const normalisePostcode = (text: RawText): string | null =>
  /^(?:D-?)?(\d{4,5})$/i.exec(text?.trim() ?? '')?.[1].padStart(5, '0') ?? null;

/** Returns the first number in E.164 form, or null when it lacks an area code. */
export const normalisePhone = (text: RawText): string | null => {
  const [numberText = ''] = /[+\d][\d\s()./\p{Pd}]*/u.exec(text ?? '') ?? [];
  const phone = numberText
    .replace(/[^\d+/]/g, '')
    .replace(/^00/, '+')
    .replace(/^(\+49)?0/, '+49')
    // An early slash ends the area code, and a late one starts a second number.
    .replace(/^(.{10,}?)\/.*/, '$1')
    .replaceAll('/', '');
  return /^\+[1-9]\d{7,14}$/.test(phone) ? phone : null;
};

const getFirstValue = (text: RawText): string => text?.trim().split(/[;\s]/)[0] ?? '';

export const normaliseEmail = (text: RawText): string | null => {
  const email = getFirstValue(text).replace(/^mailto:|,.*/gi, '');
  return z.regexes.email.test(email) ? email : null;
};

/** Returns the first address as an HTTP or HTTPS URL. The app opens it, so no other scheme passes. */
export const normaliseWebsite = (text: RawText): string | null => {
  const address = getFirstValue(text);
  const url = URL.parse(/^[a-z]+:/i.test(address) ? address : `https://${address}`);
  const isWebsite = url && /^https?:$/.test(url.protocol) && url.hostname.includes('.');
  return isWebsite && !url.username ? url.href : null;
};
