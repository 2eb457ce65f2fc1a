import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';

type DecorationProps = {
  /** The window width in points, divided by the font scale. */
  minScaledWidth?: number;
  children: ReactNode;
};

/** Omits an icon, avatar or spacer where large text needs its width to keep long words whole. */
export const Decoration = ({minScaledWidth = 240, children}: DecorationProps): ReactNode => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale >= minScaledWidth ? children : null;
};
