import {
  EVERYDAY_QUERIES,
  listUnansweredQueries,
} from '../../benchmarks/server/products/everydayQueries';
import {
  generateSearchQueries,
  hasIntendedProduct,
  loadProductSummaries,
} from '../../benchmarks/server/products/searchQueries';
import {bfarmImporter} from '../../server/src/products/bfarm/bfarmImporter';
import {productCsvImporter} from '../../server/src/products/csv/productCsvImporter';
import {findListedSubstance} from '../../server/src/substances/substanceGroups';
import {startCatalogueApi} from '../support/catalogueApi';
import {getRealDataPath} from '../support/realData';

let api;
let products;

beforeAll(async () => {
  api = await startCatalogueApi();
  await api.importFile(bfarmImporter, getRealDataPath('products/20240617-REFERENCE.zip'));
  await api.importFile(productCsvImporter, getRealDataPath('products/trade-names.csv'));
  await api.importFile(productCsvImporter, getRealDataPath('products/swiss-packs.csv'));
  products = await loadProductSummaries(api.databaseUrl);
  return api.stopApi;
});

describe('the search', () => {
  it('has the intended product in the top five for 99% of generated queries', async () => {
    const queries = generateSearchQueries(products, {seed: 'test', substanceCount: 1000});
    let foundCount = 0;

    for (const query of queries) {
      foundCount += Number(hasIntendedProduct(query, await api.searchProducts(query.text)));
    }

    expect(foundCount / queries.length).toBeGreaterThanOrEqual(0.99);
  });

  it('answers 95% of the everyday queries', async () => {
    const unansweredQueries = await listUnansweredQueries(api.searchProducts);

    expect(unansweredQueries.length / EVERYDAY_QUERIES.length).toBeLessThanOrEqual(0.05);
  });
});

describe('the substance groups', () => {
  it('cover every substance of 90% of the German products that have substances', () => {
    const compositions = products
      .filter(({id, activeIngredients}) => id.length === 8 && activeIngredients.length > 0)
      .map(({activeIngredients}) => activeIngredients);
    const listedNames = new Set([...new Set(compositions.flat())].filter(findListedSubstance));

    const covered = compositions.filter(names => names.every(name => listedNames.has(name)));

    expect(covered.length / compositions.length).toBeGreaterThanOrEqual(0.9);
  });
});
