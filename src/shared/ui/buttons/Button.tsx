import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import {useDependencies} from '../../dependencies/DependenciesContext';
import {useDebouncedValue} from '../../react/useDebouncedValue';
import type {ColorToken} from '../../theme/colors';
import {CONTROL_HEIGHT, RADIUS, SPACING} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Decoration} from '../layout/Decoration';
import {Touchable} from './Touchable';

const SPINNER_DELAY_MS = 1000;

type ButtonVariant = 'primary' | 'secondary' | 'tinted' | 'danger' | 'link' | 'dangerLink';

const VARIANT_COLORS: Record<ButtonVariant, {text: ColorToken; fill?: ColorToken}> = {
  primary: {text: 'textOnGradient'},
  secondary: {text: 'textSecondary', fill: 'surfaceStrong'},
  tinted: {text: 'accent', fill: 'accentTint'},
  danger: {text: 'textOnFill', fill: 'danger'},
  link: {text: 'accent'},
  dangerLink: {text: 'danger'},
};

type ButtonProps = {
  title: string;
  /** The accessible name, where `title` alone is not distinct. */
  label?: string;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
};

export const Button = ({
  title,
  label = title,
  icon,
  variant = 'primary',
  isBusy = false,
  isDisabled = false,
  style,
  onPress,
}: ButtonProps): ReactElement => {
  const {LinearGradient} = useDependencies();
  const {colors, gradients} = useTheme();
  const {text, fill} = VARIANT_COLORS[variant];
  const isSpinnerVisible = useDebouncedValue(isBusy, SPINNER_DELAY_MS) && isBusy;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={onPress}
      style={[styles.button, fill && {backgroundColor: colors[fill]}, style]}>
      {variant === 'primary' && (
        <LinearGradient
          colors={gradients.button}
          start={{x: 0, y: 0.5}}
          end={{x: 1, y: 0.5}}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isSpinnerVisible && <ActivityIndicator color={colors[text]} />}
      {icon && !isSpinnerVisible && (
        <Decoration>
          <Icon icon={icon} color={text} size={20} strokeWidth={1.75} />
        </Decoration>
      )}
      <AppText variant="button" color={text} isCentered>
        {title}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.chip,
    maxWidth: '100%',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.section,
    paddingVertical: SPACING.chip,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
});
