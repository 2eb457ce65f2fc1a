import {act, screen} from '@testing-library/react-native';

import {storeMedication} from '../../support/medicationBuilders';
import {renderApp} from '../../support/renderApp';
import {pressButton, pressTab, typeText} from '../../support/userActions';

/** The second press reaches the button as it was rendered, after the first one has been saved. */
const pressButtonTwice = async title => {
  await screen.findByRole('button', {name: title});
  const {onPress} = screen.UNSAFE_getAllByProps({title}).at(-1).props;
  await act(async () => onPress());
  await act(async () => onPress());
};

it('creates one profile when Get started is pressed twice', async () => {
  const {services} = await renderApp({profiles: []});
  await typeText('Name', 'Anna');

  await pressButtonTwice('Get started');

  expect(await services.database.selectRows('SELECT id FROM profiles')).toHaveLength(1);
});

it('logs one as-needed dose when Log dose is pressed twice', async () => {
  const {services} = await renderApp({
    seedRecords: services => storeMedication(services, {frequency: {kind: 'asNeeded'}, times: []}),
  });
  await pressTab('My Health');
  await pressButton(/^Today/);
  await pressButton(/^Log.*Ramipril/);

  await pressButtonTwice('Log dose');

  expect(await services.database.selectRows('SELECT id FROM as_needed_logs')).toHaveLength(1);
});
