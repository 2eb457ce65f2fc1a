import {screen, waitFor} from '@testing-library/react-native';

import {listProfiles} from '../../../src/features/profiles/profileRepository';
import {findAccessibilityViolations} from '../../support/accessibilityAudit';
import {ANNA, BEN} from '../../support/profileBuilders';
import {renderApp} from '../../support/renderApp';
import {
  pickDateTime,
  pressButton,
  pressControl,
  pressTab,
  typeText,
} from '../../support/userActions';

const openProfiles = async (profiles = [ANNA, BEN]) => {
  const app = await renderApp({profiles});
  await pressTab('More');
  await pressButton(/^Profiles/);
  return app;
};

const openProfileForm = async profiles => {
  const app = await openProfiles(profiles);
  await pressButton('Edit profile Anna');
  return app;
};

describe('onboarding', () => {
  it('shows the disclaimer on a fresh install', async () => {
    await renderApp({profiles: []});

    expect(await screen.findByText(/does not replace advice from a pharmacist/)).toBeOnTheScreen();
  });

  it('opens My Health after the first profile is created', async () => {
    await renderApp({profiles: []});

    await typeText('Name', 'Anna');
    await pressButton('Get started');

    expect(await screen.findByRole('tab', {name: 'My Health'})).toBeSelected();
  });

  it.each(['  ', 'a'.repeat(41)])('refuses the name %j', async name => {
    await renderApp({profiles: []});

    await typeText('Name', name);
    await pressButton('Get started');

    expect(await screen.findByText('Enter a name of 1 to 40 characters.')).toBeOnTheScreen();
  });

  it('keeps the typed name when the write fails', async () => {
    const {sqlFaults} = await renderApp({profiles: []});
    await typeText('Name', 'Anna');

    sqlFaults.failWriteAfter(1);
    await pressButton('Get started');

    await screen.findByText(/could not be saved/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Anna');
  });
});

describe('profile form', () => {
  it('stores the name, birth date and colour', async () => {
    const {services} = await openProfileForm([ANNA]);

    await typeText('Name', ' Oma ');
    await pickDateTime('Date of birth', '1950-05-04');
    await pressControl('radio', 'Orange');
    await pressButton('Save');

    await screen.findByRole('button', {name: 'Edit profile Oma'});
    expect(await listProfiles(services.database)).toMatchObject([
      {name: 'Oma', birthDate: '1950-05-04', color: 'orange'},
    ]);
  });

  it('asks before Back discards typed text', async () => {
    await openProfileForm();

    await typeText('Name', 'Oma');
    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the profile when its deletion is cancelled', async () => {
    const {services} = await openProfileForm();

    await pressButton('Delete profile');
    await pressButton('Cancel');

    expect(await listProfiles(services.database)).toHaveLength(2);
  });

  it('leads through profile creation to My Health after the last profile is deleted', async () => {
    await openProfileForm([ANNA]);

    await pressButton('Delete profile');
    await pressButton('Delete');
    await screen.findByRole('heading', {name: 'Welcome'});
    await typeText('Name', 'Ben');
    await pressButton('Get started');

    expect(await screen.findByRole('tab', {name: 'My Health'})).toBeSelected();
  });
});

describe('profile sheet under a screen reader', () => {
  const openSheet = async () => {
    const {standIns} = await renderApp({profiles: [ANNA, BEN]});
    const moveFocus = jest.spyOn(standIns.screenReader, 'moveFocus');
    await pressTab('My Health');
    await pressButton(/^Switch profile/);
    await screen.findByRole('heading', {name: 'Choose a profile'});
    return {getFocusedProps: () => moveFocus.mock.lastCall?.[0].props};
  };

  it('moves the focus to its title', async () => {
    const {getFocusedProps} = await openSheet();

    await waitFor(() => expect(getFocusedProps()?.role).toBe('heading'));
  });

  it('exposes each profile as an option', async () => {
    await openSheet();

    expect(screen.getAllByRole('radio', {name: /^(Anna|Ben)$/})).toHaveLength(2);
  });

  it('hides the screen behind it', async () => {
    await openSheet();

    expect(screen.queryAllByRole('tab')).toEqual([]);
  });

  it('returns the focus to the switcher when it closes', async () => {
    const {getFocusedProps} = await openSheet();

    await pressButton('Close');

    await waitFor(() => expect(getFocusedProps()?.accessibilityLabel).toMatch(/^Switch profile/));
  });
});

it.each([
  ['Welcome', () => renderApp({profiles: []})],
  ['Profiles', () => openProfiles()],
  ['Edit profile', () => openProfileForm()],
])(
  'gives every control under the heading %s a role and a distinct name',
  async (name, openScreen) => {
    await openScreen();
    await screen.findByRole('heading', {name});

    expect(findAccessibilityViolations()).toEqual([]);
  },
);
