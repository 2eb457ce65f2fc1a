import {foldText} from '@apobell/contract/textFolding';
import type {Vaccine} from '@apobell/contract/vaccines';
import type {TFunction} from 'i18next';

import {filterKnownDiseases} from './diseases';

/** Maps `Röteln`, `roeteln` and `roteln` to one form, and `M-M-R` to `mmr`. */
const normaliseText = (text: string): string => foldText(text).replace(/[^a-z\d\s]/g, '');

/** Keeps the vaccines whose name or diseases contain every word of `query`. */
export const searchVaccines = (
  vaccines: Vaccine[],
  query: string,
  t: TFunction<'vaccinations'>,
): Vaccine[] => {
  // A single letter must start a word, or `Hepatitis A` would also match hepatitis B.
  const terms = normaliseText(query)
    .split(/\s+/)
    .map(term => (term.length === 1 ? ` ${term}` : term));
  const names = t('diseases', {returnObjects: true});
  const synonyms: Record<string, string> = t('diseaseSynonyms', {returnObjects: true});
  return vaccines.filter(vaccine => {
    const diseaseTerms = filterKnownDiseases(vaccine.diseaseCodes).flatMap(code => [
      names[code],
      synonyms[code],
    ]);
    const text = normaliseText(` ${vaccine.name} ${diseaseTerms.join(' ')}`);
    return terms.every(term => text.includes(term));
  });
};
