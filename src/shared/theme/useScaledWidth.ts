import {useWindowDimensions} from 'react-native';

/** Below this scaled width, a row has space for fewer controls. */
export const REGULAR_WIDTH = 360;
/** Below this scaled width, long words need the space of icons and avatars. */
export const COMPACT_WIDTH = 240;
/** Below this scaled width, they also need the space of chevrons. */
export const NARROW_WIDTH = 180;

/** The window width divided by the font scale: large text acts like a narrow screen. */
export const useScaledWidth = (): number => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale;
};
