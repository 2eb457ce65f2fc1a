import {deletePacks} from '../../../src/features/cabinet/cabinetRepository';
import {resolvePackNames} from '../../../src/features/cabinet/nameLookup';
import {cacheProduct} from '../../../src/features/products/productCache';
import {createPrefixRoutes, listStoredPacks, storePacks} from '../../support/cabinetBuilders';
import {buildProduct} from '../../support/productBuilders';
import {createTestServices} from '../../support/testServices';

const SWISS_GTIN = '07680555000019';

const createPhone = async (fields = {}) => {
  const phone = await createTestServices({routes: createPrefixRoutes([buildProduct()])});
  await storePacks(phone.services, [
    {id: 'pack', name: null, productCode: '17000010', isLookupPending: true, ...fields},
  ]);
  return phone;
};

const resolvePacks = async services => {
  await resolvePackNames(services);
  return listStoredPacks(services);
};

it('names a pack after sending only three digits of its PZN', async () => {
  const {backend, services} = await createPhone();

  expect(await resolvePacks(services)).toMatchObject([{name: 'Dolorin 400 mg'}]);
  expect(backend.requests.map(({path}) => path)).toEqual(['/products/by-pzn-prefix/170']);
});

it.each(['serverError', 'captivePortal'])('keeps the lookup pending after a %s', async fault => {
  const {backend, services} = await createPhone();
  backend.fault = fault;

  expect(await resolvePacks(services)).toMatchObject([{name: null, isLookupPending: true}]);
});

it('ends the lookup of a PZN that the catalogue lacks', async () => {
  const {services} = await createPhone({productCode: '17000027'});

  expect(await resolvePacks(services)).toMatchObject([{name: null, isLookupPending: false}]);
});

it('keeps a typed name and adds the substances', async () => {
  const {services} = await createPhone({name: 'Kopfweh'});

  expect(await resolvePacks(services)).toMatchObject([
    {name: 'Kopfweh', substanceNames: 'Ibuprofen'},
  ]);
});

it('names a GTIN from the cache, without a request', async () => {
  const {backend, services} = await createPhone({productCode: SWISS_GTIN});
  await cacheProduct(services, buildProduct({barcodes: [SWISS_GTIN]}));

  expect(await resolvePacks(services)).toMatchObject([{name: 'Dolorin 400 mg'}]);
  expect(backend.requests).toEqual([]);
});

it('does not restore a pack that is removed during the request', async () => {
  const {backend, services} = await createPhone();
  backend.routes['/products/by-pzn-prefix/170'] = async () => {
    await services.database.runTransaction(transaction => deletePacks(transaction, ['pack']));
    return [buildProduct()];
  };

  expect(await resolvePacks(services)).toEqual([]);
});
