import {type RGB, rgb} from '@cantoo/pdf-lib';

import {COLORS, type ColorToken} from '../../../shared/theme/colors';

/** In points. All `y` values of the report count down from the top edge. */
export type PageFormat = {
  width: number;
  height: number;
  content: {left: number; right: number; width: number; top: number; bottom: number};
};

export const CONTENT = {left: 48, right: 547, width: 499, top: 72, bottom: 784};
export const A4_PORTRAIT: PageFormat = {width: 595, height: 842, content: CONTENT};
export const A4_LANDSCAPE: PageFormat = {
  width: 842,
  height: 595,
  content: {left: 24, right: 818, width: 794, top: 66, bottom: 556},
};
export const BLOCK_GAP = 12;

export const getColor = (token: ColorToken): RGB => {
  const [red, green, blue] = [1, 3, 5].map(offset =>
    Number((parseInt(COLORS.light[token].slice(offset, offset + 2), 16) / 255).toFixed(3)),
  );
  return rgb(red, green, blue);
};

export type FontWeight = 'regular' | 'semiBold';

export const TEXT_STYLES = {
  title: {weight: 'semiBold', size: 22, color: getColor('textPrimary')},
  heading: {weight: 'semiBold', size: 14, color: getColor('textPrimary')},
  figure: {weight: 'semiBold', size: 11, color: getColor('accent')},
  emphasis: {weight: 'semiBold', size: 9, color: getColor('textPrimary')},
  body: {weight: 'regular', size: 9, color: getColor('textPrimary')},
  label: {weight: 'semiBold', size: 8, color: getColor('textSecondary')},
  caption: {weight: 'regular', size: 8, color: getColor('textSecondary')},
} satisfies Record<string, {weight: FontWeight; size: number; color: RGB}>;

export type TextStyle = keyof typeof TEXT_STYLES;

export const ALIGNMENT_OFFSETS = {left: 0, center: 0.5, right: 1};
