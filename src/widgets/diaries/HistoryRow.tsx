import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {EntryRow, type EntryRowProps} from './EntryRow';

type HistoryRowProps = EntryRowProps & {isFirst: boolean; isLast: boolean};

/** The rows of a virtualised list have no common parent, so together they draw one card. */
export const HistoryRow = ({isFirst, isLast, ...rowProps}: HistoryRowProps): ReactElement => {
  const {colors} = useTheme();
  return (
    <View
      style={[{backgroundColor: colors.surface}, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={[styles.divider, {backgroundColor: colors.surfaceMuted}]} />}
      <EntryRow {...rowProps} />
    </View>
  );
};

const styles = StyleSheet.create({
  first: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
  last: {borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card},
  divider: {height: 1, marginHorizontal: SPACING.row},
});
