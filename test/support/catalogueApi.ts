import {zipSync} from 'fflate';
import Papa from 'papaparse';

import {generatePzns} from '../../dev/demoData/products/demoCodes';
import {bfarmImporter} from '../../server/src/products/bfarm/bfarmImporter';
import {productCsvImporter} from '../../server/src/products/csv/productCsvImporter';
import {startTestApi} from './testApi';

const pzns = generatePzns(1000, 1);

/** Returns a valid PZN that no earlier call returned. It starts with zeros. */
export const createPzn = () => pzns.next().value;

/** Each product is `{pzn, name?, form?, substances: [[name, strength]]}`. */
export const buildReferenceTables = products => {
  const hasNames = products.some(({name}) => name);
  return {
    productTable: [
      `RMP_KEY|RMP_PZN|RMP_PFM_NAME${hasNames ? '|RMP_MPD_NAME' : ''}`,
      ...products.map(
        ({pzn, name = '', form = 'Tablette'}) =>
          `${pzn}|${pzn}|${form}${hasNames ? `|${name}` : ''}`,
      ),
    ].join('\r\n'),
    substanceTable: [
      'RPP_KEY|RSE_SUBSTANCE_NAME|RSE_SUBSTANCE_STRENGTH|RSE_SUBSTANCE_RANK',
      ...products.flatMap(({pzn, substances = [['Ramipril', '5 mg']]}) =>
        substances.map(([name, strength], index) => `${pzn}-1|${name}|${strength}|${index + 1}`),
      ),
    ].join('\r\n'),
  };
};

export const buildReferenceArchive = ({productTable, substanceTable}) =>
  zipSync({
    '20270101-REFERENCE_MEDICINAL_PRODUCT.dsv': Buffer.from(productTable),
    '20270101-REFERENCE_SUBSTANCE.dsv': Buffer.from(substanceTable),
  });

/** Starts the test API with shortcuts for importing and reading products. */
export const startCatalogueApi = async () => {
  const api = await startTestApi();
  const importCsv = content => api.importContent(productCsvImporter, 'products.csv', content);
  const importArchive = content => api.importContent(bfarmImporter, 'reference.zip', content);
  return {
    ...api,
    importCsv,
    importArchive,
    importRows: rows =>
      importCsv(Papa.unparse(rows, {columns: [...new Set(rows.flatMap(Object.keys))]})),
    importReference: products =>
      importArchive(buildReferenceArchive(buildReferenceTables(products))),
    getProduct: async id => (await api.getJson(`/products/${id}`)).body,
    searchProducts: async (query, offset = 0) => {
      await api.refreshSearchIndex();
      return (await api.getJson(`/products?q=${encodeURIComponent(query)}&offset=${offset}`)).body;
    },
  };
};
