import {screen, waitFor} from '@testing-library/react-native';

import {stubKeyDerivation} from '../../support/backupPhones';
import {buildDataMatrix, createPrefixRoutes} from '../../support/cabinetBuilders';
import {
  buildPharmacy,
  buildPharmacyResponse,
  buildWeeklyHours,
} from '../../support/pharmacyBuilders';
import {buildPlanXml, buildRow, PLAN_ROUTES} from '../../support/planBuilders';
import {buildProduct, createProductRoutes} from '../../support/productBuilders';
import {renderApp} from '../../support/renderApp';
import {buildCsvFile} from '../../support/reportBuilders';
import {
  pressButton,
  pressControl,
  pressTab,
  scanCode,
  typeText,
  updateDevice,
} from '../../support/userActions';
import {getVaccine, VACCINE_ROUTES} from '../../support/vaccinationBuilders';

const PERSONAL_VALUES = {
  profileName: 'Wilhelmine',
  birthDate: '19520317',
  note: 'Dizziness',
  practiceName: 'Sauerbruch',
  typedWeight: '83.7',
  importedWeight: '84.6',
  serialNumber: 'SN7Q4K2M9X',
  planPzn: '1700001',
  cabinetPzn: '00761271',
  cabinetGtin: '7680555000019',
  batch: 'CH4471X',
  backupPassword: 'Quittenbaum7',
  latitude: '52.532',
  longitude: '13.384',
};

const ROUTES = {
  ...PLAN_ROUTES,
  ...VACCINE_ROUTES,
  ...createPrefixRoutes([buildProduct({id: PERSONAL_VALUES.cabinetPzn, name: 'Cardiol'})]),
  ...createProductRoutes([buildProduct({id: '17000027', name: 'Dolorin'})]),
  '/pharmacies': buildPharmacyResponse({
    pharmacies: [buildPharmacy({openingHours: buildWeeklyHours('06:00')})],
  }),
  '/shortages': [],
  '/vaccines/by-barcode/02042959': [getVaccine('repevax')],
};

const scanPack = gtin => scanCode(`01${gtin}1728033121${PERSONAL_VALUES.serialNumber}`);

const returnTo = async heading => {
  await pressButton('Back');
  await screen.findByRole('heading', {name: heading});
};

const createProfile = async () => {
  await typeText('Name', PERSONAL_VALUES.profileName);
  await pressButton('Get started');
};

const addScannedMedication = async () => {
  await pressButton('Add medication');
  await pressButton(/^Scan the pack/);
  await scanPack('04150170000273');
  await pressButton(/^Schedule, /);
  await pressControl('radio', 'Every day');
  await pressButton('Apply');
  await typeText('Notes', PERSONAL_VALUES.note);
  await pressButton('Save');
  await pressButton('Keep private');
};

const saveScannedPlan = async () => {
  const {profileName, birthDate, planPzn, note} = PERSONAL_VALUES;
  await pressButton('Add medication');
  await pressButton(/^Scan a medication plan/);
  await scanCode(
    buildPlanXml({
      patient: {g: profileName, b: birthDate},
      rows: [buildRow({p: planPzn, i: note})],
    }),
  );
  await pressControl('radio', 'Yes, it is right');
  await pressButton('Save plan');
  await pressButton('Save');
  await screen.findByRole('button', {name: /^Ramipril 5 mg, Every day/});
};

const scanIntoCabinet = async () => {
  const {cabinetPzn, cabinetGtin, batch, serialNumber} = PERSONAL_VALUES;
  await pressButton('Add pack');
  await pressButton(/^Scan packs/);
  await scanCode(cabinetGtin);
  await scanCode(buildDataMatrix({pzn: cabinetPzn, batch, serial: serialNumber}));
  await screen.findByText('Cardiol 400 mg');
  await pressButton('Done');
};

const requestPrescription = async () => {
  await pressButton(/Ramipril 5 mg/);
  await typeText(/^Amount bought/, '5');
  await pressButton('Add to stock');
  await pressButton(/^Ramipril 5 mg.*Running low/);
  await pressButton('Choose or edit the practice');
  await typeText('Name of the practice', PERSONAL_VALUES.practiceName);
  await pressButton('Save');
  await pressButton(`Request, ${PERSONAL_VALUES.practiceName}`);
  await pressButton('Share');
  await pressButton('Mark as ordered');
};

const addScannedVaccination = async () => {
  await pressButton('Add vaccination');
  await pressButton('Enter it yourself');
  await typeText('Notes (optional)', PERSONAL_VALUES.note);
  await pressButton('Scan the pack');
  await scanPack('04150020429599');
  await screen.findByLabelText('Vaccine, Repevax');
  await pressButton('Save');
  await screen.findByText('Vaccination saved');
};

const typeAndImportWeights = async ({device}) => {
  await pressButton('Add entry: Weight');
  await typeText('Weight (kg)', PERSONAL_VALUES.typedWeight);
  await typeText(/^Note/, PERSONAL_VALUES.note);
  await pressButton('Save');
  await pressButton(/^Weight,/);
  await pressButton('Import');
  await updateDevice(device, {
    pickedFile: buildCsvFile(`Date;kg\n5.1.2025;${PERSONAL_VALUES.importedWeight}`),
  });
  await pressButton('Choose file');
  await pressButton('Import 1 entry');
  await screen.findByText('1 entry imported');
  await returnTo('Diaries');
};

const shareReport = async ({device}) => {
  await pressButton('Share PDF');
  await waitFor(() => expect(device.getState().sharedFiles).toHaveLength(1));
};

const createAndRestoreBackup = async ({device}) => {
  await pressButton(/^Create a backup file/);
  await typeText('Password', PERSONAL_VALUES.backupPassword);
  await typeText('Repeat password', PERSONAL_VALUES.backupPassword);
  await pressButton('Create file');
  await pressButton('Save file');
  await pressButton('Done');
  await updateDevice(device, {pickedFile: device.getState().sharedFiles.at(-1)});
  await pressButton(/^Restore from a backup file/);
  await pressButton('Choose file');
  await typeText('Password', PERSONAL_VALUES.backupPassword);
  await pressButton('Open backup');
  await pressButton('Restore');
  await pressButton('Replace');
  await screen.findByRole('heading', {name: 'My Health'});
};

const runInHealthSection = async (tileName, ...actions) => {
  await pressButton(tileName);
  for (const runAction of actions) {
    await runAction();
  }
  await returnTo('My Health');
};

it('sends no name, note, reading, exact position or serial number from any personal feature', async () => {
  const app = await renderApp({
    profiles: [],
    routes: ROUTES,
    deviceState: {
      position: {lat: Number(PERSONAL_VALUES.latitude), lon: Number(PERSONAL_VALUES.longitude)},
      currentTime: new Date('2027-01-11T07:00+01:00'),
    },
    seedRecords: stubKeyDerivation,
  });

  await createProfile();
  await runInHealthSection(/^Medication/, addScannedMedication, saveScannedPlan);
  await runInHealthSection(/^Today/, () => pressButton(/^Mark Dolorin.* as taken/));
  await runInHealthSection(/^Medicine cabinet/, scanIntoCabinet);
  await runInHealthSection(/^Vaccinations/, addScannedVaccination);
  await runInHealthSection(/^Diaries/, () => typeAndImportWeights(app));
  await runInHealthSection(/^Report/, () => shareReport(app));
  await runInHealthSection(/^Repeat prescriptions/, requestPrescription);
  await pressTab('Pharmacies');
  await screen.findByText('Stadt-Apotheke');
  await pressTab('More');
  await pressButton(/^Backup/);
  await createAndRestoreBackup(app);

  const sentText = JSON.stringify([app.backend.requests, app.device.getState().openedUrls]);
  expect(Object.values(PERSONAL_VALUES).filter(value => sentText.includes(value))).toEqual([]);
  // The complete list also catches a value that is sent in another spelling or encoding.
  const urls = app.backend.requests.map(({path, parameters}) =>
    [path, String(new URLSearchParams(parameters))].filter(Boolean).join('?'),
  );
  expect(new Set(urls)).toEqual(
    new Set([
      '/pharmacies?lat=52.53&lon=13.38&radiusKm=20',
      '/products/by-barcode/17000027',
      '/products/by-pzn-prefix/007',
      '/products/by-pzn-prefix/017',
      '/shortages',
      '/sources',
      '/vaccines',
      '/vaccines/by-barcode/02042959',
      '/vaccines/recommendations',
    ]),
  );
});
