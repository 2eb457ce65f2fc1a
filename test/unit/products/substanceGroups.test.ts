import {
  findListedSubstance,
  findSubstanceGroups,
  LISTED_SUBSTANCES,
} from '../../../server/src/substances/substanceGroups';

it('describes each listed ingredient in German and English', () => {
  expect(findSubstanceGroups(['Ramipril', 'Unbekanntin'])).toEqual([
    {
      substance: 'Ramipril',
      de: 'ACE-Hemmer, senkt den Blutdruck',
      en: 'ACE inhibitor, lowers blood pressure',
    },
  ]);
});

it.each([
  ['an appended salt', 'Metoprololsuccinat', 'metoprolol'],
  ['a metal salt', 'Atorvastatin-Calcium', 'atorvastatin'],
  ['a leading salt', 'Natrium(prednisolon-21-succinat)', '*prednisolon'],
  ['a name that contains another', 'Apomorphinhydrochlorid', 'apomorphin'],
  ['a name that starts with another', 'Povidon-Iod', 'povidon-iod'],
  ['a spelled-out umlaut', 'FOLSAEURE', 'folsäure'],
])('recognises %s', (_description, ingredientName, pattern) => {
  expect(findListedSubstance(ingredientName).pattern).toBe(pattern);
});

it('does not take the plant Eisenhut for iron', () => {
  expect(findListedSubstance('Eisenhut')).toBeUndefined();
});

it('lists each substance once', () => {
  const patterns = LISTED_SUBSTANCES.map(({pattern}) => pattern);

  expect(patterns.filter((pattern, index) => patterns.indexOf(pattern) !== index)).toEqual([]);
});
