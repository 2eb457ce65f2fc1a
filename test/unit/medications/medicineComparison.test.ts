import {describe, expect, it} from 'vitest';

import {
  compareMedicines,
  listMedicineMatches,
} from '../../../src/features/medications/comparison/medicineComparison';

const buildMedicine = (name, substances = [], overrides = {}) => ({
  name,
  substances,
  productId: null,
  compositionKey: null,
  formCategory: null,
  ...overrides,
});

const RAMIPRIL = buildMedicine('Ramipril AbZ 5 mg', ['Ramipril'], {
  productId: '17000010',
  compositionKey: 'ramipril-5',
  formCategory: 'tablet',
});

describe('compareMedicines', () => {
  it.each([
    ['sameProduct', 'Blutdruck', [], {productId: '17000010'}],
    ['sameComposition', 'Delix 5', ['Ramipril'], {compositionKey: 'ramipril-5'}],
    ['possiblySame', 'Delix 5', ['Ramipril'], {}],
    ['possiblySame', 'ramipril5mg', [], {}],
    ['possiblySame', 'Ramipril', [], {}],
    ['possiblySame', 'Ramipril-1 A Pharma 5 mg', [], {}],
    ['sharedSubstance', 'Ramipril 2,5 mg', [], {}],
    ['sharedSubstance', 'Ramipril comp 5/25', [], {}],
    ['sharedSubstance', 'Ramipril retard 5 mg', ['Ramipril'], {compositionKey: 'retard'}],
    ['sharedSubstance', 'Ramipril 5 mg', ['Ramipril'], {formCategory: 'liquid'}],
    ['sharedSubstance', 'Tonotec 5 mg', ['Ramipril', 'Amlodipin'], {}],
    [undefined, 'Amlodipin AbZ 5 mg', ['Amlodipin'], {}],
    [undefined, 'Amlodipin AbZ 5 mg', [], {}],
  ])('gives %s for ramipril 5 mg and %s %j', (expectedRelation, name, substances, overrides) => {
    const other = buildMedicine(name, substances, overrides);

    expect(compareMedicines(RAMIPRIL, other)?.relation).toBe(expectedRelation);
    expect(compareMedicines(other, RAMIPRIL)?.relation).toBe(expectedRelation);
  });

  it.each([
    ['mtx 15', 'Lantarel 15 mg', ['Methotrexat']],
    ['Metex', 'MTX 15 mg', []],
    ['l-thyroxin 75', 'Eferox 75 µg', ['Levothyroxin-Natrium']],
    ['Metoprololsuccinat', 'Beloc-Zok', ['Metoprolol']],
    ['Folsaeure 5 mg', 'Folsan 5 mg', ['Folsäure']],
    ['Amlodipin', 'Norvasc', ['Amlodipin (Besilat)']],
    ['Diphenhydramin', 'Vivinox', ['Diphenhydramin-HCl']],
    ['Amlodipine', 'Norvasc 5 mg', ['Amlodipin']],
    ['Eliquis', 'Eliquis 5 mg', ['Apixaban']],
    ['Metformin 1 g', 'Siofor 1000', ['Metformin']],
    ['Ramipril comp 5/25', 'Ramipril comp. AbZ 5 mg/25 mg', ['Ramipril', 'Hydrochlorothiazid']],
  ])('takes the typed name %s as possibly %s', (typedName, name, substances) => {
    const comparison = compareMedicines(buildMedicine(name, substances), buildMedicine(typedName));

    expect(comparison.relation).toBe('possiblySame');
  });

  it.each([
    ['Esomeprazol 20 mg', 'Omep 20 mg', ['Omeprazol']],
    ['Vitamin B12', 'Vitamin D3 1000', ['Colecalciferol']],
    ['Insulin lispro', 'Insulin glargin', ['Insulin glargin']],
    ['Blutdruck · PZN 00000001', 'Blutdruck · PZN 00000002', []],
    ['', '', []],
  ])('finds nothing in common between "%s" and "%s"', (typedName, name, substances) => {
    expect(compareMedicines(buildMedicine(name, substances), buildMedicine(typedName))).toBeNull();
  });

  it('names only the shared substance of a combination', () => {
    const combination = buildMedicine('Tonotec', ['Amlodipin', 'Ramipril']);

    expect(compareMedicines(combination, RAMIPRIL)).toMatchObject({
      sharedSubstances: ['Ramipril'],
      hasSameSubstances: false,
    });
  });
});

describe('listMedicineMatches', () => {
  it('lists the closest match first and omits unrelated medications', () => {
    const medications = ['Ramipril 10 mg', 'Bisoprolol', 'Ramipril 5 mg'].map(name =>
      buildMedicine(name),
    );

    const matches = listMedicineMatches(RAMIPRIL, medications);

    expect(matches.map(({medication}) => medication.name)).toEqual([
      'Ramipril 5 mg',
      'Ramipril 10 mg',
    ]);
  });
});
