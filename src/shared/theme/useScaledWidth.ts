import {useWindowDimensions} from 'react-native';

/** Below this scaled width, a row has space for fewer controls. */
export const REGULAR_WIDTH = 360;

/** The window width divided by the font scale: large text acts like a narrow screen. */
export const useScaledWidth = (): number => {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale;
};
