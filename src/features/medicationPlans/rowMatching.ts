import type {ProductSummary} from '@apobell/contract/products';

import type {PlanMedication} from './medicationPlan';
import type {SourcedMedication} from './planRepository';
import {findRowName} from './planWording';

export type ResolvedRow = {rowIndex: number; row: PlanMedication; product?: ProductSummary};

type Matcher = (resolvedRow: ResolvedRow, medication: SourcedMedication) => boolean;

const normaliseName = (name: string): string =>
  name.toLowerCase().replace(/\s/g, '').replaceAll(',', '.');

export const hasSameWording: Matcher = ({row}, {source}) =>
  JSON.stringify(row) === JSON.stringify(source?.row);

const hasSamePzn: Matcher = ({row: {pzn}}, {productId, source}) =>
  pzn !== undefined && (pzn === productId || pzn === source?.row.pzn);

const hasSamePznAndSection: Matcher = (resolvedRow, medication) =>
  hasSamePzn(resolvedRow, medication) &&
  resolvedRow.row.sectionTitle === medication.source?.row.sectionTitle;

/** A name includes the strength, so this finds another pack size but not another strength. */
const hasSameName: Matcher = ({row, product}, {name, source}) => {
  const rowName = findRowName(row, product);
  return [name, source && findRowName(source.row)].some(
    storedName => rowName && storedName && normaliseName(storedName) === normaliseName(rowName),
  );
};

const MATCHERS = [hasSameWording, hasSamePznAndSection, hasSamePzn, hasSameName];

/**
 * Pairs rows with stored medications one to one, by row index. The strictest matcher runs over all
 * rows first, because one PZN can fill several rows, as in a tapering course.
 */
export const matchRows = (
  rows: ResolvedRow[],
  medications: SourcedMedication[],
): Map<number, SourcedMedication> => {
  const isCurrent = (medication: SourcedMedication): boolean => medication.status !== 'ended';
  const matches = new Map<number, SourcedMedication>();
  const unmatched = new Set([...medications.filter(isCurrent), ...medications]);

  const applyMatcher = (isMatch: Matcher): void => {
    for (const resolvedRow of rows.filter(({rowIndex}) => !matches.has(rowIndex))) {
      const match = [...unmatched].find(medication => isMatch(resolvedRow, medication));
      if (match) {
        matches.set(resolvedRow.rowIndex, match);
        unmatched.delete(match);
      }
    }
  };

  applyMatcher(
    (row, medication) => medication.source?.isListed === true && hasSameWording(row, medication),
  );
  // Restarting an ended medication beside a current one would double the dose.
  for (const isMatch of MATCHERS) {
    applyMatcher((row, medication) => isCurrent(medication) && isMatch(row, medication));
  }
  MATCHERS.forEach(applyMatcher);
  return matches;
};
