import {getBaseSubstance, getSubstanceKey} from '@apobell/contract/substances';
import {foldText} from '@apobell/contract/textFolding';

/** What people type in place of a substance's name, in lower case. */
const ALIASES_BY_SUBSTANCE = {
  Acetylsalicylsäure: ['ass', 'aspirin'],
  Alendronsäure: ['alendron', 'alendronat', 'fosamax'],
  Colecalciferol: ['vitamin d', 'vitamin d3', 'dekristol', 'vigantol'],
  Hydrochlorothiazid: ['hct'],
  Ibuprofen: ['ibu'],
  Levothyroxin: ['thyroxin', 'thyrox', 'euthyrox'],
  Metamizol: ['novaminsulfon', 'novalgin'],
  Methotrexat: ['mtx', 'metex', 'lantarel', 'nordimet', 'jylamvo', 'trexject'],
  Metoclopramid: ['mcp'],
  Phenprocoumon: ['marcumar', 'falithrom'],
};

/** These name a medicine only together with the next word. */
const GENERIC_FIRST_WORD = /^(vitamin|insulin|pzn|.*(tabletten?|tropfen|salbe|spray)|.{1,2})$/;

/** A plan row that nobody has named is listed by its reason and PZN, which name no medicine. */
const PLACEHOLDER_NAME = /^(.* · )?PZN \d{8}$/;

export type ParsedName = {
  /** The leading word: `Eliquis` for `Eliquis 5 mg`, but `Vitamin B12`. */
  brandName: string;
  aliasedSubstances: string[];
  /** Takes a folded word or phrase. `Esomeprazol` does not contain `omeprazol`. */
  containsKey: (key: string) => boolean;
};

const splitWords = (text: string): string[] =>
  text
    .replace(/([a-z]{2})(\d)/gi, '$1 $2')
    .split(/[^a-zà-ÿß\d]+/i)
    .filter(Boolean);

/** Also reads a salt as plans write it: `Amlodipin (Besilat)`, `Diphenhydramin-HCl`. */
export const parseSubstance = (text: string): string =>
  getBaseSubstance(text.replace(/ \((als )?\S+(at|id)\)|[- ](HCl|medoxomil|cilexetil)\b/gi, ''));

export const removePlaceholder = (name: string): string => name.replace(PLACEHOLDER_NAME, '');

export const parseName = (name: string): ParsedName => {
  const words = splitWords(removePlaceholder(name));
  const foldedText = ` ${foldText(words.join(' '))} `;
  const wordKeys = new Set(words.map(getSubstanceKey));
  // English names of substances end in `e`.
  const containsKey = (key: string): boolean =>
    wordKeys.has(key) || foldedText.includes(` ${key} `) || foldedText.includes(` ${key}e `);
  return {
    brandName: words.slice(0, GENERIC_FIRST_WORD.test(foldText(words[0] ?? '')) ? 2 : 1).join(' '),
    aliasedSubstances: Object.entries(ALIASES_BY_SUBSTANCE)
      .filter(([, aliases]) => aliases.some(containsKey))
      .map(([substance]) => substance),
    containsKey,
  };
};
