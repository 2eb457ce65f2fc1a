import {setImmediate} from 'node:timers/promises';

import {NAME_TIERS, type SearchDocument, type SynonymSet} from './searchDocument';
import type {SearchWord} from './searchTerms';
import {getPhoneticKey, listBigrams} from './spelling';
import type {PostingList, Vocabulary, VocabularyEntry} from './vocabulary';

/** The number of products or terms after which a build lets waiting requests run. */
export const YIELD_INTERVAL = 100;

type VocabularyBuilder = {
  /** Call it with ascending product indexes. */
  addDocument: (productIndex: number, document: SearchDocument) => void;
  buildVocabulary: () => Promise<Vocabulary>;
};

const countPostings = ({tiers}: PostingList): number =>
  tiers.reduce((count, tier) => count + tier.length, 0);

/** A product is listed once, in the first tier that it was added to. */
const addPosting = ({tiers}: PostingList, productIndex: number, tierIndex = 0): void => {
  if (!tiers.some(tier => tier.at(-1) === productIndex)) {
    tiers[tierIndex].push(productIndex);
  }
};

/** Ranks a group before names that merely contain its word: diuretics before `Ethanol-Wasser`. */
const demoteIncidentalMatches = ({postingLists}: VocabularyEntry): void => {
  const nameList = postingLists.find(({field}) => field === 'name');
  if (nameList && postingLists.some(({field}) => field === 'group')) {
    postingLists.push({
      field: 'detail',
      tiers: nameList.tiers.splice(NAME_TIERS.elsewhere),
      rank: 0,
    });
  }
};

const indexEntries = async (entriesByTerm: Map<string, VocabularyEntry>): Promise<Vocabulary> => {
  const sortedEntries = [...entriesByTerm.values()].sort((first, second) =>
    first.term < second.term ? -1 : 1,
  );
  const entryIndexesByBigram = new Map<string, number[]>();
  for (const [entryIndex, entry] of sortedEntries.entries()) {
    const isNumber = /^\d/.test(entry.term);
    if (!isNumber) {
      demoteIncidentalMatches(entry);
    }
    for (const list of entry.postingLists) {
      entry.productCount += countPostings(list);
      if (list.field === 'name' || list.field === 'detail') {
        list.rank = -countPostings(list);
      }
    }
    for (const bigram of isNumber ? [] : listBigrams(entry.phoneticKey)) {
      const entryIndexes = entryIndexesByBigram.get(bigram) ?? [];
      entryIndexes.push(entryIndex);
      entryIndexesByBigram.set(bigram, entryIndexes);
    }
    if (entryIndex % YIELD_INTERVAL === 0) {
      await setImmediate();
    }
  }
  return {entriesByTerm, sortedEntries, entryIndexesByBigram};
};

export const createVocabularyBuilder = (): VocabularyBuilder => {
  const entriesByTerm = new Map<string, VocabularyEntry>();
  const sharedListsByKey = new Map<string, PostingList>();

  const ensureEntry = ({term, spelling}: SearchWord): VocabularyEntry => {
    let entry = entriesByTerm.get(term);
    if (!entry) {
      entry = {
        term,
        spelling,
        phoneticKey: getPhoneticKey(term),
        productCount: 0,
        postingLists: [],
      };
      entriesByTerm.set(term, entry);
    }
    // A correction shows the spelling with umlauts.
    if (spelling !== term) {
      entry.spelling = spelling;
    }
    return entry;
  };

  const ensureOwnList = (word: SearchWord, field: 'name' | 'detail'): PostingList => {
    const {postingLists} = ensureEntry(word);
    let list = postingLists.find(candidate => candidate.field === field);
    if (!list) {
      list = {
        field,
        tiers: field === 'name' ? Object.values(NAME_TIERS).map(() => []) : [[]],
        rank: 0,
      };
      postingLists.push(list);
    }
    return list;
  };

  const ensureSharedList = ({key, field, rank, words}: SynonymSet): PostingList => {
    let list = sharedListsByKey.get(key);
    if (!list) {
      list = {field, tiers: [[]], rank};
      sharedListsByKey.set(key, list);
      for (const entry of new Set(words.map(ensureEntry))) {
        entry.postingLists.push(list);
      }
    }
    return list;
  };

  return {
    addDocument: (productIndex, {nameWordsByTier, detailWords, synonymSets}) => {
      nameWordsByTier.forEach((words, tierIndex) =>
        words.forEach(word => addPosting(ensureOwnList(word, 'name'), productIndex, tierIndex)),
      );
      detailWords.forEach(word => addPosting(ensureOwnList(word, 'detail'), productIndex));
      synonymSets.forEach(synonyms => addPosting(ensureSharedList(synonyms), productIndex));
    },
    buildVocabulary: () => indexEntries(entriesByTerm),
  };
};
