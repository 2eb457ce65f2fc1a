import {type ReactElement, useContext} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';

import {useDependencies} from '../../dependencies/DependenciesContext';
import {MIN_TARGET_SIZE} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {MAX_FONT_SCALE, TYPOGRAPHY} from '../../theme/typography';
import {IsInsideSheetContext} from '../overlays/OverlayContext';
import {FIELD_PADDING} from './FieldPill';

export const FieldInput = (inputProps: Omit<TextInputProps, 'style'>): ReactElement => {
  const {colors, colorScheme} = useTheme();
  const {SheetTextInput} = useDependencies();
  const Input = useContext(IsInsideSheetContext) ? SheetTextInput : TextInput;
  return (
    <Input
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      style={[styles.input, inputProps.multiline && styles.multiline, {color: colors.textPrimary}]}
      {...inputProps}
    />
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: FIELD_PADDING,
    paddingVertical: 10,
    fontFamily: TYPOGRAPHY.value.fontFamily,
    fontSize: TYPOGRAPHY.value.fontSize,
  },
  multiline: {minHeight: 88, textAlignVertical: 'top'},
});
