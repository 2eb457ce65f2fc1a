import {type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';

import {RADIUS, TRANSITION_DURATION_MS} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {Touchable} from '../buttons/Touchable';
import {type RowContent, RowLayout} from './RowLayout';

const THUMB_OFFSET = 20;

type SwitchRowProps = RowContent & {
  label?: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
};

export const SwitchRow = ({
  label,
  isOn,
  isDisabled,
  onChange,
  ...content
}: SwitchRowProps): ReactElement => {
  const {colors} = useTheme();
  const targetOffset = isOn ? THUMB_OFFSET : 0;
  const offset = useSharedValue(targetOffset);
  useEffect(
    () => offset.set(withTiming(targetOffset, {duration: TRANSITION_DURATION_MS})),
    [offset, targetOffset],
  );
  const thumbPosition = useAnimatedStyle(
    () => ({transform: [{translateX: offset.get()}]}),
    [offset],
  );
  const trackColors = isOn
    ? {backgroundColor: colors.accentGraphic, borderColor: colors.accentGraphic}
    : {backgroundColor: colors.surfaceMuted, borderColor: colors.controlBorder};

  return (
    <Touchable
      role="switch"
      aria-label={label ?? content.title}
      accessibilityHint={content.subtitle}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}>
      <RowLayout
        {...content}
        trailing={
          <View style={[styles.track, trackColors]}>
            <Animated.View
              style={[
                styles.thumb,
                {backgroundColor: isOn ? colors.surface : colors.controlBorder},
                thumbPosition,
              ]}
            />
          </View>
        }
      />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  track: {width: 48, height: 28, padding: 2, borderWidth: 1, borderRadius: RADIUS.full},
  thumb: {width: 22, height: 22, borderRadius: RADIUS.full},
});
