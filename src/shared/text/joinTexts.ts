/** Omits the texts that are absent or empty. */
export const joinTexts = (
  texts: (string | false | null | undefined)[],
  separator: string,
): string => texts.filter(Boolean).join(separator);
