import {createCatalogueEvidence} from '../../../server/src/products/labels/catalogueEvidence';
import {deriveProductFacts} from '../../../server/src/products/labels/productFacts';
import {createProductLabel} from '../../../server/src/products/labels/productLabel';

const SYRUP = 'Suspension zum Einnehmen';
const PATCH = 'transdermales Pflaster';
const INJECTION = 'Injektionslösung';

/** Labels `products` as one catalogue. */
const createLabels = (...products) => {
  const facts = products.map(
    ({
      name = null,
      form = 'Tablette',
      substances = ['Musterol'],
      register = null,
      publisher = null,
    }) =>
      deriveProductFacts({
        id: '17000010',
        sourceName: name,
        form,
        activeIngredients: substances,
        registerStrength: register,
        publisherStrength: publisher,
      }),
  );
  const evidence = createCatalogueEvidence();
  facts.forEach(evidence.addProduct);
  return facts.map(product => createProductLabel(product, evidence));
};

const listStrengths = (...products) => createLabels(...products).map(label => label.strength);
const listKeys = (...products) => createLabels(...products).map(label => label.compositionKey);

describe('the strength', () => {
  it.each([
    ['the content of a bottle', {name: 'MUSTER SAFT', form: 'Sirup', register: '4 g'}],
    ['an amount in an unknown volume', {form: SYRUP, register: '20 mg'}],
    [
      'the content of an insulin pen',
      {form: INJECTION, substances: ['Insulin lispro'], register: '300 I.E.'},
    ],
    ['the concentration of a syringe', {form: INJECTION, register: '50 mg/ml'}],
    ['the load of a patch', {form: PATCH, register: '11 mg'}],
    ['the size of a tube', {name: 'MUSTER CREME 30G', form: 'Creme', register: '10 mg'}],
    ['an amount converted to the free base', {register: '14,19 mg'}],
    ['the weight of a mineral salt', {substances: ['Magnesiumoxid'], register: '250 mg'}],
    [
      'the weight of an enzyme powder',
      {name: 'MUSTER 20000', substances: ['Pankreatin'], register: '300 mg'},
    ],
    ['the weight of a carrier oil', {substances: ['Ölige Lösung von Musterol'], register: '20 mg'}],
    ['the tablets of a starter pack', {register: '15 mg + 20 mg'}],
    [
      'amounts whose order the name may reverse',
      {name: 'ZWEITOL/ERSTOL AL', substances: ['Erstol', 'Zweitol'], register: '5 mg + 10 mg'},
    ],
    [
      'one of two concentrations in a name',
      {name: 'MUSTER 0.3MG/ML+5MG/ML', form: null, substances: []},
    ],
  ])('is not %s', (_description, product) => {
    expect(listStrengths(product)).toEqual([null]);
  });

  it.each([
    ['5 µg/h', {name: 'MUSTER 5UG/H 7 TAGE', form: PATCH, register: '5 mg'}],
    ['25 µg/h', {name: 'MUSTER 4.2MG 25UG/H', form: PATCH, register: '4,2 mg'}],
    ['35 µg/h', {form: PATCH, register: '35 Mikrogramm / Stunde'}],
    ['100 mg/5 ml', {name: 'MUSTER 100MG/5ML', form: SYRUP, register: '2 g'}],
    ['100 I.E./ml', {form: INJECTION, substances: ['Insulin lispro'], register: '100 IE / 1 ml'}],
    ['1000 mg', {name: 'MUSTER AL 1.000MG', register: '780 mg'}],
    ['50 mg', {name: 'MUSTER 50 1A PHARMA', register: '46,5 mg'}],
    ['75 µg', {name: 'MUSTER 75', register: '0,075 mg'}],
    ['500.000 I.E.', {name: 'MUSTER 500 000 I.E.'}],
    ['5600 I.E.', {name: "Muster 5'600 IE"}],
    ['5 mg', {register: '5 mg'}],
    ['10 mg', {register: '0,01 g'}],
    ['75 µg', {register: '0,075 mg'}],
    ['0,07 mg', {name: 'MUSTER 0.07MG', register: '0,07 mg'}],
    ['20 mg/ml', {form: SYRUP, register: '2 g', publisher: '20mg / ml'}],
    [
      '5 mg + 10 mg',
      {name: 'MUSTER 10/5MG', substances: ['Erstol', 'Zweitol'], register: '5 mg + 10 mg'},
    ],
  ])('is %s where the pack says so', (expected, product) => {
    expect(listStrengths(product)).toEqual([expected]);
  });

  it('is taken from named products of the same composition', () => {
    expect(listStrengths({register: '7,5 mg'}, {name: 'MUSTER 10MG', register: '7,5 mg'})).toEqual([
      '10 mg',
      '10 mg',
    ]);
  });

  it('follows the order of its own substances when taken from another product', () => {
    const [strength] = listStrengths(
      {substances: ['Erstol', 'Zweitol'], register: '9 mg + 4,5 mg'},
      {name: 'MUSTER 10/5MG', substances: ['Zweitol', 'Erstol'], register: '4,5 mg + 9 mg'},
    );

    expect(strength).toBe('10 mg + 5 mg');
  });

  it('is unknown when named products of the composition disagree', () => {
    const [strength] = listStrengths(
      {register: '22,1 mg'},
      {name: 'MUSTER AL 25MG', register: '22,1 mg'},
      {name: 'MUSTER CT 22.1MG', register: '22,1 mg'},
    );

    expect(strength).toBeNull();
  });

  it('is unknown when another strength of the substance differs from its pack', () => {
    const [strength] = listStrengths(
      {register: '15 mg'},
      {name: 'MUSTER 10MG', register: '7,5 mg'},
    );

    expect(strength).toBeNull();
  });

  it.each([
    ['unit', 'Augentropfen', '50 mg/ml', '50 µg/ml'],
    ['decimal point', 'Hartkapsel', '25 mg', '1 mg'],
  ])('is unknown when the register has the wrong %s', (_description, form, outlier, register) => {
    expect(listStrengths({form, register: outlier}, {form, register}, {form, register})).toEqual([
      null,
      register,
      register,
    ]);
  });

  it('has one spelling for insulin units', () => {
    const insulin = {form: INJECTION, substances: ['Insulin lispro']};

    expect(
      listStrengths(
        {...insulin, register: '100 Einheiten/ml'},
        {...insulin, register: '100 I.E./ml'},
      ),
    ).toEqual(['100 I.E./ml', '100 I.E./ml']);
  });

  it('has one spelling', () => {
    expect(
      listStrengths({register: '75 Mikrogramm'}, {register: '0,075 mg'}, {name: 'MUSTER 75UG'}),
    ).toEqual(['75 µg', '75 µg', '75 µg']);
  });
});

it.each([
  ['Granulat zur Herstellung einer Suspension zum Einnehmen', 'Cefaclor', 'liquid', 'ml'],
  ['Granulat zur Herstellung einer Suspension zum Einnehmen', 'Colestyramin', 'powder', 'sachet'],
  ['Pulver zur Herstellung einer Lösung zum Einnehmen', 'Macrogol', 'powder', 'sachet'],
  ['Retardmikrokapseln und Suspensionsmittel', 'Leuprorelin', 'injection', 'injection'],
  [INJECTION, 'Insulin glargin', 'injection', 'iu'],
  ['Hartkapsel mit Pulver zur Inhalation', 'Tiotropium', 'inhaler', 'capsule'],
  ['Augentropfen, Lösung', 'Timolol', 'eye', 'drop'],
  ['Gel zur Anwendung in der Mundhöhle', 'Miconazol', 'mouth', 'unit'],
  ['Lösung', '2-Propanol', 'liquid', 'unit'],
  ['Lösung zum Einnehmen', 'Ambroxol', 'liquid', 'ml'],
  ['Lösung zum Auftropfen', 'Ciclopirox', 'topical', 'unit'],
  ['Lösung zur Inhalation', 'Tiotropium', 'inhaler', 'puff'],
  ['Granulat', 'Indische Flohsamenschalen', 'powder', 'unit'],
  ['Streukügelchen', 'Arnika', 'other', 'unit'],
])('classifies %s of %s as %s, dosed in %s', (form, substance, formCategory, doseUnit) => {
  expect(createLabels({form, substances: [substance]})).toMatchObject([{formCategory, doseUnit}]);
});

it.each([
  ['MUSTER NASENSPRAY', 'spray'],
  ['MUSTER TROPFEN', 'drop'],
  ['MUSTER SAFT', 'ml'],
  ['MUSTER LOESUNG', 'unit'],
])('gives a Lösung named %s the dose unit %s', (name, doseUnit) => {
  expect(createLabels({name, form: 'Lösung'})).toMatchObject([{doseUnit}]);
});

describe('the composition key', () => {
  it.each([{name: 'MUSTER KLYSMEN', form: 'Suspension'}, {form: 'Lösung für einen Vernebler'}])(
    'distinguishes the volumes of a single dose of $form',
    product => {
      const [firstKey, secondKey] = listKeys(
        {...product, publisher: '2 g/30 ml'},
        {...product, publisher: '4 g/60 ml'},
      );

      expect(secondKey).not.toBe(firstKey);
    },
  );

  it.each([
    ['a coating', {register: '5 mg'}, {form: 'Filmtablette', register: '5 mg'}],
    [
      'a salt that the register left out',
      {name: 'MUSTER 1000MG', substances: ['Metformin'], register: '780 mg'},
      {substances: ['Metforminhydrochlorid'], register: '1 g'},
    ],
    [
      'the order of substances',
      {substances: ['Erstol', 'Zweitol'], register: '5 mg + 10 mg'},
      {substances: ['Zweitol', 'Erstol'], register: '10 mg + 5 mg'},
    ],
    [
      'the reference quantity of a syrup',
      {form: SYRUP, publisher: '20 mg/ml'},
      {form: SYRUP, publisher: '100 mg/5 ml'},
    ],
  ])('ignores %s', (_description, first, second) => {
    const [firstKey, secondKey] = listKeys(first, second);

    expect(firstKey).toEqual(expect.any(String));
    expect(secondKey).toBe(firstKey);
  });

  it.each([
    ['modified release', {register: '50 mg'}, {form: 'Retardtablette', register: '50 mg'}],
    [
      'modified release that only the name states',
      {register: '50 mg'},
      {name: 'MUSTER 50 RET', register: '50 mg'},
    ],
    [
      'swapped amounts',
      {substances: ['Erstol', 'Zweitol'], register: '5 mg + 10 mg'},
      {substances: ['Erstol', 'Zweitol'], register: '10 mg + 5 mg'},
    ],
    [
      'salts that are dosed differently',
      {substances: ['Metoprololsuccinat'], register: '100 mg'},
      {substances: ['Metoprololtartrat'], register: '100 mg'},
    ],
    [
      'esters',
      {form: 'Creme', substances: ['Betamethasonvalerat'], register: '1 mg/g'},
      {form: 'Creme', substances: ['Betamethasondipropionat'], register: '1 mg/g'},
    ],
    [
      'syringes of one concentration',
      {form: INJECTION, publisher: '10 mg/0,2 ml'},
      {form: INJECTION, publisher: '20 mg/0,4 ml'},
    ],
  ])('distinguishes %s', (_description, first, second) => {
    const [firstKey, secondKey] = listKeys(first, second);

    expect(secondKey).not.toBe(firstKey);
  });

  it.each([
    ['an amount with no reference quantity', {form: SYRUP, publisher: '100 mg'}],
    ['insulin', {form: INJECTION, substances: ['Insulin human'], publisher: '300 I.E./3 ml'}],
    ['unknown substances', {name: 'MUSTER 5MG', substances: []}],
  ])('is null for %s', (_description, product) => {
    expect(listKeys(product)).toEqual([null]);
  });
});
