import type {TextInputProps} from 'react-native';

/** Keeps the keyboard from changing the password, and from learning it. */
export const PASSWORD_INPUT_PROPS = {
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;
