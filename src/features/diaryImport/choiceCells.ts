import type {GlucoseContext} from '../diaries/definitions/bloodSugar';
import type {TemperatureSite} from '../diaries/definitions/temperature';

export const CONTEXT_PATTERNS: Record<GlucoseContext, RegExp> = {
  fasting: /nüchtern|nuechtern|fasting/i,
  beforeMeal: /vor (dem |der )?(essen|mahlzeit)|(before|pre)[ -]?(a |the )?meal/i,
  afterMeal: /nach (dem |der )?(essen|mahlzeit)|(after|post)[ -]?(a |the )?meal/i,
  bedtime: /vor dem schlafen(gehen)?|schlafenszeit|zur nacht|(at )?bedtime/i,
};

export const SITE_PATTERNS: Record<TemperatureSite, RegExp> = {
  ear: /(im )?ohr|ear/i,
  forehead: /stirn|forehead/i,
  mouth: /mund|oral|mouth/i,
  armpit: /achsel|axillar|armpit/i,
  rectum: /re[ck]tal/i,
};

/** Matches whole items of a comma-separated `text`, so that `not fasting` is not `fasting`. */
export const parseChoice = <Choice extends string>(
  text: string,
  patterns: Record<Choice, RegExp>,
): Choice | null => {
  if (text === '') {
    return null;
  }
  const items = text.normalize('NFKC').split(/\s*,\s*/);
  return (
    (Object.keys(patterns) as Choice[]).find(choice =>
      items.some(item => patterns[choice].exec(item)?.[0] === item),
    ) ?? null
  );
};
