import {render} from '@testing-library/react-native';
import {Pressable, Switch, Text, TextInput, View} from 'react-native';

import {findAccessibilityViolations} from '../../support/accessibilityAudit';

const auditBesideSaveButton = control => {
  render(
    <View>
      <Pressable role="button" aria-label="Save" />
      {control}
    </View>,
  );
  return findAccessibilityViolations();
};

it.each([
  ['a button with no role', <Pressable aria-label="Delete" />],
  ['a button with the role none', <Pressable role="none" aria-label="Delete" />],
  ['a button with no name', <Pressable role="button" />],
  ['a button with a blank name', <Pressable role="button" aria-label=" " />],
  [
    'a button whose text is hidden',
    <Pressable role="button">
      <Text aria-hidden>Delete</Text>
    </Pressable>,
  ],
  ['a button with the name of another', <Pressable role="button" aria-label="Save" />],
  ['a text field with no name', <TextInput />],
  ['a switch with no name', <Switch />],
])('reports %s', (_description, control) => {
  expect(auditBesideSaveButton(control)).toHaveLength(1);
});

it('accepts a button that its text names', () => {
  const button = (
    <Pressable role="button">
      <Text>Delete</Text>
    </Pressable>
  );

  expect(auditBesideSaveButton(button)).toEqual([]);
});
