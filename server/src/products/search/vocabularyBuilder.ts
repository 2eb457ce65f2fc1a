import {setImmediate} from 'node:timers/promises';

import {WORD_RULES, type WordRule} from './everydayWords';
import type {SearchDocument} from './searchDocument';
import {type SearchWord, tokeniseText} from './searchTerms';
import {getPhoneticKey, listCorrectionKeys} from './spelling';
import {STOP_TERMS} from './stopWords';
import {getStem, type PostingList, type Vocabulary, type VocabularyEntry} from './vocabulary';

/** The number of products or terms after which a build lets waiting requests run. */
export const YIELD_INTERVAL = 100;

type TermPostings = SearchWord & {
  nameTiers: number[][];
  detailIndexes: number[];
  ruleLists: Set<PostingList>;
};

/** The product indexes collected so far. */
export type Postings = {byTerm: Map<string, TermPostings>; byRule: Map<WordRule, number[]>};

/** Appends `item` unless it is the last one already. */
const appendOnce = <Item>(items: Item[], item: Item): void => {
  if (items.at(-1) !== item) {
    items.push(item);
  }
};

export const addToGroup = <Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void => {
  const items = groups.get(key);
  if (items) {
    appendOnce(items, item);
  } else {
    groups.set(key, [item]);
  }
};

const ensureTerm = ({byTerm}: Postings, {term, spelling}: SearchWord): TermPostings => {
  let postings = byTerm.get(term);
  if (!postings) {
    postings = {term, spelling, nameTiers: [], detailIndexes: [], ruleLists: new Set()};
    byTerm.set(term, postings);
  } else if (spelling !== term) {
    // A correction shows the spelling with umlauts.
    postings.spelling = spelling;
  }
  return postings;
};

/** Call it with ascending product indexes. */
export const addDocument = (
  postings: Postings,
  productIndex: number,
  {nameWordsByTier, detailWords, wordRules}: SearchDocument,
): void => {
  nameWordsByTier.forEach((words, tier) =>
    words.forEach(word =>
      appendOnce((ensureTerm(postings, word).nameTiers[tier] ??= []), productIndex),
    ),
  );
  for (const {nameTiers, detailIndexes} of detailWords.map(word => ensureTerm(postings, word))) {
    if (!nameTiers.some(tier => tier.at(-1) === productIndex)) {
      appendOnce(detailIndexes, productIndex);
    }
  }
  wordRules.forEach(rule => addToGroup(postings.byRule, rule, productIndex));
};

/** Adds a rule's words even when no product has them, so that they are never corrected. */
const addRuleWords = (postings: Postings, rule: WordRule, rank: number): void => {
  const productIndexes = new Int32Array(postings.byRule.get(rule) ?? []);
  const listsByText: [string, PostingList][] = [
    [rule.words, {field: 'group', productIndexes, rank}],
    [rule.qualifiers, {field: rule.substance ? 'qualifier' : 'form', productIndexes, rank}],
  ];
  for (const [text, list] of listsByText) {
    tokeniseText(text)
      .words.filter(({term}) => !STOP_TERMS.has(term))
      .forEach(word => ensureTerm(postings, word).ruleLists.add(list));
  }
};

const createEntry = (postings: TermPostings): VocabularyEntry => {
  const {term, spelling, nameTiers, detailIndexes, ruleLists} = postings;
  const nameIndexes = new Int32Array(new Set(nameTiers.flat()));
  const ownLists: PostingList[] = [
    {field: 'name', productIndexes: nameIndexes, rank: -nameIndexes.length},
    {field: 'detail', productIndexes: new Int32Array(detailIndexes), rank: -detailIndexes.length},
  ];
  const postingLists = [...ownLists.filter(list => list.productIndexes.length > 0), ...ruleLists];
  const productCount = postingLists.reduce((sum, list) => sum + list.productIndexes.length, 0);
  return {term, spelling, phoneticKey: getPhoneticKey(term), productCount, postingLists};
};

export const buildVocabulary = async (postings: Postings): Promise<Vocabulary> => {
  for (const [rank, rule] of WORD_RULES.entries()) {
    addRuleWords(postings, rule, rank);
    if (rank % YIELD_INTERVAL === 0) {
      await setImmediate();
    }
  }
  const vocabulary: Vocabulary = {
    entriesByTerm: new Map(),
    sortedEntries: [],
    everydayListsByStem: new Map(),
    entriesByCorrectionKey: new Map(),
  };
  const {entriesByTerm, sortedEntries, everydayListsByStem, entriesByCorrectionKey} = vocabulary;
  const sortedPostings = [...postings.byTerm.values()].sort((first, second) =>
    first.term < second.term ? -1 : 1,
  );
  for (const termPostings of sortedPostings) {
    const entry = createEntry(termPostings);
    sortedEntries.push(entry);
    entriesByTerm.set(entry.term, entry);
    const stem = getStem(entry.term);
    termPostings.ruleLists.forEach(list => addToGroup(everydayListsByStem, stem, list));
    listCorrectionKeys(entry, 2).forEach(key => addToGroup(entriesByCorrectionKey, key, entry));
    if (sortedEntries.length % YIELD_INTERVAL === 0) {
      await setImmediate();
    }
  }
  return vocabulary;
};
