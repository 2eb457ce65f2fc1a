import {buildProduct} from './productBuilders';

export const buildRamipril = overrides =>
  buildProduct({
    strength: '5 mg',
    form: 'Tablette',
    packSize: '100 St',
    activeIngredients: ['Ramipril'],
    compositionKey: 'ramipril-5-tablet',
    ...overrides,
  });

export const RAMIPRIL_ABZ = buildRamipril({id: '01755640', name: 'Ramipril AbZ 5 mg'});
export const RAMIPRIL_HEXAL = buildRamipril({id: '00761271', name: 'Ramipril Hexal 5 mg'});
export const RAMIPRIL_10_MG = buildRamipril({
  id: '17000027',
  name: 'Ramipril Hexal 10 mg',
  strength: '10 mg',
  compositionKey: 'ramipril-10-tablet',
});
