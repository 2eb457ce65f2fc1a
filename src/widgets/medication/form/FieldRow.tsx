import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {WrapRow} from '../../../shared/ui/layout/WrapRow';

type FieldRowProps = {minFieldWidth?: number; children: ReactNode};

/** Gives its fields equal widths, and stacks them when the text is large. */
export const FieldRow = ({children, minFieldWidth = 130}: FieldRowProps): ReactElement => {
  const {fontScale} = useWindowDimensions();
  return (
    <WrapRow style={styles.row}>
      {Children.map(children, field => (
        <View style={[styles.field, {flexBasis: minFieldWidth * fontScale}]}>{field}</View>
      ))}
    </WrapRow>
  );
};

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
  field: {flexGrow: 1, flexShrink: 1},
});
