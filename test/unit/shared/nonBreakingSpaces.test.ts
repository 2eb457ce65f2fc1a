import {describe, expect, it} from 'vitest';

import {insertNonBreakingSpaces} from '../../../src/shared/ui/nonBreakingSpaces';

describe('insertNonBreakingSpaces', () => {
  it.each([
    ['Candesartan 16 mg/12,5 mg', 'Candesartan 16_mg/12,5_mg'],
    ['Fentanyl 25 µg/h Matrixpflaster', 'Fentanyl 25_µg/h Matrixpflaster'],
    ['Mi ¾ Tablette um 18:00 Uhr', 'Mi ¾_Tablette um 18:00_Uhr'],
    ['Noch 11 Tabletten, leer am 15. März', 'Noch 11_Tabletten, leer am 15._März'],
  ])('joins each number to its unit in "%s"', (text, expected) => {
    expect(insertNonBreakingSpaces(text)).toBe(expected.replaceAll('_', '\u00A0'));
  });

  it.each(['8 Tagebucheinträge', 'Ibuprofen 400 gegen Schmerzen', '128/82 mmHg'])(
    'keeps the line break opportunities of "%s"',
    text => {
      expect(insertNonBreakingSpaces(text)).toBe(text);
    },
  );
});
