import {createPackSearch, groupPacksByStatus} from '../../../src/features/cabinet/cabinetList';
import {getUseByDate} from '../../../src/features/cabinet/packExpiry';
import {deleteProfile} from '../../../src/features/dataDeletion/profileDeletion';
import {
  createFileContent,
  createSourcePhone,
  createTargetPhone,
  restoreFile,
} from '../../support/backupPhones';
import {listStoredPacks, storePacks} from '../../support/cabinetBuilders';
import {storeMedication} from '../../support/medicationBuilders';
import {ANNA, BEN} from '../../support/profileBuilders';
import {createTestServices} from '../../support/testServices';

const readPacks = async packs => {
  const {services} = await createTestServices();
  await storePacks(services, packs);
  return listStoredPacks(services);
};

it.each([
  ['2027-01-02', 4, 'weeks', '2027-01-30'],
  ['2026-08-31', 6, 'months', '2027-02-28'],
  ['2028-03-20', 28, 'days', '2028-03-31'],
  [null, 4, 'weeks', '2028-03-31'],
  ['2027-01-02', null, 'weeks', '2028-03-31'],
])(
  'ends a pack of 03/2028 that is opened on %s and lasts %s %s on %s',
  (openedDate, useWithinCount, useWithinUnit, expectedDate) => {
    const pack = {expiryDate: '2028-03-31', openedDate, useWithinCount, useWithinUnit};

    expect(getUseByDate(pack)).toBe(expectedDate);
  },
);

it('sorts and marks the packs by their last day of use', async () => {
  const packs = await readPacks([
    {name: 'no date'},
    {name: 'in 61 days', expiryDate: '2027-03-13'},
    {name: 'in 60 days', expiryDate: '2027-03-12'},
    {name: 'today', expiryDate: '2027-01-11'},
    {name: 'yesterday', expiryDate: '2027-01-10'},
    {name: 'opened', expiryDate: '2029-01-31', openedDate: '2026-12-01', useWithinCount: 4},
  ]);

  const groups = [...groupPacksByStatus(packs, '2027-01-11')];

  expect(groups.map(([status, items]) => [status, ...items.map(({name}) => name)])).toEqual([
    ['expired', 'opened', 'yesterday'],
    ['expiresSoon', 'today', 'in 60 days'],
    ['usable', 'in 61 days'],
    ['unknown', 'no date'],
  ]);
});

it.each(['zaepfchen', 'ZÄPF', 'paracetamol 250', 'pzn 1700 0027', 'ab-12'])(
  'finds a pack by %j',
  async query => {
    const packs = await readPacks([
      {name: 'Dolorin', productCode: '17000010'},
      {
        name: 'Benuron 250 mg Zäpfchen',
        substanceNames: 'Paracetamol',
        productCode: '17000027',
        batch: 'AB-12',
      },
    ]);

    expect(createPackSearch(packs)(query)).toMatchObject([{name: 'Benuron 250 mg Zäpfchen'}]);
  },
);

it('keeps a pack when the profile of its medication is deleted', async () => {
  const {services} = await createTestServices({profiles: [ANNA, BEN]});
  await storeMedication(services);
  await storePacks(services, [{medicationId: 'ramipril'}]);

  await deleteProfile(services, ANNA.id);

  expect(await listStoredPacks(services)).toMatchObject([{name: 'Dolorin', medicationId: null}]);
});

it('restores the cabinet from a backup file', async () => {
  const pack = {
    productCode: '01755634',
    isLookupPending: true,
    expiryDate: '2028-03-31',
    batch: '007',
    openedDate: '2027-01-02',
    useWithinCount: 6,
    useWithinUnit: 'months',
    medicationId: 'ramipril',
  };
  const source = await createSourcePhone();
  await storePacks(source.services, [pack]);
  const target = await createTargetPhone();
  await storePacks(target.services, [{name: 'Replaced'}]);

  await restoreFile(target, await createFileContent(source));

  expect(await listStoredPacks(target.services)).toMatchObject([pack]);
});
