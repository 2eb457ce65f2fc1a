import {resolvePendingLookups} from '../../../src/features/medicationPlans/pendingLookups';
import {toMedicine} from '../../../src/features/medications/comparison/medicineComparison';
import {listOverlaps} from '../../../src/features/medications/packs/packMatches';
import {getPackAmount, replacePack} from '../../../src/features/medications/packs/packReplacement';
import {setOrderDate} from '../../../src/features/medications/stock/stock';
import {readZonedTime} from '../../../src/shared/datetime/zonedTime';
import {createPrefixRoutes} from '../../support/cabinetBuilders';
import {
  listStoredDoses,
  listStoredMedications,
  markDose,
  storeMedication,
} from '../../support/medicationBuilders';
import {
  buildRamipril,
  RAMIPRIL_10_MG,
  RAMIPRIL_ABZ,
  RAMIPRIL_HEXAL,
} from '../../support/packProducts';
import {buildProduct} from '../../support/productBuilders';
import {ANNA, BEN} from '../../support/profileBuilders';
import {createTestServices} from '../../support/testServices';

const ABZ = toMedicine(RAMIPRIL_ABZ);
const MODIFIED_RELEASE = buildRamipril({
  name: 'Ramilong 5 mg',
  form: 'Retardtablette',
  compositionKey: 'ramipril-5-retard',
});
const SYRUP = buildProduct({name: 'Ibuprofen Saft', strength: null, form: 'Sirup'});

const createServices = async medication => {
  const {services} = await createTestServices({
    profiles: [ANNA, BEN],
    routes: createPrefixRoutes([RAMIPRIL_ABZ]),
    deviceState: {currentTime: new Date('2027-01-11T07:55+01:00')},
  });
  await storeMedication(services, medication);
  return services;
};

const listMatches = ({clock, database}, product, id = 'new') =>
  listOverlaps(
    database,
    {...toMedicine(product), id, profileId: ANNA.id},
    product,
    readZonedTime(clock),
  );

const replaceWith = ({clock, database}, product, input = {}) =>
  database.runTransaction(transaction =>
    replacePack(transaction, {medicationId: 'ramipril', product, amount: 100, ...input}, clock),
  );

it.each([
  ['the same product', ABZ, RAMIPRIL_ABZ, 'sameProduct'],
  ["another maker's pack", ABZ, RAMIPRIL_HEXAL, 'sameComposition'],
  ['a typed name', {name: 'ramipril 5mg'}, RAMIPRIL_HEXAL, 'possiblySame'],
])('offers a replacement for %s', async (_name, medication, product, relation) => {
  const services = await createServices(medication);

  expect(await listMatches(services, product)).toMatchObject([{relation, canReplace: true}]);
});

it.each([
  ['another strength', ABZ, RAMIPRIL_10_MG],
  ['another strength than the typed one', {name: 'Ramipril 5 mg'}, RAMIPRIL_10_MG],
  ['a typed name without a strength', {name: 'Ramipril'}, RAMIPRIL_HEXAL],
  ['a typed combination', {name: 'Ramipril 5 plus'}, RAMIPRIL_HEXAL],
  ['modified release', ABZ, MODIFIED_RELEASE],
  ['modified release and a typed plain name', {name: 'Ramipril 5 mg'}, MODIFIED_RELEASE],
  ['a plain pack and a typed modified release', {name: 'Ramipril 5 retard'}, RAMIPRIL_HEXAL],
  [
    'two syrups without a concentration',
    {...toMedicine(SYRUP), productId: '17000027', doseUnit: 'ml'},
    SYRUP,
  ],
  ['a typed syrup', {name: 'Ibuprofen Saft', doseUnit: 'ml'}, {...SYRUP, strength: '40 mg/ml'}],
])('reports only the shared substance for %s', async (_name, medication, product) => {
  const services = await createServices(medication);

  expect(await listMatches(services, product)).toMatchObject([
    {sharedSubstances: product.baseSubstances, canReplace: false},
  ]);
});

it.each([
  ["another person's medication", {...ABZ, profileId: BEN.id}],
  ['an ended medication', {...ABZ, endDate: '2027-01-05'}],
  ['another substance', {name: 'Metformin 5 mg'}],
])('ignores %s', async (_name, medication) => {
  expect(await listMatches(await createServices(medication), RAMIPRIL_HEXAL)).toEqual([]);
});

it('does not ask again when one of two confirmed strengths is edited', async () => {
  const services = await createServices(ABZ);
  await storeMedication(services, {...toMedicine(RAMIPRIL_10_MG), id: 'evening'});

  expect(await listMatches(services, RAMIPRIL_10_MG, 'evening')).toEqual([]);
});

it('proves the match of a medication that has only a productId, as in release 1.0.0', async () => {
  const services = await createServices({name: 'Blutdruck', productId: RAMIPRIL_ABZ.id});

  await resolvePendingLookups(services);

  expect(await listMatches(services, RAMIPRIL_HEXAL)).toMatchObject([
    {relation: 'sameComposition', canReplace: true},
  ]);
});

it('continues the one medication with the new product and adds the pack to its stock', async () => {
  const services = await createServices({...ABZ, stockCount: 4, notes: 'From Dr. Kern'});

  await replaceWith(services, RAMIPRIL_HEXAL);

  expect(await listStoredMedications(services)).toMatchObject([
    {
      name: 'Ramipril Hexal 5 mg',
      productId: RAMIPRIL_HEXAL.id,
      stockCount: 104,
      notes: 'From Dr. Kern',
    },
  ]);
});

it('closes the order of a medication whose stock is not tracked', async () => {
  const services = await createServices(ABZ);
  await services.database.runTransaction(transaction =>
    setOrderDate(transaction, 'ramipril', '2027-01-08'),
  );

  await replaceWith(services, RAMIPRIL_HEXAL, {amount: null});

  expect(await listStoredMedications(services)).toMatchObject([{orderDate: null}]);
});

it('changes no dose and no log', async () => {
  const services = await createServices({...ABZ, times: ['08:00', '20:00']});
  await markDose(services, {date: '2027-01-10'});
  const listDoses = async () =>
    (await listStoredDoses(services, '2027-01-01', '2027-01-20')).map(
      ({medication, ...dose}) => dose,
    );
  const expectedDoses = await listDoses();

  await replaceWith(services, RAMIPRIL_HEXAL);

  expect(await listDoses()).toEqual(expectedDoses);
});

it("keeps the user's name for a further pack of the same product", async () => {
  const services = await createServices({...ABZ, name: 'Blutdruck'});

  await replaceWith(services, RAMIPRIL_ABZ);

  expect(await listStoredMedications(services)).toMatchObject([{name: 'Blutdruck'}]);
});

it('rejects a replacement by another strength', async () => {
  await expect(replaceWith(await createServices(ABZ), RAMIPRIL_10_MG)).rejects.toThrow(
    'Product 17000027 is not equivalent to medication ramipril',
  );
});

it('does not read 100 tablets as 100 mg', () => {
  expect(getPackAmount(RAMIPRIL_HEXAL, {stockUnit: 'mg'})).toBeNull();
});
