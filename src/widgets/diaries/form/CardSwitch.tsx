import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../shared/theme/metrics';
import {SwitchRow} from '../../../shared/ui/rows/SwitchRow';

/** A `SwitchRow` inside a card that has its own padding. */
export const CardSwitch = (props: ComponentProps<typeof SwitchRow>): ReactElement => (
  <View style={styles.row}>
    <SwitchRow {...props} />
  </View>
);

const styles = StyleSheet.create({
  row: {marginHorizontal: -SPACING.row, marginVertical: -SPACING.gutter},
});
