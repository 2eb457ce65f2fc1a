import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';

import type {ColorToken} from '../../shared/theme/colors';
import {useTheme} from '../../shared/theme/ThemeContext';

/** The outline of assets/logo.svg. */
const LOGO_PATH =
  'M48 4c3.6 0 6.5 2.9 6.5 6.5v1.3C67 14.7 76 25.8 76 39v15.5c0 2.2 0.7 4.3 1.9 6.1l5.1 7.6c2.8 4.2-0.2 9.8-5.2 9.8H18.2c-5 0-8-5.6-5.2-9.8l5.1-7.6c1.2-1.8 1.9-3.9 1.9-6.1V39c0-13.2 9-24.3 21.5-27.2v-1.3C41.5 6.9 44.4 4 48 4ZM45 30q-2.5 0-2.5 2.5v8h-8Q32 40.5 32 43v6q0 2.5 2.5 2.5h8v8Q42.5 62 45 62h6q2.5 0 2.5-2.5v-8h8Q64 51.5 64 49v-6q0-2.5-2.5-2.5h-8v-8Q53.5 30 51 30ZM36.5 83h23c-1.2 5.3-5.9 9-11.5 9s-10.3-3.7-11.5-9Z';

type LogoMarkProps = {size: number; color?: ColorToken};

export const LogoMark = ({size, color = 'textOnGradient'}: LogoMarkProps): ReactElement => {
  const {colors} = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Path d={LOGO_PATH} fill={colors[color]} fillRule="evenodd" />
    </Svg>
  );
};
