import type {ComponentProps, ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {CachedDataNotice} from '../remote/CachedDataNotice';

type DocumentCacheNoticeProps = ComponentProps<typeof CachedDataNotice>;

/** The notice cannot scroll away with a web view, so its height is limited for large text. */
export const DocumentCacheNotice = ({query}: DocumentCacheNoticeProps): ReactElement => (
  <ScrollView alwaysBounceVertical={false} style={styles.container}>
    <CachedDataNotice query={query} />
  </ScrollView>
);

const styles = StyleSheet.create({
  container: {flexGrow: 0, maxHeight: '30%'},
});
