import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {WrapRow} from '../../../shared/ui/layout/WrapRow';

const MIN_FIELD_WIDTH = 150;

/** Shows fields side by side where the screen and the text size leave enough width. */
export const FieldRow = ({children}: PropsWithChildren): ReactElement => {
  const {fontScale} = useWindowDimensions();
  return (
    <WrapRow style={styles.row}>
      {Children.map(children, field => (
        <View style={[styles.field, {flexBasis: MIN_FIELD_WIDTH * fontScale}]}>{field}</View>
      ))}
    </WrapRow>
  );
};

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
  field: {flexGrow: 1, flexShrink: 1},
});
