import {act, fireEvent, screen} from '@testing-library/react-native';

export const findButton = name => screen.findByRole('button', {name});

export const pressControl = async (role, name) =>
  fireEvent.press(await screen.findByRole(role, {name, disabled: false}));

export const pressButton = name => pressControl('button', name);

export const pressTab = name => pressControl('tab', name);

export const typeText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** `value` is `YYYY-MM-DD` or `HH:mm`. */
export const pickDateTime = async (label, value) => {
  await pressButton(new RegExp(`^${label.replace(/[()]/g, '\\$&')}, `));
  await typeText(/^(Date|Time) picker$/, value);
  await pressButton('Done');
};

export const scanCode = async text => fireEvent(await screen.findByTestId('scanner'), 'scan', text);

export const updateDevice = (device, changes) => act(async () => device.updateState(changes));

export const pickOption = async (label, value) => {
  await pressButton(new RegExp(`^${label},`));
  // The sheet has the same label as the picker inside it.
  fireEvent((await screen.findAllByLabelText(label)).at(-1), 'valueChange', value);
  await pressButton('Done');
};
