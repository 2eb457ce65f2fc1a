/** Avatar and profile colours: the shape's fill, and the text colour on it in each scheme. */
export const HUES = {
  blue: {fill: '#238EEB', light: '#0261AA', dark: '#5DAEFF'},
  magenta: {fill: '#D848CE', light: '#A8009F', dark: '#FD6CF1'},
  green: {fill: '#74B700', light: '#467001', dark: '#80C422'},
  orange: {fill: '#FF8000', light: '#9D4C00', dark: '#FF964C'},
  indigo: {fill: '#4638FF', light: '#4D36D6', dark: '#7D90FE'},
  teal: {fill: '#00BE9E', light: '#02715E', dark: '#26CAA9'},
  red: {fill: '#F52121', light: '#B2000A', dark: '#FF7062'},
  yellow: {fill: '#FFCC00', light: '#936400', dark: '#FFCC00'},
};

export type Hue = keyof typeof HUES;

export const HUE_NAMES = Object.keys(HUES) as Hue[];
