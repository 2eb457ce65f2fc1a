import {
  deriveCompoundWords,
  joinHyphenatedStart,
  removeSaltSuffix,
  type SearchWord,
  tokeniseText,
} from './searchTerms';

const SORTED_NAME_LENGTH = 24;
const MAX_DIGIT = 9;

export type SearchableProduct = {
  id: string;
  name: string;
  strength: string | null;
  form: string | null;
  manufacturer: string | null;
  activeIngredients: string[];
  hasTradeName: boolean;
  hasLeaflet: boolean;
  isDuplicate: boolean;
};

type SearchDocument = {
  /** Every term and number of the product, each between spaces. */
  searchText: string;
  /** The products of one term are listed in ascending `sortKey` order. */
  postings: {word: SearchWord; sortKey: string}[];
};

const addSaltFreeWords = (words: SearchWord[]): SearchWord[] => [
  ...words,
  ...words.map(removeSaltSuffix),
];

export const buildSearchDocument = (product: SearchableProduct): SearchDocument => {
  const name = tokeniseText(product.name);
  const ingredients = product.activeIngredients.map(tokeniseText);
  const details = tokeniseText(`${product.form ?? ''}; ${product.manufacturer ?? ''}`);
  const strength = tokeniseText(product.strength ?? '');
  const nameLength = name.words.length + name.numbers.length;

  const wordGroupsByRelevance = [
    product.hasTradeName && nameLength === 1 ? name.words : [],
    addSaltFreeWords(name.words.slice(0, 1)),
    addSaltFreeWords(ingredients.flatMap(({words}) => words.slice(0, 1))),
    addSaltFreeWords([name, ...ingredients].flatMap(({words}) => words.slice(1))),
    [
      ...details.words,
      ...joinHyphenatedStart(product.name),
      ...[...name.words, ...details.words].flatMap(deriveCompoundWords),
    ],
  ];
  const duplicateRank = product.isDuplicate && !product.hasLeaflet ? 1 : 0;
  const productSortKey = [
    product.activeIngredients.length === 1 ? 0 : 1,
    product.hasLeaflet ? 0 : 1,
    product.hasTradeName ? 0 : 1,
    Math.min(nameLength, MAX_DIGIT),
    [...name.words.map(({term}) => term), ...name.numbers].join(' ').slice(0, SORTED_NAME_LENGTH),
  ].join('');

  const postingsByTerm = new Map<string, SearchDocument['postings'][number]>();
  wordGroupsByRelevance.forEach((words, groupIndex) => {
    for (const word of words.filter(({term}) => !postingsByTerm.has(term))) {
      postingsByTerm.set(word.term, {
        word,
        sortKey: `${duplicateRank}${groupIndex}${productSortKey}`,
      });
    }
  });
  const numbers = new Set([name, strength, details, ...ingredients].flatMap(text => text.numbers));
  return {
    searchText: ` ${[...numbers, ...postingsByTerm.keys()].join(' ')} `,
    postings: [...postingsByTerm.values()],
  };
};
