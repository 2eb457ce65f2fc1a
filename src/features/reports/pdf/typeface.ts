import './fontkitPolyfills';

import fontkit from '@cantoo/fontkit';
import {type PDFDocument, type PDFRef} from '@cantoo/pdf-lib';

const MISSING_GLYPH = '□';

/** Soft hyphens, direction marks, and the joiners and variation selectors of emoji. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F]|\uFE0E|\uFE0F/g;

/** They apply only between characters, and fontkit is slow to decode the tables of each. */
const DISABLED_FEATURES = Object.fromEntries(
  ['calt', 'ccmp', 'dnom', 'frac', 'kern', 'mark', 'mkmk', 'numr'].map(tag => [tag, false]),
);

/** `hexCode` lists the glyph ids. `width` is for a font size of 1. */
type ShapedText = {hexCode: string; width: number};

export type Typeface = {
  reference: PDFRef;
  shapeText: (text: string) => ShapedText;
  /** The characters shaped so far that the font lacks. */
  missingCharacters: Set<string>;
};

const normaliseText = (text: string): string =>
  text
    .normalize('NFC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\t\r]/g, ' ');

/** Each character and each text is shaped once: fontkit is too slow to run for every table cell. */
export const embedTypeface = async (
  document: PDFDocument,
  fontFile: Uint8Array,
): Promise<Typeface> => {
  document.registerFontkit(fontkit);
  const font = await document.embedFont(fontFile, {subset: true, features: {...DISABLED_FEATURES}});
  const codePoints = new Set(font.getCharacterSet());
  const glyphs = new Map<string, ShapedText>();
  const shapedTexts = new Map<string, ShapedText>();
  const missingCharacters = new Set<string>();

  const getGlyph = (character: string): ShapedText => {
    let glyph = glyphs.get(character);
    if (!glyph) {
      const text = codePoints.has(character.codePointAt(0) ?? 0) ? character : MISSING_GLYPH;
      if (text !== character) {
        missingCharacters.add(character);
      }
      glyph = {hexCode: font.encodeText(text).asString(), width: font.widthOfTextAtSize(text, 1)};
      glyphs.set(character, glyph);
    }
    return glyph;
  };

  const shapeText = (text: string): ShapedText => {
    let shapedText = shapedTexts.get(text);
    if (!shapedText) {
      shapedText = {hexCode: '', width: 0};
      for (const character of normaliseText(text)) {
        const {hexCode, width} = getGlyph(character);
        shapedText.hexCode += hexCode;
        shapedText.width += width;
      }
      shapedTexts.set(text, shapedText);
    }
    return shapedText;
  };

  return {reference: font.ref, shapeText, missingCharacters};
};
