/** Collapses whitespace and control characters. Returns null for empty text. */
export const normaliseText = (text: string | null | undefined): string | null =>
  text
    ?.normalize('NFC')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim() || null;
