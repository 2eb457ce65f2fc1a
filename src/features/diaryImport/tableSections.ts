import {assertLastRowComplete} from '@apobell/contract/csv/csvTable';

import {hasDateColumn, isValueRole, parseLabel} from './columnRoles';

const DATE_START =
  /^(\d+[./-] ?\d+[./-] ?\d|\d{10}|[a-z]+\.? \d\d?, \d{4}|\d\d?\.? [a-zä]+\.? \d{4})/i;
/** A cell of a row that gives the units below a header. */
const UNIT_ONLY = /^[[( –-]*(mmHg|bpm|1?\/min|kg|lbs?|mg\/dl|mmol\/l|°C|%)?[\]) ]*$/i;

/** `rowNumber` is 1-based, as a spreadsheet shows it. `cells` are trimmed. */
export type TableRow = {rowNumber: number; cells: string[]};

/** A table without a header row has empty `headers`. */
export type TableSection = {title: string; headers: string[]; rows: TableRow[]};

const classifyRow = (texts: string[]): 'ignored' | 'title' | 'header' | 'data' => {
  if (texts.some(text => DATE_START.test(text))) {
    return 'data';
  }
  if (texts.every(text => UNIT_ONLY.test(text))) {
    return 'ignored';
  }
  if (!texts.some(text => /^\d/.test(text))) {
    return texts.length === 1 ? 'title' : 'header';
  }
  const roles = texts.map(text => parseLabel(text).role).filter(role => role !== null);
  return roles.length > 1 && hasDateColumn(roles) ? 'header' : 'data';
};

/** A title such as `Blutdruck` ends the table before it, whereas a month's name does not. */
const startsHeaderlessTable = (title: string, previousSection?: TableSection): boolean =>
  !previousSection ||
  (title !== '' && previousSection.rows.length > 0 && isValueRole(parseLabel(title).role));

/**
 * Starts a section at each header row, known or not, so that no row is read under the header of
 * another table.
 */
export const splitSections = (csvRows: string[][]): TableSection[] => {
  const sections: TableSection[] = [];
  let title = '';
  csvRows.forEach((rawCells, index) => {
    const cells = rawCells.map(cell => cell.trim());
    const texts = cells.filter(Boolean);
    const kind = classifyRow(texts);
    if (kind === 'ignored') {
      return;
    }
    if (kind === 'title') {
      title = texts[0];
      return;
    }
    if (kind === 'header' || startsHeaderlessTable(title, sections.at(-1))) {
      sections.push({title, headers: kind === 'header' ? cells : cells.map(() => ''), rows: []});
    }
    if (kind === 'data') {
      sections[sections.length - 1].rows.push({rowNumber: index + 1, cells});
    }
    title = '';
  });
  const lastSection = sections.at(-1);
  if (lastSection?.rows.at(-1)?.rowNumber === csvRows.length) {
    assertLastRowComplete(csvRows, lastSection.headers.length);
  }
  return sections.filter(section => section.rows.length > 0);
};
