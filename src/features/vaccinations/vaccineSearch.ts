import {foldText} from '@apobell/contract/textFolding';
import {DISEASE_CODES, type DiseaseCode, type Vaccine} from '@apobell/contract/vaccines';

import germanTexts from '../localisation/de/vaccinations.json';
import englishTexts from '../localisation/en/vaccinations.json';

const TD: DiseaseCode[] = ['tetanus', 'diphtheria'];
const TDAP: DiseaseCode[] = [...TD, 'pertussis'];
const MMR: DiseaseCode[] = ['measles', 'mumps', 'rubella'];

/** The patterns match folded text. "Three-fold" and "four-fold" each name several combinations. */
const COMBINATIONS: [RegExp, DiseaseCode[]][] = [
  [/^(td|dt)$/, TD],
  [/^(tdap|tdpa|dtap|dtpa|dtp|dpt)$/, TDAP],
  [/^mmr$/, MMR],
  [/^mmrv$/, [...MMR, 'varicella']],
  [/^((5|funf)fach|5in1)$/, [...TDAP, 'polio', 'hib']],
  [/^((6|sechs)fach|6in1)$/, [...TDAP, 'polio', 'hib', 'hepatitisB']],
];
const DISEASE_COUNTS: [RegExp, number][] = [
  [/^((3|drei)fach|3in1)$/, 3],
  [/^((4|vier)fach|4in1)$/, 4],
];

const FILLER_PATTERN =
  /(schutz)?impf(ung|stoff)?(en|e)?\b|\b(vaccinations?|vaccines?|jab|shot|gegen|against|und|and)\b/g;
/** Shorter names, such as BCG, also start the names of medicines that are no vaccines. */
const MIN_PRODUCT_PREFIX_LENGTH = 5;

/** Maps `Röteln`, `roeteln` and `roteln` to one form, and drops soft hyphens. */
const splitWords = (text: string): string[] =>
  foldText(text)
    .replaceAll('\u00ad', '')
    .replace(FILLER_PATTERN, ' ')
    .match(/[a-z\d]+/g) ?? [];

const joinWords = (text: string): string => splitWords(text).join('');

/** In both languages, since a German booklet is also copied with the English interface. */
const DISEASE_TERMS = new Map<string, string[]>(
  DISEASE_CODES.map(code => [
    code,
    [germanTexts, englishTexts].flatMap(({diseases, diseaseSynonyms}) => {
      const synonyms: Partial<Record<DiseaseCode, string>> = diseaseSynonyms;
      return [diseases[code], ...(synonyms[code]?.split(', ') ?? [])];
    }),
  ]),
);

const DISEASES_BY_TERM = new Map(
  DISEASE_CODES.flatMap(code =>
    (DISEASE_TERMS.get(code) ?? []).map(term => [joinWords(term), code] as const),
  ),
);

const findTermDiseases = (term: string): DiseaseCode[] | undefined => {
  const code = DISEASES_BY_TERM.get(term);
  return code ? [code] : COMBINATIONS.find(([pattern]) => pattern.test(term))?.[1];
};

const parseDiseaseWords = (words: string[]): DiseaseCode[] | null => {
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const codes = findTermDiseases(words.slice(0, wordCount).join(''));
    if (codes) {
      const otherCodes = parseDiseaseWords(words.slice(wordCount));
      return otherCodes && [...codes, ...otherCodes];
    }
  }
  return words.length === 0 ? [] : null;
};

/** Returns the diseases of a query that names nothing else, such as `Tdap-IPV` or `Masern Mumps`. */
export const parseDiseaseQuery = (query: string): DiseaseCode[] => {
  const codes = parseDiseaseWords(splitWords(query)) ?? [];
  return DISEASE_CODES.filter(code => codes.includes(code));
};

const listNameWords = ({name, diseaseCodes}: Vaccine): string[] => [
  joinWords(name),
  ...splitWords([name, ...diseaseCodes.flatMap(code => DISEASE_TERMS.get(code) ?? [])].join(' ')),
];

/**
 * A query of diseases finds the vaccines that cover them, narrowest first. Any other query matches
 * the starts of words in names and diseases, or else any part of them or of the description.
 */
export const searchVaccines = (vaccines: Vaccine[], query: string): Vaccine[] => {
  const queryCodes = parseDiseaseQuery(query);
  if (queryCodes.length > 0) {
    return vaccines
      .filter(({diseaseCodes}) => queryCodes.every(code => diseaseCodes.includes(code)))
      .sort((first, second) => first.diseaseCodes.length - second.diseaseCodes.length);
  }
  const terms = splitWords(query);
  const diseaseCount = DISEASE_COUNTS.find(([pattern]) => pattern.test(terms.join('')))?.[1];
  if (diseaseCount) {
    return vaccines.filter(({diseaseCodes}) => diseaseCodes.length === diseaseCount);
  }
  const prefixMatches = vaccines.filter(vaccine => {
    const words = listNameWords(vaccine);
    return terms.every(term => words.some(word => word.startsWith(term)));
  });
  if (prefixMatches.length > 0) {
    return prefixMatches;
  }
  return vaccines.filter(vaccine => {
    const description = Object.values(vaccine.description ?? {}).join(' ');
    const text = [...listNameWords(vaccine), ...splitWords(description)].join(' ');
    return terms.every(term => text.includes(term));
  });
};

/** Identifies a pack whose code is not in the catalogue by the longest name that starts its own. */
export const findVaccineByProductName = (
  vaccines: Vaccine[],
  productName: string,
): Vaccine | undefined => {
  const productText = joinWords(productName);
  return vaccines
    .filter(({name}) => name.length >= MIN_PRODUCT_PREFIX_LENGTH)
    .filter(({name}) => productText.startsWith(joinWords(name)))
    .sort((first, second) => second.name.length - first.name.length)[0];
};
