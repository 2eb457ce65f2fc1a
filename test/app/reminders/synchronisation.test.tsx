import {act, screen} from '@testing-library/react-native';

import {
  LANGUAGE_SETTING,
  THEME_SETTING,
} from '../../../src/features/core/settings/appearanceSettings';
import {writeSetting} from '../../../src/features/core/settings/settingsRepository';
import {renderApp} from '../../support/renderApp';

const waitForEffects = async () => {
  for (let index = 0; index < 5; index++) {
    await act(() => new Promise(resolve => setTimeout(resolve)));
  }
};

it.each([
  {setting: THEME_SETTING, value: 'dark', syncCount: 0},
  {setting: LANGUAGE_SETTING, value: 'de', syncCount: 1},
])(
  'synchronises $syncCount times after a change of $setting.name',
  async ({setting, value, syncCount}) => {
    const {services} = await renderApp();
    await screen.findByRole('tab', {name: 'Pharmacies'});
    await waitForEffects();
    const listPending = jest.spyOn(services.notifier, 'listPendingNotifications');

    await act(() =>
      services.database.runTransaction(transaction => writeSetting(transaction, setting, value)),
    );
    await waitForEffects();

    expect(listPending).toHaveBeenCalledTimes(syncCount);
  },
);
