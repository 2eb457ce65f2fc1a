import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {WrapRow} from '../layout/WrapRow';

type FieldRowProps = {minFieldWidth?: number; children: ReactNode};

/** Shows fields side by side where the screen and the text size leave enough width. */
export const FieldRow = ({minFieldWidth = 130, children}: FieldRowProps): ReactElement => {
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
