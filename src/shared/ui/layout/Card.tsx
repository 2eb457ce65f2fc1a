import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {RADIUS, SPACING} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';

export const Card = ({style, ...viewProps}: ViewProps): ReactElement => {
  const {colors} = useTheme();
  return <View style={[styles.card, {backgroundColor: colors.surface}, style]} {...viewProps} />;
};

const styles = StyleSheet.create({
  card: {gap: SPACING.gutter, padding: SPACING.row, borderRadius: RADIUS.card},
});
