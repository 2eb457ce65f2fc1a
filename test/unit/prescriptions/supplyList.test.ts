import {endMedication, pauseMedication} from '../../../src/features/medications/medicationActions';
import {
  countStock,
  restockMedication,
  setOrderDate,
} from '../../../src/features/medications/stock/stock';
import {setPractice} from '../../../src/features/prescriptions/practiceRepository';
import {readSupplyList} from '../../../src/features/prescriptions/supplyList';
import {readClock} from '../../../src/shared/datetime/useCurrentTime';
import {storeMedication} from '../../support/medicationBuilders';
import {PRACTICE} from '../../support/practiceBuilders';
import {AS_NEEDED, createMedicationFixture} from '../medications/medicationFixture';

const readList = ({database, clock}, weekCount = 4) =>
  readSupplyList(database, weekCount, readClock(clock));

const listDueIds = async (services, weekCount) =>
  (await readList(services, weekCount)).groups.map(({dueItems}) =>
    dueItems.map(({medication}) => medication.id),
  );

it('lists what the whole family runs out of within the period, earliest first', async () => {
  const {services} = await createMedicationFixture({stockCount: 100});
  await storeMedication(services, {id: 'iron', stockCount: 40});
  await storeMedication(services, {id: 'metformin', profileId: 'ben', stockCount: 20});

  expect(await listDueIds(services, 4)).toEqual([['metformin']]);
  expect(await listDueIds(services, 8)).toEqual([['metformin', 'iron']]);
});

it('groups by practice, and offers its other medications for the request', async () => {
  const {services, runAction} = await createMedicationFixture({stockCount: 100});
  await storeMedication(services, {id: 'iron', stockCount: 20});
  await storeMedication(services, {id: 'metformin', stockCount: 5});
  await runAction(setPractice, 'metformin', PRACTICE);
  await runAction(setPractice, 'ramipril', PRACTICE);

  expect((await readList(services)).groups).toMatchObject([
    {
      practice: PRACTICE,
      dueItems: [{medication: {id: 'metformin'}}],
      medications: [{id: 'metformin'}, {id: 'ramipril'}],
    },
    {practice: null, medications: [{id: 'iron'}]},
  ]);
});

it('lists an as-needed medication whose stock is low', async () => {
  const {services} = await createMedicationFixture({...AS_NEEDED, stockCount: 2});

  expect(await listDueIds(services)).toEqual([['ramipril']]);
});

it.each([pauseMedication, endMedication])('omits a medication after %o', async action => {
  const {services, runAction} = await createMedicationFixture({stockCount: 12});

  await runAction(action, 'ramipril');

  expect(await listDueIds(services)).toEqual([]);
});

it('names the medications that have no stock', async () => {
  const {services} = await createMedicationFixture();

  expect(await readList(services)).toMatchObject({
    groups: [],
    untrackedMedications: [{id: 'ramipril'}],
  });
});

// The expected stock is 11 below `stockCount`.
it.each([
  ['is closed by a restock', 12, restockMedication, 100, null],
  ['is closed by a count of 100 where 1 is expected', 12, countStock, 100, null],
  ['is closed by a count of 70 where 20 are expected', 31, countStock, 70, null],
  ['stays open after a count of 3 where 1 is expected', 12, countStock, 3, '2027-01-11'],
  ['stays open after a count of 11 where 9 are expected', 20, countStock, 11, '2027-01-11'],
])('an order %s', async (_name, stockCount, action, amount, orderDate) => {
  const {runAction, readMedication} = await createMedicationFixture({stockCount});
  await runAction(setOrderDate, 'ramipril', '2027-01-11');

  await runAction(action, 'ramipril', amount);

  expect(await readMedication()).toMatchObject({orderDate});
});
