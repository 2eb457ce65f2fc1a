import {transliterateUmlauts} from '@apobell/contract/textFolding';

import type {PlanRow} from './medicationPlan';

const WEEKLY_PATTERN =
  /woech|woche|\bwo\b|\bwoe|\bwtl\b|\/\s?w\b|week|(mon|diens|donners|frei|sams|sonn)tag|mittwoch|sonnabend|(mon|tues|wednes|thurs|fri|satur|sun)day/i;

const INTERVAL_PATTERNS = [
  /\b(Mo|Di|Mi|Do|Fr|Sa|So|MO|DI|MI|DO|FR|SA|SO|mo|di|mi|do|fr|sa)\b/,
  /monat|\b(mon|mtl|jd)\b|quartal|jahr|jaehrlich|month|every|alle \d+ ?t\b/i,
  /taegig|\btagen?\b|\d\.?\s*(tag|tg\b|d\b|wo\b)|\btag\s*(\d|nach|vor)|folgetag|jede[nm]\s+(\S+\s+tag|so\b)/i,
  /wochen\b|jede\s+\S+\s+woche|(\d|zwei|drei|vier)-?(taegl|tgl|woech)|\b(36|48|72|96)\s*(h|st)/i,
  /\bwechsel\b|abwechselnd|zyklus|schema|dialyse|\b(inr|quick|pass)\b|ausweis|nicht (taegl|tgl|jede)/i,
];

const AS_NEEDED_PATTERNS = [
  /bedarf|\b[bn]\.?\s?b(ed)?\b|\bprn\b|needed|notfall|anfall|attacke|\bakut\b|reserve/i,
  // `bei` states a condition unless a meal follows it.
  /\b(wenn|falls|sobald|solange|ggf|evtl|nur an)\b|\bbei\b(?! (\S+ )?\S*(mahlzeit|essen|fruehstueck))/i,
  /\bmax(\b|imal)|hoechstens|\bbis zu\b|\bvor (\S+ )?(sport|belastung|anstrengung|eingriff|op\b|zahnarzt)/i,
];

const TIME_LIMIT_PATTERNS = [
  /paus(e|ier)|a(b|us)(ge)?setz|ausschleich|\bstopp?\b|nicht (mehr )?(ein)?nehmen/i,
  /befristet|einmalig|voruebergehend|packungsende|aufbrauch/i,
  /\b\d{1,2}\.\d{1,2}\.|\b(bis|ab)( zum| dem)? (\d+\.|anfang|mitte|ende|jan|feb|maer|apr|mai|ju[nl]|aug|sep|okt|nov|dez)/i,
];

const RESTRICTION_PATTERNS = [...INTERVAL_PATTERNS, ...AS_NEEDED_PATTERNS, ...TIME_LIMIT_PATTERNS];

const INTRODUCTORY_NOTE_PATTERN = /folgend|:$/i;

// `\b` takes an umlaut for the end of a word, so `Frühstück` would match the weekday `Fr`.
export const hasWeeklyWording = (text: string): boolean =>
  WEEKLY_PATTERN.test(transliterateUmlauts(text));

/** True when `text` may limit a dose to an interval, a need or a period. */
export const hasRestrictiveWording = (text: string): boolean =>
  RESTRICTION_PATTERNS.some(pattern => pattern.test(transliterateUmlauts(text)));

/**
 * Joins the notes of a row's section that may refer to it: those directly below it, and those
 * above it that introduce the rows after them.
 */
export const getRelatedNoteText = (rows: PlanRow[], rowIndex: number): string =>
  rows
    .flatMap((row, index) => {
      if (row.kind !== 'note' || row.sectionTitle !== rows[rowIndex].sectionTitle) {
        return [];
      }
      const isRelated =
        index < rowIndex
          ? INTRODUCTORY_NOTE_PATTERN.test(row.text)
          : rows.slice(rowIndex + 1, index).every(({kind}) => kind === 'note');
      return isRelated ? row.text : [];
    })
    .join(' ');
