import type {ReactElement} from 'react';
import {View, type ViewStyle} from 'react-native';

import type {LinearGradientProps} from '../../../src/shared/dependencies/views';

export const PreviewGradient = ({
  colors,
  start,
  end,
  style,
  children,
}: LinearGradientProps): ReactElement => {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const gradient = {
    backgroundImage: `linear-gradient(${angle}rad, ${colors.join(', ')})`,
  } as ViewStyle;
  return <View style={[style, gradient]}>{children}</View>;
};
