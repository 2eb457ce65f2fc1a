import {parsePzn} from '@apobell/contract/productCodes';
import type {ProductSummary} from '@apobell/contract/products';

import type {SqlReader} from '../../shared/database/database';
import type {Services} from '../core/services/services';
import {findCachedProductsByCode} from '../products/productCache';
import {fetchProductsByPzn} from '../products/pznLookup';
import {toProductFields} from './cabinetPack';
import {listPendingPacks, savePack} from './cabinetRepository';

const listPendingCodes = async (reader: SqlReader): Promise<string[]> => [
  ...new Set((await listPendingPacks(reader)).flatMap(({productCode}) => productCode ?? [])),
];

/** Maps a code that has no product to undefined, and omits a code whose request failed. */
const findProducts = async (
  services: Services,
  codes: string[],
): Promise<Map<string | null, ProductSummary | undefined>> => {
  const pzns = codes.filter(parsePzn);
  const {products, failedPzns} = await fetchProductsByPzn(services, pzns);
  const productsByCode = new Map(
    pzns
      .filter(pzn => !failedPzns.includes(pzn))
      .map(pzn => [pzn, products.find(({id}) => id === pzn)]),
  );
  // A request for a GTIN would name the product, so only the cache is searched.
  for (const gtin of codes.filter(code => !parsePzn(code))) {
    const matches = await findCachedProductsByCode(services, gtin);
    productsByCode.set(gtin, matches.length === 1 ? matches[0] : undefined);
  }
  return productsByCode;
};

/** Completes the pending packs from the catalogue. A typed name stays. */
export const resolvePackNames = async (services: Services): Promise<void> => {
  const {database} = services;
  const productsByCode = await findProducts(services, await listPendingCodes(database));
  if (productsByCode.size === 0) {
    return;
  }
  await database.runTransaction(async transaction => {
    // Read again, because a pack may have been edited or deleted during the requests.
    const packs = await listPendingPacks(transaction);
    for (const pack of packs.filter(({productCode}) => productsByCode.has(productCode))) {
      const product = productsByCode.get(pack.productCode);
      const fields = product ? toProductFields(product) : pack;
      const name = pack.name ?? fields.name;
      await savePack(transaction, {...pack, ...fields, name, isLookupPending: false});
    }
  });
};
