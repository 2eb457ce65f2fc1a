import {createPzn, startCatalogueApi} from '../../support/catalogueApi';

const ROWS = [
  ['Dolomin', 'Ibuprofen', '400 mg', 'Filmtablette'],
  ['Dolomin forte', 'Ibuprofen', '1200 mg', 'Filmtablette'],
  ['Dolomin junior', 'Ibuprofen', '20 mg/ml', 'Suspension zum Einnehmen'],
  ['Febrex Kinder', 'Paracetamol', '250 mg', 'Zäpfchen'],
  ['Analgor', 'Oxycodon', '10 mg', 'Retardtablette'],
  ['Tensomin', 'Ramipril', '5 mg', 'Tablette'],
  ['Tensomin mite', 'Ramipril', '2,5 mg', 'Tablette'],
  ['Cardiol', 'Bisoprololfumarat', '5 mg', 'Tablette'],
  ['Dermacort', 'Hydrocortison', '5 mg/g', 'Creme'],
  ['Rhinocor', 'Mometasonfuroat', '50 µg', 'Nasenspray'],
  ['Rhinofrei', 'Xylometazolin', '1 mg/ml', 'Nasenspray'],
  ['Laryngin', 'Benzydamin', '3 mg', 'Lutschtablette'],
  ['Crinacort', 'Clobetasol', '0,5 mg/g', 'Lösung'],
  ['Ocuprofen', 'Flurbiprofen', '0,3 mg/ml', 'Augentropfen'],
  ['Pharyngol direkt', 'Flurbiprofen', '8,75 mg', 'Mundspray'],
  ['Lindavit', 'Lindenblüten', '', 'Arzneitee'],
  ['Infuvit', 'D-Pantothensäure|Colecalciferol', '', 'Infusionslösung'],
  ['Sonnenvit', 'Colecalciferol', '1000 I.E.', 'Tablette'],
  ['Multivit', 'Vitamin A|Ascorbinsäure|Biotin|Thiamin|Riboflavin', '', 'Kapsel'],
  ['Citrovit', 'Ascorbinsäure', '500 mg', 'Tablette'],
  ['Erectol', 'Tadalafil', '20 mg', 'Tablette'],
  ['Erectol mite', 'Tadalafil', '5 mg', 'Tablette'],
  ['Cobavit', 'Cyanocobalamin', '1 mg', 'Tablette'],
  ['Sartanol', 'Losartan-Kalium', '50 mg', 'Tablette'],
  ['Postinella', 'Levonorgestrel', '1,5 mg', 'Tablette'],
  ['Minigest', 'Levonorgestrel', '0,03 mg', 'Tablette'],
].map(([name, activeIngredients, strength, form]) => ({
  id: createPzn(),
  name,
  activeIngredients,
  strength,
  form,
}));

let api;

const getBody = async path => (await api.getJson(encodeURI(path))).body;
const listNames = products => products.map(({name}) => name);
const searchNames = async query => listNames(await api.searchProducts(query));

beforeAll(async () => {
  api = await startCatalogueApi();
  await api.importRows([...ROWS, {id: '2000000000015', name: 'Ramipril'}]);
  await api.refreshSearchIndex();
  return api.stopApi;
});

describe('everyday words', () => {
  it.each([
    ['a substance group', 'Betablocker', 'Cardiol'],
    ['an English group', 'beta blocker', 'Cardiol'],
    ['its strength in a larger unit', 'Ibuprofen 1,2 g', 'Dolomin forte'],
    ['a form word', 'Ibuprofen Saft', 'Dolomin junior'],
    ['a compound with a substance', 'ibuprofensaft', 'Dolomin junior'],
    ['a compound with a lay word', 'Fieberzäpfchen', 'Febrex Kinder'],
    ['a compound with a group', 'Kortisonsalbe', 'Dermacort'],
    ['the plural of an official form', 'Halsschmerztabletten', 'Laryngin'],
    ['a compound with a linking s', 'Erkältungstee', 'Lindavit'],
    ['a compound of three parts', 'Kinderfieberzäpfchen', 'Febrex Kinder'],
    ['a compound with a stop word', 'Schnupfenbeschwerden', 'Rhinofrei'],
    ['a compound whose second part starts like an ending', 'Schnupfenmedikament', 'Rhinofrei'],
    ['a qualifier', 'ibuprofen für Kinder', 'Dolomin junior'],
    ['a word with digits', 'Vitamin B 12', 'Cobavit'],
    ['a strength that is also in the name of its group', 'Tadalafil 5 mg', 'Erectol mite'],
    ['an inflected lay word', 'Sonnenbrandes', 'Dermacort'],
    ['a phrase with stop words', 'Mittel gegen Schnupfen', 'Rhinofrei'],
  ])('finds a product by %s', async (_description, query, name) => {
    const results = await api.searchProducts(query);

    expect(results).toMatchObject([{name}]);
    expect(results[0]).not.toHaveProperty('correctedQuery');
  });

  it('does not take a solution of unknown route for a syrup', async () => {
    expect(await api.searchProducts('Clobetasol Saft')).toMatchObject([{ignoredWords: ['saft']}]);
  });

  it('ranks the eye drops of a substance behind its other forms', async () => {
    expect((await searchNames('Halsschmerzen')).at(-1)).toBe('Ocuprofen');
  });

  it('finds only the emergency strength of levonorgestrel as Pille danach', async () => {
    expect(await searchNames('Pille danach')).toEqual(['Postinella']);
  });

  it('does not correct a short word to a term that is no name', async () => {
    expect(await searchNames('Biber')).toEqual([]);
  });

  it('finds nothing by a qualifier beside an unknown word', async () => {
    expect(await searchNames('Zigarette danach')).toEqual([]);
  });

  it('corrects the first part of a compound', async () => {
    expect(await api.searchProducts('iboprofensaft')).toMatchObject([
      {name: 'Dolomin junior', correctedQuery: 'ibuprofen saft'},
    ]);
  });

  it('marks a result that only its group matches', async () => {
    expect((await api.searchProducts('Blutdruck'))[0].isGroupMatch).toBe(true);
    expect((await api.searchProducts('Tensomin'))[0].isGroupMatch).toBeUndefined();
  });
});

describe('ranking', () => {
  it('lists one product of each substance of a group first', async () => {
    expect(await searchNames('Blutdruck')).toEqual([
      'Tensomin',
      'Cardiol',
      'Sartanol',
      'Tensomin mite',
    ]);
  });

  it('lists common painkillers before opioids', async () => {
    expect((await searchNames('Schmerzmittel')).slice(0, 3)).toEqual([
      'Dolomin',
      'Febrex Kinder',
      'Analgor',
    ]);
  });

  it('does not take a leading single letter for a name', async () => {
    expect((await searchNames('Vitamin D'))[0]).toBe('Sonnenvit');
  });

  it('lists a single vitamin before a mixture that names it', async () => {
    expect(await searchNames('Vitamin C')).toEqual(['Citrovit', 'Multivit']);
  });

  it('lists products with a PZN before a closer match that has none', async () => {
    expect(await searchNames('ramipril')).toEqual(['Tensomin', 'Tensomin mite', 'Ramipril']);
  });
});

describe('a word that prevents all results', () => {
  it.each([
    ['is unknown', 'ibuprofen gummibärchen', 'gummibärchen'],
    ['belongs to other products', 'ibuprofen direkt', 'direkt'],
    ['is a form word that starts a lay word', 'ibuprofen gel', 'gel'],
    ['comes first', 'Zäpfchen Ibuprofen', 'zäpfchen'],
    ['ends a compound', 'ibuprofenzäpfchen', 'zäpfchen'],
  ])('is ignored and reported when it %s', async (_description, query, word) => {
    const results = await api.searchProducts(query);

    expect(results).toHaveLength(3);
    expect(results[0]).toMatchObject({correctedQuery: 'ibuprofen', ignoredWords: [word]});
  });

  it('is an age, which is not taken for a strength', async () => {
    expect(await searchNames('ibuprofen 4 Jahre')).toHaveLength(3);
  });

  it('is kept when only a form would remain', async () => {
    expect(await searchNames('unbekanntin tabletten')).toEqual([]);
  });
});

it('does not match every product with the non-Latin part of a compound', async () => {
  expect(await searchNames('яяяspülung')).toEqual([]);
});

it.each(['ohne', 'nicht', 'außer'])('excludes the word after %s', async negation => {
  expect(await api.searchProducts(`Nasenspray ${negation} Kortison`)).toMatchObject([
    {name: 'Rhinofrei', ignoredWords: [negation, 'kortison']},
  ]);
});

it('does not find a substance by its salt in a symptom query', async () => {
  expect(await searchNames('Kalium zu hoch')).toEqual([]);
});

describe('filters', () => {
  it.each([
    ['form=liquid', ['Dolomin junior']],
    ['strength=400 mg', ['Dolomin']],
    ['form=liquid&strength=400 mg', []],
  ])('keeps the products with %s', async (filters, names) => {
    expect(listNames(await getBody(`/products?q=ibuprofen&${filters}`))).toEqual(names);
  });

  it('offers every form, and the strengths of the chosen form in ascending order', async () => {
    expect(await getBody('/products/search/filters?q=ibuprofen&form=tablet')).toEqual({
      forms: [
        {value: 'tablet', productCount: 2},
        {value: 'liquid', productCount: 1},
      ],
      strengths: [
        {value: '400 mg', productCount: 1},
        {value: '1200 mg', productCount: 1},
      ],
    });
  });
});
