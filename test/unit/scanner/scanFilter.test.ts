import {createScanFilter} from '../../../src/features/scanner/scanFilter';

/** Each scan is `[text, seconds]`. */
const listAcceptedTexts = (...scans) => {
  const {acceptScan} = createScanFilter();
  return scans
    .filter(([text, seconds]) => acceptScan(text, new Date(seconds * 1000)))
    .map(([text]) => text);
};

it('accepts each of two codes once while both stay in view', () => {
  expect(listAcceptedTexts(['A', 0], ['B', 1], ['A', 1.5], ['B', 2.5], ['A', 3])).toEqual([
    'A',
    'B',
  ]);
});

it('accepts a code again when it comes back into view', () => {
  expect(listAcceptedTexts(['A', 0], ['B', 2], ['A', 4])).toEqual(['A', 'B', 'A']);
});
