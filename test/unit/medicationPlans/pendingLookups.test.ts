import {
  listPendingLookups,
  resolvePendingLookups,
} from '../../../src/features/medicationPlans/pendingLookups';
import {buildRow, OTHER_RAMIPRIL} from '../../support/planBuilders';
import {setUpPlanFixture} from './planFixture';

const {app, confirmPlan, readMedications, describeDoses, storeRamipril} = setUpPlanFixture();

it('names a row that was saved offline', async () => {
  await confirmPlan({}, {products: []});

  expect(await resolvePendingLookups(app.services)).toEqual([]);
  expect(await readMedications()).toMatchObject([
    {name: 'Ramipril 5 mg', substances: ['Ramipril']},
  ]);
});

it('keeps the schedule of a row that it names', async () => {
  await confirmPlan({}, {products: []});

  await resolvePendingLookups(app.services);

  expect(await describeDoses('2027-01-12')).toEqual(['11 08:00 1', '12 08:00 1']);
});

it('keeps a name that the user typed', async () => {
  await confirmPlan({}, {products: [], edits: {0: {name: 'Die Rote'}}});

  await resolvePendingLookups(app.services);

  expect(await readMedications()).toMatchObject([{name: 'Die Rote', substances: ['Ramipril']}]);
});

it('completes a medication that has only a PZN, sending three digits of it', async () => {
  await storeRamipril();

  await resolvePendingLookups(app.services);

  expect(await readMedications()).toMatchObject([
    {compositionKey: 'ramipril-5', formCategory: 'tablet'},
  ]);
  expect(app.backend.requests.map(({path}) => path)).toEqual(['/products/by-pzn-prefix/017']);
});

it('reports a row that turns out to share a substance with another medication', async () => {
  await storeRamipril({productId: null});
  await confirmPlan({rows: [buildRow({p: OTHER_RAMIPRIL.id})]}, {products: []});

  expect(await resolvePendingLookups(app.services)).toMatchObject([
    {kind: 'overlap', otherName: 'Ramipril', substances: ['Ramipril']},
  ]);
});

it('leaves a lookup pending when its request fails', async () => {
  await storeRamipril();
  app.backend.fault = 'serverError';

  await resolvePendingLookups(app.services);

  expect(await listPendingLookups(app.services.database)).toHaveLength(1);
});

it('asks only once for a PZN that the catalogue does not have', async () => {
  await storeRamipril({productId: '01799999'});

  await resolvePendingLookups(app.services);
  await resolvePendingLookups(app.services);

  expect(app.backend.requests).toHaveLength(1);
});

it('reports a row whose pack has another strength than its typed name', async () => {
  await confirmPlan({}, {products: [], edits: {0: {name: 'Ramipril 10 mg'}}});

  expect(await resolvePendingLookups(app.services)).toMatchObject([
    {kind: 'strength', formerName: 'Ramipril 10 mg', medication: {name: 'Ramipril 5 mg'}},
  ]);
});
