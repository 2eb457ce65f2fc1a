import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {useDependencies} from '../../shared/dependencies/DependenciesContext';
import {useTheme} from '../../shared/theme/ThemeContext';

/** Horizontal, so that the fixed top row and the scrolling part of the header join without a seam. */
export const HeaderGradient = ({children, ...viewProps}: ViewProps): ReactElement => {
  const {LinearGradient} = useDependencies();
  const {gradients} = useTheme();
  return (
    <View {...viewProps}>
      <LinearGradient
        colors={gradients.header}
        start={{x: 0, y: 0.5}}
        end={{x: 1, y: 0.5}}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
};
