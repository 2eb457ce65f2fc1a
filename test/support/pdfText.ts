import {decodePDFRawStream, PDFDocument, PDFName} from '@cantoo/pdf-lib';
import {strFromU8} from 'fflate';

const readStream = stream => strFromU8(decodePDFRawStream(stream).decode());

const readCharacterMap = font => {
  const [, mappings] = readStream(font.lookup(PDFName.of('ToUnicode'))).split('endcodespacerange');
  return Object.fromEntries(
    [...mappings.matchAll(/<(\w{4})> <(\w{4})>/g)].map(([, glyph, codePoint]) => [
      glyph,
      String.fromCharCode(parseInt(codePoint, 16)),
    ]),
  );
};

/** Returns the text runs of each page in drawing order, as a PDF viewer would copy them. */
export const readPdfPages = async content =>
  (await PDFDocument.load(content)).getPages().map(({node}) => {
    const fonts = node.Resources().lookup(PDFName.of('Font'));
    const characterMaps = Object.fromEntries(
      fonts.keys().map(name => [name.asString(), readCharacterMap(fonts.lookup(name))]),
    );
    const operators = node
      .Contents()
      .asArray()
      .map(reference => readStream(node.context.lookup(reference)))
      .join('\n');
    return operators.split(/(?=\/\w+ \S+ Tf)/).flatMap(segment => {
      const characterMap = characterMaps[segment.split(' ', 1)[0]];
      return [...segment.matchAll(/<(\w+)> Tj/g)].map(([, glyphs]) =>
        glyphs.replace(/\w{4}/g, glyph => characterMap[glyph]),
      );
    });
  });
