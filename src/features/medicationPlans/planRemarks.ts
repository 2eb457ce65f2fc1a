import {transliterateUmlauts} from '@apobell/contract/textFolding';

import {isNamedIn, type Medicine} from '../medications/comparison/medicineComparison';
import type {PlanMedication, PlanRow} from './medicationPlan';
import {UNIT_NAMES} from './planCodes';

const MEAL_OFFSET =
  '(\\d\\d? ?min(uten)?|([12]|eine( halbe)?) ?(h|std|stunden?)|kurz|direkt|unmittelbar)';
const MEAL_PREPOSITION = '(vor|nach|zu[mr]?|mit|beim?|waehrend|unabhaengig vo[mn])';
const MEAL = '(mahlzeit(en)?|(mittag|abend)?essens?|fruehstuecks?)';

/** They say how a dose is taken, never whether or on which days. */
const HARMLESS_PHRASES = [
  `(${MEAL_OFFSET} )?(${MEAL_PREPOSITION} oder (${MEAL_OFFSET} )?)?${MEAL_PREPOSITION} (de[mnrs] |einer )?${MEAL}|nuechtern`,
  '(mit|in) (etwas |viel |reichlich |ausreichend |(1|einem) glas )?(wasser|fluessigkeit)( (auf)?loesen)?',
  '(viel|reichlich|ausreichend) (wasser )?trinken',
  '(nicht )?((zer)?kauen|teilen|moersern)|unzerkaut|im ganzen|lutschen',
  'nicht mit (milch|alkohol|grapefruit(saft)?)|alkohol(konsum)? (ver)?meiden',
  'subkutan|(einstich|injektions)stellen? wechseln|wechseln der (einstich|injektions)stellen?',
];

const HARMLESS_PHRASE = new RegExp(`\\b(${HARMLESS_PHRASES.join('|')})\\b`, 'g');
const FILLER_WORD = /\b(bitte|und|oder|jeweils|ca|einnahme|(ein)?nehmen|schlucken|spritzen)\b/g;

const LONG_TERM_SECTION =
  /^(dauermedikation|selbstmedikation|fertigspritze|anwendung unter die haut|intra(muskuläre|venöse) anwendung)$/i;
const WEEKLY_SECTION = /^wöchentliche anwendung$/i;
const PLAIN_UNIT = /^(i\.e\.|stk|tabl|tbl|tabletten?|kps|kapseln?|pflaster|zäpfchen|hübe)\.?$/i;

/** A reason or a name is no advice, unless it is worded as a condition: `bei Schmerzen`. */
const CONDITION = /(^|\()(nur|bei|wenn|falls) /i;
const INTRODUCTORY_NOTE = /folgend|:$/i;

/** True when `text` consists only of harmless phrases. */
export const isHarmlessAdvice = (text: string): boolean =>
  transliterateUmlauts(text.toLowerCase())
    .replace(/[\s.,;!()]+/g, ' ')
    .replace(HARMLESS_PHRASE, '')
    .replace(FILLER_WORD, '')
    .trim() === '';

const isHarmlessSection = ({sectionTitle = '', weekday}: PlanMedication): boolean =>
  LONG_TERM_SECTION.test(sectionTitle) ||
  (weekday !== undefined && WEEKLY_SECTION.test(sectionTitle));

const isPlainUnit = (unit: string): boolean =>
  PLAIN_UNIT.test(unit) || [...UNIT_NAMES.values()].includes(unit);

/** Returns the texts that may limit a row's schedule: all but the harmless ones. */
export const listRemarks = (row: PlanMedication, noteTexts: string[]): string[] =>
  [
    isHarmlessSection(row) ? undefined : row.sectionTitle,
    row.unit && isPlainUnit(row.unit) ? undefined : row.unit,
    ...[row.instructions, row.additionalText, ...noteTexts].filter(
      text => text && !isHarmlessAdvice(text),
    ),
  ].flatMap(text => text ?? []);

export const listConditions = ({name, reason}: PlanMedication): string[] =>
  [name, reason].flatMap(text => (text && CONDITION.test(text) ? text : []));

/**
 * Returns the notes that may refer to a row: those next to it in its section, those above it that
 * introduce the following rows, and those anywhere that name its medicine.
 */
export const listRelatedNotes = (rows: PlanRow[], rowIndex: number, medicine: Medicine): string[] =>
  rows.flatMap((note, index) => {
    if (note.kind !== 'note' || note.text === rows[rowIndex].sectionTitle) {
      return [];
    }
    const span = rows.slice(Math.min(index, rowIndex), Math.max(index, rowIndex) + 1);
    const isInSection = span.every(({sectionTitle}) => sectionTitle === note.sectionTitle);
    const isAdjacent = span.slice(1, -1).every(({kind}) => kind === 'note');
    const isIntroduction = index < rowIndex && INTRODUCTORY_NOTE.test(note.text);
    const isRelated =
      (isInSection && (isAdjacent || isIntroduction)) || isNamedIn(medicine, note.text);
    return isRelated ? note.text : [];
  });
