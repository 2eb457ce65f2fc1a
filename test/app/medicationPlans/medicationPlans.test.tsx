import {act, screen, waitFor} from '@testing-library/react-native';

import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {listStoredMedications} from '../../support/medicationBuilders';
import {
  buildPlanXml,
  buildRow,
  buildSection,
  METHOTREXATE,
  PLAN_ROUTES,
  RAMIPRIL,
  RAMIPRIL_COMBINATION,
} from '../../support/planBuilders';
import {ANNA, BEN} from '../../support/profileBuilders';
import {
  findButton,
  pickDateTime,
  pressButton,
  pressControl,
  scanCode,
  typeText,
} from '../../support/userActions';
import {openMedicationList} from '../medications/medicationScreens';

const METHOTREXATE_PLAN = {rows: [buildRow({p: METHOTREXATE.id})]};
const WEEKLY_SECTIONS = [buildSection([buildRow({p: METHOTREXATE.id})], {c: 425})];

const openScanner = async (options = {}) => {
  const app = await openMedicationList({routes: PLAN_ROUTES, ...options});
  await pressButton('Add medication');
  await pressButton(/^Scan a medication plan/);
  return app;
};

const openReview = async (planOptions = {}, options = {}) => {
  const app = await openScanner(options);
  await scanCode(buildPlanXml(planOptions));
  await screen.findByRole('button', {name: /^(Save plan|Answer \d)/, disabled: false});
  return app;
};

describe('after page 2 of a plan and page 1 of another', () => {
  beforeEach(async () => {
    await openScanner();
    await scanCode(buildPlanXml({a: 2, z: 2, ...METHOTREXATE_PLAN}));
    await scanCode(buildPlanXml({a: 1, z: 2, U: 'B'.repeat(32)}));
  });

  it("refuses the other plan's page", async () => {
    expect(await screen.findByText('This page belongs to another plan')).toBeOnTheScreen();
    expect(screen.getByText('Page 1 missing')).toBeOnTheScreen();
    expect(findAccessibilityViolations()).toEqual([]);
  });

  it('completes the plan with its own page 1', async () => {
    await scanCode(buildPlanXml({a: 1, z: 2}));

    expect(await screen.findByText('New: 2')).toBeOnTheScreen();
  });
});

it("shows every row and note in the plan's wording before anything is saved", async () => {
  const {services} = await openReview({
    patientNotes: {ai: 'Jod'},
    rows: [
      buildRow({v: '1/2', i: 'mit Wasser'}),
      '<R t="Zinkpaste" x="dünn auftragen"/>',
      '<X t="Viel trinken"/>',
    ],
  });

  for (const text of [
    /Jod/,
    'Ramipril 5 mg',
    '1 – 0 – 1/2 – 0 Stück',
    'mit Wasser',
    'dünn auftragen',
    'Viel trinken',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(await listStoredMedications(services)).toEqual([]);
  expect(findAccessibilityViolations()).toEqual([]);
});

it('lists the medication at the chosen time, with the notes, after saving', async () => {
  await openReview({rows: [buildRow(), '<X t="Viel trinken"/>']});

  await pickDateTime('Morning', '06:45');
  await pressButton('Save plan');

  expect(await findButton('Ramipril 5 mg, Every day: 1 tablet at 06:45')).toBeOnTheScreen();
  expect(screen.getByText('Viel trinken')).toBeOnTheScreen();
});

it('asks about medicine names in reminders after the first plan', async () => {
  await openReview({}, {settings: []});

  await pressButton('Save plan');

  expect(await screen.findByRole('heading', {name: /names/i})).toBeOnTheScreen();
});

it('sends only PZN prefixes, from the scan to the saved medication', async () => {
  const {backend} = await openReview();

  await pressButton('Save plan');
  await pressButton(/^Ramipril/);
  await screen.findByRole('heading', {name: 'On the medication plan'});

  const paths = backend.requests.map(({path}) => path);
  expect(paths.filter(path => path.startsWith('/products'))).toEqual([
    '/products/by-pzn-prefix/017',
  ]);
  expect(JSON.stringify(backend.requests)).not.toContain('1700001');
});

it('saves a row under a typed name while offline', async () => {
  await openReview({}, {deviceState: {isConnected: false}});
  expect(screen.getByText('Names could not be loaded')).toBeOnTheScreen();

  await pressButton('Enter the name for row 1');
  await typeText('Name', 'Blutdrucktablette');
  await pressButton('Apply');
  await pressControl('radio', 'Yes, it is right');
  await pressButton('Save plan');

  expect(await findButton('Blutdrucktablette, Every day: 1 Stück at 08:00')).toBeOnTheScreen();
});

it('reports a row saved offline that turns out to be methotrexate', async () => {
  const {device} = await openReview(METHOTREXATE_PLAN, {deviceState: {isConnected: false}});
  await pressControl('radio', 'Yes, it is right');
  await pressButton('Save plan');
  await findButton(/^PZN 17000027/);

  act(() => device.updateState({isConnected: true}));

  expect(await screen.findByText(/turned out to be Rheumarex 10 mg/)).toBeOnTheScreen();
});

it('offers saving only after the questions are answered', async () => {
  await openReview({rows: [buildRow({i: 'bis zur OP', v: 1})]});
  expect(screen.queryByRole('button', {name: 'Save plan'})).toBeNull();
  expect(findAccessibilityViolations()).toEqual([]);

  await pressControl('radio', 'Yes, it is right');

  expect(await screen.findByText(/time has passed\s18:00 · 1\stablet/)).toBeOnTheScreen();
  expect(await findButton('Save plan')).toBeOnTheScreen();
});

it('names a shared substance before saving', async () => {
  await openReview({rows: [buildRow({p: RAMIPRIL_COMBINATION.id})]}, {medications: [{}]});

  await pressButton('Save plan');

  expect(await screen.findByText(/and Ramipril both contain Ramipril/)).toBeOnTheScreen();
});

describe('a daily schedule for methotrexate', () => {
  beforeEach(async () => {
    await openReview(METHOTREXATE_PLAN);
    await pressButton(/^Edit row 1/);
    await pressControl('radio', 'Every day');
    await pressButton('Apply');
  });

  it('raises a warning', async () => {
    expect(await screen.findByText('Really more than once a week?')).toBeOnTheScreen();
  });

  it('can be changed to one weekday after the warning', async () => {
    await screen.findByText('Really more than once a week?');
    await pressButton('Cancel');
    expect(findAccessibilityViolations()).toEqual([]);
    await pressControl('radio', 'Chosen weekdays');
    await pressControl('checkbox', 'Friday');
    await pressButton('Apply');
    await pressButton('Save plan');

    expect(await findButton(/^Rheumarex 10 mg, Once a week on Friday/)).toBeOnTheScreen();
  });
});

it('warns when a saved weekly row is edited to daily', async () => {
  await openReview({sections: WEEKLY_SECTIONS});
  await pressButton('Save plan');
  await pressButton(/^Rheumarex/);
  await pressButton('Choose a schedule');

  await pressButton(/^Schedule, /);
  await pressControl('radio', 'Every day');
  await pressButton('Apply');
  await pressButton('Save');

  expect(await screen.findByText('Really more than once a week?')).toBeOnTheScreen();
});

it("selects the patient's profile and warns when another is chosen", async () => {
  await openReview({patient: {g: 'Ben'}}, {profiles: [ANNA, BEN]});

  await pressButton('For Ben, change person');
  await pressControl('radio', 'Anna');

  expect(
    await screen.findByText('The plan is for Ben Köhler, but the chosen profile is Anna.'),
  ).toBeOnTheScreen();
});

it('asks before a running schedule stops', async () => {
  const {services} = await openReview(
    {rows: [buildRow({m: undefined, t: 'nach Messwert'})]},
    {medications: [{productId: RAMIPRIL.id}]},
  );

  await pressControl('radio', 'No, it changes');
  await pressButton('Save plan');
  await screen.findByText('No more reminders until you choose a schedule: Ramipril.');
  await pressButton('Save');

  await waitFor(async () =>
    expect(await listStoredMedications(services)).toMatchObject([{frequency: null}]),
  );
});

it('asks before adding rows beside a medication that the plan does not list', async () => {
  await openReview({}, {medications: [{name: 'Blutdrucktablette'}]});

  await pressButton('Save plan');

  expect(await screen.findByText(/stays on the list: Blutdrucktablette/)).toBeOnTheScreen();
});

it('keeps the review after a failed save', async () => {
  const {sqlFaults} = await openReview();
  sqlFaults.failWriteAfter(1);

  await pressButton('Save plan');
  await screen.findByText(/could not be saved/);
  await pressButton('Save plan');

  expect(await findButton(/^Ramipril 5 mg/)).toBeOnTheScreen();
});
