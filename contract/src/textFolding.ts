/** Turns `Folsäure` into `Folsaeure` and removes other diacritics. Letter case is kept. */
export const transliterateUmlauts = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/([aou])\u0308/gi, '$1e')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('ß', 'ss');

/** Maps `München`, `MUENCHEN` and `Munchen` to one form for comparison. `Aue` keeps its `e`. */
export const foldText = (text: string): string =>
  transliterateUmlauts(text.toLowerCase()).replace(/(a|o|(?<![aeq])u)e+/g, '$1');
