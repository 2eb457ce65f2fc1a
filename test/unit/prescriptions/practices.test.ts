import {deleteProfile} from '../../../src/features/dataDeletion/profileDeletion';
import {countStock, setOrderDate} from '../../../src/features/medications/stock/stock';
import {createPracticeSchema} from '../../../src/features/prescriptions/practiceForm';
import {listPractices, setPractice} from '../../../src/features/prescriptions/practiceRepository';
import {readSupplyList} from '../../../src/features/prescriptions/supplyList';
import {readClock} from '../../../src/shared/datetime/useCurrentTime';
import {
  createFileContent,
  createTargetPhone,
  restoreFile,
  stubKeyDerivation,
} from '../../support/backupPhones';
import {storeMedication} from '../../support/medicationBuilders';
import {PRACTICE} from '../../support/practiceBuilders';
import {createMedicationFixture} from '../medications/medicationFixture';

describe('a practice that Anna and Ben share', () => {
  const createFixture = async () => {
    const fixture = await createMedicationFixture({refillLeadDays: 14});
    await storeMedication(fixture.services, {id: 'iron', profileId: 'ben'});
    await fixture.runAction(setPractice, 'ramipril', PRACTICE);
    await fixture.runAction(setPractice, 'iron', PRACTICE);
    return fixture;
  };

  it('changes for both', async () => {
    const {services, runAction} = await createFixture();

    await runAction(setPractice, 'iron', {...PRACTICE, phone: null});

    expect(await listPractices(services.database)).toMatchObject([
      {phone: null, medicationIds: expect.arrayContaining(['ramipril', 'iron'])},
    ]);
  });

  it('is deleted with the last profile that uses it', async () => {
    const {services} = await createFixture();
    const listRows = () => services.database.selectRows('SELECT * FROM practices');

    await deleteProfile(services, 'anna');
    expect(await listRows()).toEqual([PRACTICE]);
    await deleteProfile(services, 'ben');
    expect(await listRows()).toEqual([]);
  });

  it('is restored from a backup, with the count, threshold and order of its medication', async () => {
    const source = await createFixture();
    await source.runAction(countStock, 'ramipril', 20);
    await source.runAction(setOrderDate, 'ramipril', '2027-01-11');
    source.setTime('2027-01-15T10:00');
    stubKeyDerivation(source.services);
    const target = await createTargetPhone();

    await restoreFile(target, await createFileContent(source));

    const {groups} = await readSupplyList(
      target.services.database,
      4,
      readClock(source.services.clock),
    );
    expect(groups).toMatchObject([
      {
        practice: PRACTICE,
        dueItems: [
          {
            medication: {orderDate: '2027-01-11'},
            stock: {expectedCount: 16, refillDate: '2027-01-18'},
          },
        ],
      },
    ]);
  });
});

describe('the practice form', () => {
  const parseValues = values =>
    createPracticeSchema([PRACTICE], key => key).safeParse({
      id: 'new',
      name: 'Dr. Aydın',
      phone: '',
      email: '',
      ...values,
    });

  it.each(['030 / 231 25-101', '+49 (0)30 23125101', '(030) 23125101', 'Tel. 0049 30 23125101'])(
    'reads the phone number %s',
    phone => {
      expect(parseValues({phone}).data).toMatchObject({phone: '+493023125101', email: null});
    },
  );

  it('accepts an e-mail address with an umlaut and a trailing space', () => {
    expect(parseValues({email: 'info@hausärzte.example '}).data).toMatchObject({
      email: 'info@hausärzte.example',
    });
  });

  it.each([
    [{name: ' '}, 'name'],
    [{name: 'dr. lindner'}, 'duplicate'],
    [{phone: '23125101'}, 'phone'],
    [{email: 'praxis.example'}, 'email'],
  ])('refuses %j', (values, errorName) => {
    expect(parseValues(values).error.issues).toMatchObject([
      {message: `practice.errors.${errorName}`},
    ]);
  });
});
