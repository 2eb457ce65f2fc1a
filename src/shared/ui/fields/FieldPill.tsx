import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {CONTROL_HEIGHT, RADIUS} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';

/** With the pill's border, it aligns the value with the label above. */
export const FIELD_PADDING = 14;

type FieldPillProps = {isFocused?: boolean; isInvalid?: boolean; children: ReactNode};

export const FieldPill = ({isFocused, isInvalid, children}: FieldPillProps): ReactElement => {
  const {colors} = useTheme();
  return (
    <View
      style={[
        styles.pill,
        {backgroundColor: colors.surfaceMuted, borderColor: colors.surfaceMuted},
        isFocused && {borderColor: colors.accentGraphic},
        isInvalid && {borderColor: colors.danger},
      ]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
});
