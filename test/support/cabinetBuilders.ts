import {groupItems} from '@apobell/contract/groupItems';
import {computeGtinCheckDigit} from '@apobell/contract/productCodes';

import {createPack} from '../../src/features/cabinet/cabinetPack';
import {listPacks, savePack} from '../../src/features/cabinet/cabinetRepository';

/** The text of a GS1 DataMatrix. `expiry` is `YYMMDD`, and `serial` may be null. */
export const buildDataMatrix = ({
  pzn = '17000010',
  expiry = '280300',
  batch = 'L42',
  serial = 'SN1',
} = {}) =>
  `0104150${pzn}${computeGtinCheckDigit(`04150${pzn}`)}17${expiry}10${batch}` +
  (serial ? `\x1D21${serial}` : '');

/** Routes of the fake backend that serve `products` by PZN prefix. */
export const createPrefixRoutes = products =>
  Object.fromEntries(groupItems(products, ({id}) => `/products/by-pzn-prefix/${id.slice(0, 3)}`));

export const storePacks = ({database}, packs) =>
  database.runTransaction(async transaction => {
    for (const fields of packs) {
      await savePack(transaction, createPack({name: 'Dolorin', ...fields}));
    }
  });

export const listStoredPacks = ({database}) => listPacks(database);
