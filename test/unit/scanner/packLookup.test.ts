import {expect, it} from 'vitest';

import {cacheProduct} from '../../../src/features/products/productCache';
import {lookUpPack} from '../../../src/features/scanner/packLookup';
import {buildProduct, createProductRoutes} from '../../support/productBuilders';
import {createTestServices} from '../../support/testServices';

const PRODUCT = buildProduct({id: '17000010'});
const DATA_MATRIX = '01041501700001051728022910BATCH7\x1D21SERIAL9';

it.each(['product', 'medication', 'vaccination'])(
  'sends only the product code for the purpose %s',
  async purpose => {
    const {services, backend} = await createTestServices();

    await lookUpPack(services, DATA_MATRIX, purpose);

    expect(backend.requests.at(-1).path).toBe('/products/by-barcode/17000010');
    expect(JSON.stringify(backend.requests)).not.toMatch(/SERIAL9|BATCH7|280229|2028/);
  },
);

it('sends nothing for an unreadable code', async () => {
  const {services, backend} = await createTestServices();

  await lookUpPack(services, '<MP><P g="Anna"/></MP>', 'product');

  expect(backend.requests).toEqual([]);
});

it('reports an empty list as not found', async () => {
  const {services} = await createTestServices({routes: {'/products/by-barcode/17000010': []}});

  expect(await lookUpPack(services, DATA_MATRIX, 'product')).toMatchObject({
    kind: 'failed',
    failure: 'notFound',
  });
});

it.each(['serverError', 'captivePortal', 'malformedJson'])(
  'reports the fault %s as unavailable, not as an unknown product',
  async fault => {
    const {services, backend} = await createTestServices({routes: createProductRoutes([PRODUCT])});
    backend.fault = fault;

    expect(await lookUpPack(services, DATA_MATRIX, 'product')).toMatchObject({
      kind: 'failed',
      failure: 'unavailable',
    });
  },
);

it('matches a cached product while offline', async () => {
  const {services} = await createTestServices({deviceState: {isConnected: false}});
  await cacheProduct(services, PRODUCT);

  const lookup = await lookUpPack(services, DATA_MATRIX, 'product');

  expect(lookup.matches).toEqual([{kind: 'product', record: PRODUCT}]);
});

it('matches a cached product by its EAN while offline', async () => {
  const {services} = await createTestServices({deviceState: {isConnected: false}});
  await cacheProduct(services, {...PRODUCT, barcodes: ['7680555000019']});

  const lookup = await lookUpPack(services, '7680555000019', 'product');

  expect(lookup.matches).toMatchObject([{record: {id: PRODUCT.id}}]);
});

it('matches the product when a scanned vaccine is not in the vaccine list', async () => {
  const {services} = await createTestServices({routes: createProductRoutes([PRODUCT])});

  const lookup = await lookUpPack(services, DATA_MATRIX, 'vaccination');

  expect(lookup.matches).toEqual([{kind: 'product', record: PRODUCT}]);
});
