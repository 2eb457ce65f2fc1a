import {getSubstanceKey} from '@apobell/contract/substances';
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

const splitWords = (text: string): string[] =>
  text
    .replace(/([a-z]{2})(\d)/gi, '$1 $2')
    .split(/[^a-zà-ÿß\d]+/i)
    .filter(Boolean);

const containsPhrase = (text: string, phrase: string): boolean => {
  const [textWords, phraseWords] = [text, phrase].map(item => splitWords(foldText(item)).join(' '));
  return ` ${textWords} `.includes(` ${phraseWords} `);
};

export const listAliasedSubstances = (name: string): string[] =>
  Object.entries(ALIASES_BY_SUBSTANCE)
    .filter(([, aliases]) => aliases.some(alias => containsPhrase(name, alias)))
    .map(([substance]) => substance);

/** Matches whole words, also as a salt or with the English `e`: `Esomeprazol` is not `Omeprazol`. */
export const namesSubstance = (name: string, substance: string): boolean => {
  const key = getSubstanceKey(substance);
  return (
    foldText(name).includes(key) &&
    (containsPhrase(name, key) ||
      containsPhrase(name, `${key}e`) ||
      splitWords(name).some(word => getSubstanceKey(word) === key))
  );
};

/** Returns the leading word of a name: `Eliquis` for `Eliquis 5 mg`, but `Vitamin B12`. */
export const getBrandName = (name: string): string => {
  const words = splitWords(name);
  return words.slice(0, GENERIC_FIRST_WORD.test(foldText(words[0] ?? '')) ? 2 : 1).join(' ');
};
