import type {LucideIcon} from 'lucide-react-native';
import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {RADIUS, SPACING} from '../../theme/metrics';
import {useTheme} from '../../theme/ThemeContext';
import {MAX_FONT_SCALE} from '../../theme/typography';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from './Touchable';

const VARIANTS = {
  neutral: {color: 'textPrimary', fill: 'surfaceMuted'},
  selected: {color: 'textOnFill', fill: 'accent'},
  danger: {color: 'danger', fill: 'dangerTint'},
} as const;

type ChipProps = Omit<ComponentProps<typeof Touchable>, 'children'> & {
  title: string;
  variant: keyof typeof VARIANTS;
  icon?: LucideIcon;
  maxFontScale?: number;
};

export const Chip = ({
  title,
  variant,
  icon,
  maxFontScale = MAX_FONT_SCALE,
  style,
  ...touchableProps
}: ChipProps): ReactElement => {
  const {colors} = useTheme();
  const {color, fill} = VARIANTS[variant];
  return (
    <Touchable {...touchableProps} style={[styles.chip, {backgroundColor: colors[fill]}, style]}>
      {icon && <Icon icon={icon} color={color} size={16} strokeWidth={2} />}
      <AppText variant="button" color={color} maxFontSizeMultiplier={maxFontScale} isCentered>
        {title}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.chip,
    borderRadius: RADIUS.control,
  },
});
