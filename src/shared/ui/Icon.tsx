import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {ColorToken} from '../theme/colors';
import {useTheme} from '../theme/ThemeContext';

type IconProps = {
  icon: LucideIcon;
  color?: ColorToken;
  fill?: ColorToken;
  size?: number;
  strokeWidth?: number;
};

/** Always decorative: the surrounding control or text carries the accessible name. */
export const Icon = ({
  icon: Glyph,
  color = 'textSecondary',
  fill,
  size = 24,
  strokeWidth = 1.5,
}: IconProps): ReactElement => {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        fill={fill ? colors[fill] : 'none'}
        size={size}
        strokeWidth={strokeWidth}
      />
    </View>
  );
};
