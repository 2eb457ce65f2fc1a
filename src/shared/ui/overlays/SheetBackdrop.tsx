import {BottomSheetBackdrop, type BottomSheetBackdropProps} from '@gorhom/bottom-sheet';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../theme/ThemeContext';

/** Hidden from screen readers, whose users close the sheet with its Close button. */
export const SheetBackdrop = ({
  style,
  ...backdropProps
}: BottomSheetBackdropProps): ReactElement => {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        style={[style, {backgroundColor: colors.backdrop}]}
      />
    </View>
  );
};
