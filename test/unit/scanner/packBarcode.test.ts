import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {parsePackBarcode} from '../../../src/features/scanner/packBarcode';

const GS = '\x1D';
const PZN = '17000010';
const NTIN = '04150170000105';
const PPN = '111700001070';
const SWISS_GTIN = '07680555000019';

it.each([
  '17000010',
  '-17000010',
  '*-17000010*',
  ']A0-17000010',
  'PZN - 1700 0010',
  'pzn: 17000010\n',
  PPN,
])('reads the PZN in %j', text => {
  expect(parsePackBarcode(text)).toEqual({pzn: PZN});
});

it('adds a leading zero to a 7-digit PZN', () => {
  expect(parsePackBarcode('-1700018')).toEqual({pzn: '01700018'});
});

it('reads the PZN inside a German EAN-13', () => {
  expect(parsePackBarcode('4150170000105')).toEqual({pzn: PZN, gtin: NTIN});
});

it('reads a foreign EAN-13 as a GTIN-14', () => {
  expect(parsePackBarcode('7680555000019')).toEqual({gtin: SWISS_GTIN});
});

describe.each([
  ['GS1', `01${NTIN}1728022910AB17${GS}21SERIAL`],
  ['GS1 with a leading separator', `${GS}01${NTIN}21SERIAL${GS}10AB17${GS}17280229`],
  ['GS1 with the GTIN last', `]d221SERIAL${GS}10AB17${GS}1728020001${NTIN}`],
  ['human-readable GS1', `(01)${NTIN} (17)280229 (10)AB17 (21)SERIAL`],
  ['PPN', `[)>\x1E06${GS}9N${PPN}${GS}SSERIAL${GS}1TAB17${GS}D280200\x1E\x04`],
  ['PPN without its envelope', `9N${PPN}${GS}1TAB17${GS}D280229${GS}SSERIAL`],
])('%s', (_format, text) => {
  it('yields the batch and the expiry date', () => {
    expect(parsePackBarcode(text)).toMatchObject({
      pzn: PZN,
      batch: 'AB17',
      expiryDate: '2028-02-29',
    });
  });

  it('yields no serial number', () => {
    expect(JSON.stringify(parsePackBarcode(text))).not.toContain('SERIAL');
  });
});

it('reads the PZN of a multi-market pack from identifier 710', () => {
  expect(parsePackBarcode(`01${SWISS_GTIN}710${PZN}`)).toEqual({pzn: PZN, gtin: SWISS_GTIN});
});

it('rejects a code that states two different PZNs', () => {
  expect(parsePackBarcode(`01${NTIN}71017000027`)).toBeNull();
});

it.each(['270229', '271301', '270001'])('omits the impossible expiry date %s', expiry => {
  expect(parsePackBarcode(`01${NTIN}17${expiry}`)).toEqual({pzn: PZN, gtin: NTIN});
});

it.each(['', '123', 'https://example.org/17000010', `10AB17${GS}17280229`, '010415017000'])(
  'returns null for %j, which has no product code',
  text => {
    expect(parsePackBarcode(text)).toBeNull();
  },
);

describe('properties', () => {
  const parameters = {seed: 20270111, numRuns: 1000};
  const generateDigits = length => fc.stringMatching(new RegExp(`^[0-9]{${length}}$`));
  const sumWeighted = (values, getWeight) =>
    values.reduce((sum, value, index) => sum + value * getWeight(index), 0);
  const listAcceptedCheckValues = (valueCount, createText) =>
    Array.from({length: valueCount}, (_, value) => value).filter(
      value => parsePackBarcode(createText(value)) !== null,
    );
  const getPznRemainder = body => sumWeighted([...body].map(Number), index => index + 1) % 11;

  it('returns null or a product code for any text, without throwing', () => {
    const fragment = fc.oneof(
      fc.constantFrom(
        GS,
        '\x1E',
        '[)>',
        ']d2',
        '(',
        '01',
        '10',
        '17',
        '710',
        '9N',
        '8P',
        'D',
        PZN,
        `01${NTIN}`,
        `9N${PPN}`,
      ),
      generateDigits(6),
      fc.string({unit: 'binary'}),
    );

    fc.assert(
      fc.property(fc.array(fragment), fragments => {
        const barcode = parsePackBarcode(fragments.join(''));

        expect(barcode === null || /^(\d{8}|\d{14})$/.test(barcode.pzn ?? barcode.gtin)).toBe(true);
      }),
      parameters,
    );
  });

  it('accepts only the correct check digit of a PZN', () => {
    fc.assert(
      fc.property(
        generateDigits(7),
        fc.constantFrom('', '-', `01${SWISS_GTIN}710`),
        (body, prefix) => {
          const expectedDigits = [getPznRemainder(body)].filter(remainder => remainder < 10);

          expect(listAcceptedCheckValues(10, digit => prefix + body + digit)).toEqual(
            expectedDigits,
          );
        },
      ),
      parameters,
    );
  });

  it('accepts only the correct check digit of a GTIN', () => {
    fc.assert(
      fc.property(
        generateDigits(12),
        fc.constantFrom('', '010', ']d2010', '8P0'),
        (body, prefix) => {
          const sum = sumWeighted([...body].map(Number), index => (index % 2 ? 3 : 1));

          expect(listAcceptedCheckValues(10, digit => prefix + body + digit)).toEqual([
            (1000 - sum) % 10,
          ]);
        },
      ),
      parameters,
    );
  });

  it('accepts only the correct check digits of a PPN', () => {
    fc.assert(
      fc.property(
        generateDigits(7).filter(body => getPznRemainder(body) < 10),
        fc.constantFrom('', '9N'),
        (pznBody, prefix) => {
          const body = `11${pznBody}${getPznRemainder(pznBody)}`;
          const sum = sumWeighted([...Buffer.from(body)], index => index + 2);

          expect(
            listAcceptedCheckValues(100, value => prefix + body + String(value).padStart(2, '0')),
          ).toEqual([sum % 97]);
        },
      ),
      parameters,
    );
  });
});
