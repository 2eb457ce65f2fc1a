import {formatStrength} from '../strengthFormat';

const MAX_LISTED_STRENGTH_COUNT = 4;

/** Registry notes, pharmacopoeia marks and water of crystallisation, which no pack prints. */
const REGISTRY_ANNOTATIONS = [
  /\s\(\(.*\)\)/g,
  /\((Ph\.\s?Eur\.|%-Angaben|[\dx]:[xy])\)/g,
  /\s(ca\.\s)?([\d.,-]+|[nxyz])\s+H<2>O/g,
];

export type ReferenceSubstance = {name: string; strength: string};

const formatSubstanceName = (name: string): string =>
  REGISTRY_ANNOTATIONS.reduce((text, annotation) => text.replace(annotation, ' '), name)
    .replaceAll('H<2>O', 'H₂O')
    .replace(/<([^<>]*)>/g, '$1')
    .replace(/\s+/g, ' ')
    .replaceAll(' ,', ',')
    .trim();

/**
 * Returns a product's substance names and their strengths in the same order. The strength is null
 * when a reader could not tell which amount belongs to which substance.
 */
export const describeComposition = (
  substances: ReferenceSubstance[],
): {ingredients: string[]; strength: string | null} => {
  const strengthsByName = new Map<string, Set<string | null>>();
  for (const substance of substances.filter(({name}) => name !== '')) {
    const name = formatSubstanceName(substance.name);
    const strengths = strengthsByName.get(name) ?? new Set();
    strengthsByName.set(name, strengths.add(formatStrength(substance.strength)));
  }
  const ingredients = [...strengthsByName.keys()];
  const strengths = [...strengthsByName.values()].flatMap(values => [...values]);
  const isReadable =
    strengths.length > 0 &&
    strengths.length <= MAX_LISTED_STRENGTH_COUNT &&
    !strengths.includes(null) &&
    (ingredients.length === 1 || ingredients.length === strengths.length);
  return {ingredients, strength: isReadable ? strengths.join(' + ') : null};
};
