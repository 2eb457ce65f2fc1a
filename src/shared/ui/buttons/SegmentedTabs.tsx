import {type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {RADIUS, SPACING} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {AppText} from '../AppText';
import {TabList} from '../layout/TabList';
import {Touchable} from './Touchable';

const SLIDE_TIMING = {duration: 260, easing: Easing.out(Easing.cubic)};
/** Segments share one line, which leaves no width for larger labels. */
const MAX_LABEL_SCALE = 1.2;

type SegmentedTabsProps<Value> = {
  options: {value: Value; title: string; label?: string}[];
  value: Value;
  onChange: (value: Value) => void;
};

export const SegmentedTabs = <Value extends string | number>({
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactElement => {
  const {colors} = useTheme();
  const widthPercent = 100 / options.length;
  const targetPercent = widthPercent * options.findIndex(option => option.value === value);
  const leftPercent = useSharedValue(targetPercent);
  useEffect(
    () => leftPercent.set(withTiming(targetPercent, SLIDE_TIMING)),
    [leftPercent, targetPercent],
  );
  const indicatorPosition = useAnimatedStyle(
    () => ({left: `${leftPercent.get()}%`}),
    [leftPercent],
  );

  return (
    <View style={[styles.track, {backgroundColor: colors.surfaceStrong}]}>
      <TabList style={styles.segments}>
        <Animated.View
          style={[
            styles.indicator,
            {width: `${widthPercent}%`, backgroundColor: colors.surface},
            indicatorPosition,
          ]}
        />
        {options.map(option => (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label ?? option.title}
            aria-selected={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            <AppText
              variant="button"
              color={option.value === value ? 'accent' : 'textSecondary'}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              isCentered>
              {option.title}
            </AppText>
          </Touchable>
        ))}
      </TabList>
    </View>
  );
};

const styles = StyleSheet.create({
  track: {padding: 2, borderRadius: RADIUS.card},
  segments: {flexDirection: 'row'},
  indicator: {position: 'absolute', top: 0, bottom: 0, borderRadius: RADIUS.card},
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 46,
    paddingVertical: SPACING.tight,
  },
});
