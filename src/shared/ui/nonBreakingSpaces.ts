/** `47,5 mg`, `08:00 Uhr`. */
const AMOUNT_BEFORE_UNIT = /(\d) (?=(?:[mµk]?g|ml|km|I\.E|IU|Uhr|Std|[Mm]in|h)(?![a-zäöüß]))/g;
/** `½ Tablette`, `15. März`. With a longer word, the pair would exceed a line at large text. */
const NUMBER_BEFORE_SHORT_WORD = /((?:^|\s)[\d¼½¾]{1,2}\.?) (?=[a-zäöüß]{1,9}(?:[\s.,;:)]|$))/gi;

/** Prevents a line break between a number and its unit, where a dose could be misread. */
export const insertNonBreakingSpaces = (text: string): string =>
  text.replace(AMOUNT_BEFORE_UNIT, '$1\u00A0').replace(NUMBER_BEFORE_SHORT_WORD, '$1\u00A0');
