import {readFileSync} from 'node:fs';

import {expect, it} from 'vitest';
import {prepareZXingModule} from 'zxing-wasm/reader';

import {decodeBarcodeImage} from '../../dev/preview/views/barcodeImage';
import {parsePackBarcode} from '../../src/features/scanner/packBarcode';
import {getRealDataPath} from '../support/realData';

const VECTORS = JSON.parse(readFileSync(getRealDataPath('barcodes/vectors.json'), 'utf8'));

it.each(VECTORS.filter(({valid}) => valid))(
  'reads the $symbology vector %#',
  ({input, expected}) => {
    const {pzn, gtin, batch, expiry} = expected;

    expect(parsePackBarcode(input)).toEqual({pzn, gtin, batch, expiryDate: expiry});
  },
);

it.each(VECTORS.filter(({valid}) => !valid))(
  'rejects the invalid $symbology vector %#',
  ({input}) => {
    expect(parsePackBarcode(input)).toBeNull();
  },
);

it('decodes the image of a printed medication plan with its Latin-1 umlauts', async () => {
  prepareZXingModule({
    overrides: {wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'))},
  });

  const text = await decodeBarcodeImage(
    readFileSync(getRealDataPath('medication-plans/hl7-pmp-mpplanbeispiel.png')),
  );

  expect(text).toMatch(/^<MP .*[äöüß].*<\/MP>\s*$/s);
});
