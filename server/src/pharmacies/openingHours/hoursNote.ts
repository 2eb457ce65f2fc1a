const RULE_PATTERN = /(?:"[^"]*"|[^";|])+/g;
const COMMENT_RULE_PATTERN = /^(?:off |closed )?"([^"]*)"$/;
const WEEKLY_RULE_PATTERN = /^(?:Mo|Tu|We|Th|Fr|Sa|Su|PH|off|closed|open|24\/7|\d\d:\d\d|[-,: ])*$/;

const GERMAN_KEYWORDS = new Map(
  Object.entries({
    Tu: 'Di',
    We: 'Mi',
    Th: 'Do',
    Su: 'So',
    Mar: 'Mär',
    May: 'Mai',
    Oct: 'Okt',
    Dec: 'Dez',
    PH: 'Feiertage',
    SH: 'Schulferien',
    week: 'KW',
    easter: 'Ostern',
    open: 'geöffnet',
    off: 'geschlossen',
    closed: 'geschlossen',
    unknown: 'unbekannt',
  }),
);

/** Lists the rules of a prettified expression that have a date, a comment or an uncertain state. */
export const listIrregularRules = (expression: string): string[] =>
  (expression.match(RULE_PATTERN) ?? [])
    .map(rule => rule.trim())
    .filter(rule => !WEEKLY_RULE_PATTERN.test(rule));

const formatRule = (rule: string): string =>
  COMMENT_RULE_PATTERN.exec(rule)?.[1] ??
  rule.replace(/"([^"]*)"|\p{L}+/gu, (keyword, comment?: string) =>
    comment ? `(${comment})` : (GERMAN_KEYWORDS.get(keyword) ?? keyword),
  );

/** Joins rules into a note in German, the language of the comments that they contain. */
export const formatHoursNote = (rules: string[]): string | null =>
  rules.map(formatRule).join('; ') || null;
