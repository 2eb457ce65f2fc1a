import {createContext, useContext} from 'react';

import {COLORS, type Colors, type ColorScheme, GRADIENTS, type Gradients} from './colors';

type Theme = {colorScheme: ColorScheme; colors: Colors; gradients: Gradients};

export const ColorSchemeContext = createContext<ColorScheme>('light');

export const useTheme = (): Theme => {
  const colorScheme = useContext(ColorSchemeContext);
  return {colorScheme, colors: COLORS[colorScheme], gradients: GRADIENTS[colorScheme]};
};
