import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import type {ColorToken} from '../../theme/colors';
import {CONTROL_HEIGHT, RADIUS} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {Icon} from '../Icon';
import {Touchable} from './Touchable';

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  color?: ColorToken;
  iconFill?: ColorToken;
  background?: ColorToken;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

export const IconButton = ({
  icon,
  label,
  color,
  iconFill,
  background,
  isDisabled,
  style,
  onPress,
}: IconButtonProps): ReactElement => {
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, background && {backgroundColor: colors[background]}, style]}>
      <Icon icon={icon} color={color} fill={iconFill} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderRadius: RADIUS.full,
  },
});
