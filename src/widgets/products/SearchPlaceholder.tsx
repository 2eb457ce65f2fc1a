import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {SPACING} from '../../shared/theme/metrics';

/** Holds an empty, loading or error state near the search field, where the keyboard cannot cover it. */
export const SearchPlaceholder = ({children}: PropsWithChildren): ReactElement => (
  <ScrollView
    keyboardDismissMode="on-drag"
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}>
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: {minHeight: '65%', paddingHorizontal: SPACING.tight},
});
