import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {ColorToken} from '../../shared/theme/colors';
import {RADIUS, SPACING} from '../../shared/theme/metrics';
import {useTheme} from '../../shared/theme/ThemeContext';
import {AppText} from '../../shared/ui/AppText';
import type {Action} from '../../shared/ui/buttons/action';
import {Touchable} from '../../shared/ui/buttons/Touchable';
import {Icon} from '../../shared/ui/Icon';

type ActionChipProps = Action & {icon: LucideIcon; color: ColorToken; fill: ColorToken};

export const ActionChip = ({
  title,
  label = title,
  icon,
  color,
  fill,
  onPress,
}: ActionChipProps): ReactElement => {
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.chip, {backgroundColor: colors[fill]}]}>
      <Icon icon={icon} color={color} size={16} strokeWidth={2} />
      <AppText variant="button" color={color}>
        {title}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.gutter,
    borderRadius: RADIUS.control,
  },
});
