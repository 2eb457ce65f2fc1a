import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {SPACING} from '../../theme/metrics';

/** Insets controls and banners from the screen edges, which cards run up to. */
export const Gutter = ({style, ...viewProps}: ViewProps): ReactElement => (
  <View style={[styles.gutter, style]} {...viewProps} />
);

const styles = StyleSheet.create({
  gutter: {gap: SPACING.gutter, paddingHorizontal: SPACING.gutter},
});
