import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {SPACING} from '../../theme/metrics';

/**
 * Lays out chips, pills or buttons in a row that wraps when text is large. Yoga resolves a child's
 * percentage `minWidth` against the row's parent, so the padding of such a row belongs on a wrapper.
 */
export const WrapRow = ({style, ...viewProps}: ViewProps): ReactElement => (
  <View style={[styles.row, style]} {...viewProps} />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.chip},
});
