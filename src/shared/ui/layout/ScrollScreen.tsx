import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView, KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {SPACING} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {ADD_BUTTON_CLEARANCE, AddButton} from '../buttons/AddButton';
import {Screen, type ScreenProps} from './Screen';

/** Keeps the focused field and its error line above the footer. */
export const KEYBOARD_CLEARANCE = 120;

type ScrollScreenProps = ScreenProps & {
  /** Pinned above the bottom edge, or above the keyboard: a form's save button. */
  footer?: ReactNode;
  addAction?: {label: string; onPress: () => void};
};

export const ScrollScreen = ({
  footer,
  addAction,
  children,
  background = 'background',
  ...headerProps
}: ScrollScreenProps): ReactElement => {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Screen background={background} {...headerProps}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, addAction && styles.contentAboveAddButton]}>
        {children}
      </KeyboardAwareScrollView>
      {addAction && <AddButton {...addAction} />}
      {footer && (
        <KeyboardStickyView offset={{opened: insets.bottom}}>
          <View style={[styles.footer, {backgroundColor: colors[background]}]}>{footer}</View>
        </KeyboardStickyView>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.card,
    paddingTop: SPACING.chip,
    paddingBottom: SPACING.section,
  },
  contentAboveAddButton: {paddingBottom: ADD_BUTTON_CLEARANCE},
  footer: {gap: SPACING.chip, padding: SPACING.gutter},
});
