import path from 'node:path';

import {Resvg} from '@resvg/resvg-js';

const FONT_OPTIONS = {
  loadSystemFonts: false,
  fontDirs: [path.join(__dirname, '../../assets/fonts')],
  defaultFontFamily: 'Inter',
};

export const renderPng = (svg: string): Buffer =>
  new Resvg(svg, {font: FONT_OPTIONS}).render().asPng();
