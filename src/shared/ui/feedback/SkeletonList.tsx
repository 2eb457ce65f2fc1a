import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import {useDependencies} from '../../dependencies/DependenciesContext';
import {RADIUS, SPACING} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';

const HIGHLIGHT_TIMING = {duration: 1400, easing: Easing.linear};

type SkeletonListProps = {rowCount?: number};

export const SkeletonList = ({rowCount = 5}: SkeletonListProps): ReactElement => {
  const {t} = useTranslation('common');
  const {LinearGradient} = useDependencies();
  const {colors} = useTheme();
  const leftPercent = useSharedValue(-50);
  useEffect(
    () => leftPercent.set(withRepeat(withTiming(100, HIGHLIGHT_TIMING), -1)),
    [leftPercent],
  );
  const highlightPosition = useAnimatedStyle(
    () => ({left: `${leftPercent.get()}%`}),
    [leftPercent],
  );
  const fill = {backgroundColor: colors.surfaceStrong};

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.list, {backgroundColor: colors.surface}]}>
      {Array.from({length: rowCount}, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.image, fill]} />
          <View style={styles.lines}>
            <View style={[styles.title, fill]} />
            <View style={[styles.subtitle, fill]} />
          </View>
        </View>
      ))}
      <Animated.View style={[styles.highlight, highlightPosition]}>
        <LinearGradient
          colors={['00', '73', '00'].map(alpha => colors.surface + alpha)}
          start={{x: 0, y: 0.5}}
          end={{x: 1, y: 0.5}}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  list: {borderRadius: RADIUS.card, overflow: 'hidden'},
  row: {flexDirection: 'row', alignItems: 'center', gap: 10, padding: SPACING.gutter},
  image: {width: 48, height: 48, borderRadius: RADIUS.control},
  lines: {flex: 1, gap: SPACING.chip},
  title: {width: '70%', height: 16, borderRadius: RADIUS.small},
  subtitle: {width: '45%', height: 12, borderRadius: RADIUS.small},
  highlight: {position: 'absolute', top: 0, bottom: 0, width: '50%'},
});
