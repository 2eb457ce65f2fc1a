import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useTheme} from '../../shared/theme/ThemeContext';

/** Covers the lower corners of the header, which then ends in a shallow curve. */
export const HeaderCurve = (): ReactElement => {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.curve}>
      <Svg width="100%" height="100%" viewBox="0 0 100 12" preserveAspectRatio="none">
        <Path d="M0 0Q50 20 100 0V12H0Z" fill={colors.background} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  curve: {position: 'absolute', left: 0, right: 0, bottom: -1, height: 12},
});
