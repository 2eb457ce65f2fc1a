import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ColorToken} from '../theme/colors';
import {RADIUS, SPACING} from '../theme/metrics';
import {useTheme} from '../theme/ThemeContext';
import {AppText} from './AppText';
import {Icon} from './Icon';

type BadgeProps = {text: string; icon?: LucideIcon; color?: ColorToken; fill?: ColorToken};

export const Badge = ({
  text,
  icon,
  color = 'accent',
  fill = 'accentTint',
}: BadgeProps): ReactElement => {
  const {colors} = useTheme();
  return (
    <View style={[styles.badge, {backgroundColor: colors[fill]}]}>
      {icon && <Icon icon={icon} color={color} size={16} strokeWidth={2} />}
      <AppText variant="chip" color={color}>
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    minHeight: 28,
    paddingHorizontal: 10,
    paddingVertical: SPACING.tight,
    borderRadius: RADIUS.cell,
  },
});
