import {type ReactElement, useContext, useRef} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import {MIN_TARGET_SIZE} from '../../theme/metrics';
import {OverlayRegistryContext} from '../overlays/OverlayContext';

type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

/** The base of every control: a minimum target size, press feedback and a default role. */
export const Touchable = ({
  style,
  onPress,
  disabled,
  ...pressableProps
}: TouchableProps): ReactElement => {
  const overlayRegistry = useContext(OverlayRegistryContext);
  const viewRef = useRef<View>(null);
  return (
    <Pressable
      ref={viewRef}
      role="button"
      disabled={disabled}
      onPress={() => {
        overlayRegistry?.setTrigger(viewRef);
        onPress();
      }}
      style={({pressed}) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  target: {minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE},
  dimmed: {opacity: 0.7},
});
