import type {ReactElement} from 'react';
import {Platform, View, type ViewProps} from 'react-native';

/** iOS has no trait for the role `tab`. VoiceOver derives it from a `tabbar` container. */
export const TabList = (viewProps: ViewProps): ReactElement => (
  <View
    accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
    collapsable={false}
    {...viewProps}
  />
);
