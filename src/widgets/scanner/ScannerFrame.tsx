import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {useTheme} from '../../shared/theme/ThemeContext';

const CORNERS_PATH =
  'M2 46V26Q2 2 26 2h20M154 2h20q24 0 24 24v20M198 154v20q0 24-24 24h-20M46 198H26q-24 0-24-24v-20';

/** Marks the centre of the image, which a DataMatrix must cover for Android to read it. */
export const ScannerFrame = (): ReactElement => {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 200 200">
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={colors.textOnGradient}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {width: '58%', maxWidth: 216, aspectRatio: 1, pointerEvents: 'none'},
});
