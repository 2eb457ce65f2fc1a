import {expect, it} from 'vitest';

import {
  cacheProduct,
  listCachedProducts,
  loadProduct,
  readCachedProduct,
} from '../../../src/features/products/productCache';
import {PRODUCT_CACHE_POLICY} from '../../../src/features/products/productsApi';
import {storeMedication} from '../../support/medicationBuilders';
import {buildProduct} from '../../support/productBuilders';
import {ANNA, BEN} from '../../support/profileBuilders';
import {createTestServices} from '../../support/testServices';

const PRODUCT = buildProduct();

const fillCache = async services => {
  for (let index = 0; index < PRODUCT_CACHE_POLICY.maxEntryCount; index++) {
    await cacheProduct(services, buildProduct({id: `other-${index}`}));
  }
};

it('lists the most recently opened product first', async () => {
  const {services} = await createTestServices();
  for (const id of ['first', 'second', 'third', 'first']) {
    await cacheProduct(services, buildProduct({id}));
  }

  expect((await listCachedProducts(services)).map(({id}) => id)).toEqual([
    'first',
    'third',
    'second',
  ]);
});

it('evicts the oldest product from a full cache', async () => {
  const {services} = await createTestServices();
  await cacheProduct(services, PRODUCT);

  await fillCache(services);

  expect(await readCachedProduct(services, PRODUCT.id)).toBeUndefined();
});

it('never evicts a product in the medication list of any profile', async () => {
  const {services} = await createTestServices({profiles: [ANNA, BEN]});
  await cacheProduct(services, PRODUCT);
  await storeMedication(services, {profileId: BEN.id, productId: PRODUCT.id});

  await fillCache(services);

  expect(await readCachedProduct(services, PRODUCT.id)).toEqual(PRODUCT);
});

it.each(['serverError', 'captivePortal', 'malformedJson'])(
  'loads the cached product during the fault %s',
  async fault => {
    const {services, backend} = await createTestServices();
    await cacheProduct(services, PRODUCT);
    backend.fault = fault;

    expect(await loadProduct(services, PRODUCT.id)).toEqual(PRODUCT);
  },
);

it('does not parse a leaflet again when it lists the products a second time', async () => {
  const {services} = await createTestServices();
  await cacheProduct(services, buildProduct({leafletHtml: '<p>Dosierung</p>'}));
  await listCachedProducts(services);
  const parseSpy = vi.spyOn(JSON, 'parse');
  onTestFinished(() => parseSpy.mockRestore());

  expect(await listCachedProducts(services)).toHaveLength(1);

  expect(parseSpy.mock.calls.join()).not.toContain('Dosierung');
});

it('treats a strength that release 1.0.0 cached as the amount in the register', async () => {
  const {services} = await createTestServices();
  const {baseSubstances, formCategory, doseUnit, compositionKey, registerStrength, ...product} =
    buildProduct({form: 'Sirup', strength: '4 g'});
  await cacheProduct(services, product);

  expect(await readCachedProduct(services, product.id)).toMatchObject({
    strength: null,
    registerStrength: '4 g',
    doseUnit: 'ml',
  });
});
