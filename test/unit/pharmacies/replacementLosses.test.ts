import {findReplacementLosses} from '../../../server/src/duties/replacementLosses';

const buildDuties = (district, dutyCount) =>
  Array.from({length: dutyCount}, (_, index) => ({district, pharmacyId: `${district}-${index}`}));

it('reports a two-row correction of a city with three duties a night', () => {
  const replacement = {replaced: buildDuties('Bremen', 6), supplied: buildDuties('Bremen', 2)};

  expect(findReplacementLosses(replacement, false)).toContain(
    'duties in Bremen: 6 would be deleted and 2 supplied; the file lacks 4 of their pharmacies',
  );
});

it('reports a district that a large roster lacks', () => {
  const supplied = buildDuties('München', 1000);
  const replaced = [...supplied, ...buildDuties('Lindau', 7)];

  expect(findReplacementLosses({replaced, supplied}, false)).toEqual([
    expect.stringContaining('duties in Lindau: 7 would be deleted'),
  ]);
});

it('reports a roster that lacks 5% of its rows', () => {
  const replacement = {replaced: buildDuties('Berlin', 200), supplied: buildDuties('Berlin', 190)};

  expect(findReplacementLosses(replacement, false)).toEqual([
    expect.stringContaining('200 would be deleted and 190 supplied'),
  ]);
});

it("does not offset an excerpt's loss in one district by a duty in another", () => {
  const replaced = buildDuties('Fürth', 2);
  const supplied = [...buildDuties('Fürth', 1), ...buildDuties('Erlangen', 1)];

  expect(findReplacementLosses({replaced, supplied}, true)).toEqual([
    expect.stringContaining('duties in Fürth'),
  ]);
});

it('accepts a duty that passes to a pharmacy in another district', () => {
  const replaced = buildDuties('Fürth', 7);
  const supplied = [...buildDuties('Fürth', 6), ...buildDuties('Erlangen', 1)];

  expect(findReplacementLosses({replaced, supplied}, false)).toEqual([]);
});
