import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import type {ReactElement} from 'react';
import type {TextInputProps} from 'react-native';

/** Loads the library on first render, so a background notification does not start Reanimated. */
export const SheetTextInput = (props: TextInputProps): ReactElement => (
  <BottomSheetTextInput {...props} />
);
