import type {SearchWord} from './searchTerms';

const createTermSet = (text: string): Set<string> => new Set(text.split(/\s+/));

/** Terms that say nothing about a product. A query loses them without a notice. */
export const STOP_TERMS = createTermSet(`fuer fur gegen bei mit und oder von vom zu zum zur im in
  an am auf der die das den dem ein eine einer einen etwas was hilft mein meine mittel medikament
  medikamente arznei arzneimittel medizin praeparat praeparate wirkstoff beschwerden probleme
  behandlung typ type for against with and or of the to my that medicine medicines medication remedy
  relief substance pillen pills nicht`);

/** The search cannot exclude a word, and must not find what the user wants to avoid. */
export const NEGATION_TERMS = createTermSet('ohne kein keine without');

/** Keeps the stop words when nothing else was typed, since they may start a name. */
export const removeStopWords = <Word extends SearchWord>(words: Word[]): Word[] => {
  const meaningfulWords = words.filter(({term}) => !STOP_TERMS.has(term));
  return meaningfulWords.length > 0 ? meaningfulWords : words;
};
