import {readdirSync, readFileSync} from 'node:fs';

import {transliterateUmlauts} from '@apobell/contract/textFolding';
import Papa from 'papaparse';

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
import {getPhoneticKey} from '../../server/src/products/search/spelling';
import {findListedSubstance, LISTED_SUBSTANCES} from '../../server/src/substances/substanceGroups';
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
  /** Equal for the German and the English name: `Alendronsäure` and `alendronic acid`. */
  const getNameKey = name =>
    getPhoneticKey(
      transliterateUmlauts(
        name
          .replace(/[*=]/g, '')
          .replace(/säure$/, 'ic acid')
          .replace(/e$/, ''),
      ),
    );

  const listAtcCodesBySubstance = () => {
    const [fileName] = readdirSync(getRealDataPath('substances')).filter(name =>
      name.startsWith('who-atc-ddd-2'),
    );
    const {data} = Papa.parse(readFileSync(getRealDataPath(`substances/${fileName}`), 'utf8'), {
      header: true,
      skipEmptyLines: true,
    });
    const rows = data.map(row => ({key: getNameKey(row.atc_name), code: row.atc_code}));
    return LISTED_SUBSTANCES.map(({pattern, group}) => {
      const key = getNameKey(pattern);
      return {
        pattern,
        classes: group.atc,
        codes: rows.filter(row => row.key === key).map(({code}) => code),
      };
    }).filter(({codes}) => codes.length > 0);
  };

  it('cover every substance of 90% of the German products that have substances', () => {
    const compositions = products
      .filter(({id, activeIngredients}) => id.length === 8 && activeIngredients.length > 0)
      .map(({activeIngredients}) => activeIngredients);
    const listedNames = new Set([...new Set(compositions.flat())].filter(findListedSubstance));

    const covered = compositions.filter(names => names.every(name => listedNames.has(name)));

    expect(covered.length / compositions.length).toBeGreaterThanOrEqual(0.9);
  });

  it('agree with the ATC classification for each substance that it names', () => {
    const substances = listAtcCodesBySubstance();

    const disagreements = substances.filter(
      ({classes, codes}) =>
        !codes.some(code => classes.some(atcClass => code.startsWith(atcClass))),
    );

    expect(substances.length).toBeGreaterThan(800);
    expect(disagreements).toEqual([]);
  });
});
