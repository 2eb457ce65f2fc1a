import {parsePzn} from '@apobell/contract/productCodes';

import {loadEverydayProducts} from '../../../dev/demoData/products/everydayProducts';
import {generateGenericProducts} from '../../../dev/demoData/products/genericProducts';
import {
  createSampleInsert,
  createSampleLeaflet,
} from '../../../dev/demoData/products/sampleDocuments';

it('generates more than 90,000 valid PZNs outside the assigned range', () => {
  const ids = [...generateGenericProducts()].map(({id}) => id);

  expect(new Set(ids).size).toBeGreaterThan(90_000);
  expect(ids.filter(id => !parsePzn(id)?.startsWith('9'))).toEqual([]);
});

it('has at least 30 everyday products', () => {
  expect(loadEverydayProducts().length).toBeGreaterThanOrEqual(30);
});

it.each([createSampleLeaflet, createSampleInsert])(
  'marks the text of %o as a sample',
  createDocument => {
    expect(createDocument(loadEverydayProducts()[0])).toContain('Beispieltext');
  },
);
