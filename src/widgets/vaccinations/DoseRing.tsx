import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';

import {useTheme} from '../../shared/theme/ThemeContext';
import {AppText} from '../../shared/ui/AppText';

const SIZE = 40;
const STROKE_WIDTH = 4;
const CENTRE = SIZE / 2;
const RING_RADIUS = CENTRE - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const SEGMENT_GAP = 3;

type DoseRingProps = {enteredCount: number; expectedCount: number};

/** One segment for each dose, around the number of entries. It is never green: it rates nothing. */
export const DoseRing = ({enteredCount, expectedCount}: DoseRingProps): ReactElement => {
  const {colors} = useTheme();
  const segmentCount = Math.max(enteredCount, expectedCount, 1);
  const segmentLength = CIRCUMFERENCE / segmentCount - (segmentCount > 1 ? SEGMENT_GAP : 0);
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        {Array.from({length: segmentCount}, (_, index) => (
          <Circle
            key={index}
            cx={CENTRE}
            cy={CENTRE}
            r={RING_RADIUS}
            fill="none"
            stroke={index < enteredCount ? colors.accentGraphic : colors.surfaceStrong}
            strokeWidth={STROKE_WIDTH}
            strokeDasharray={[Math.max(segmentLength, 1), CIRCUMFERENCE]}
            transform={`rotate(${(360 * index) / segmentCount - 90} ${CENTRE} ${CENTRE})`}
          />
        ))}
      </Svg>
      <AppText
        variant="button"
        color={enteredCount > 0 ? 'accent' : 'textSecondary'}
        maxFontSizeMultiplier={1}>
        {enteredCount}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  ring: {alignItems: 'center', justifyContent: 'center', width: SIZE, height: SIZE},
});
