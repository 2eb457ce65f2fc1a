import {
  beginText,
  endText,
  lineTo,
  moveText,
  moveTo,
  type PDFDocument,
  PDFName,
  type PDFPage,
  type PDFPageDrawSVGOptions,
  setFillingColor,
  setFontAndSize,
  setLineWidth,
  setStrokingColor,
  showText,
  stroke,
} from '@cantoo/pdf-lib';

import type {ColorToken} from '../../../shared/theme/colors';
import {wrapLines} from './lineWrapping';
import {CONTENT, type FontWeight, getColor, PAGE, TEXT_STYLES, type TextStyle} from './pageStyle';
import {normaliseText, type Typeface} from './typeface';

const CONTINUATION_HEIGHT = 20;
const ALIGNMENT_OFFSETS = {left: 0, center: 0.5, right: 1};

/** `y` is the top of the line. `x` is its left edge, centre or right edge, as `align` says. */
type TextPosition = {x: number; y: number; align?: keyof typeof ALIGNMENT_OFFSETS};

type Box = {x: number; y: number; width: number; height: number; radius: number};

/** Draws on the current page of a document, and tracks how far that page is filled. */
export class PageWriter {
  page: PDFPage;
  cursorY = CONTENT.top;
  /** Repeated at the top of each page that the current section flows onto. */
  continuationTitle: string | null = null;
  private readonly textStyles = new Map<PDFPage, TextStyle>();
  private readonly document: PDFDocument;
  private readonly typefaces: Record<FontWeight, Typeface>;

  constructor(document: PDFDocument, typefaces: Record<FontWeight, Typeface>) {
    this.document = document;
    this.typefaces = typefaces;
    this.page = this.createPage();
  }

  /** Starts a new page unless `height` fits on the current one, and returns whether it did. */
  ensureSpace(height: number): boolean {
    if (this.cursorY + height <= CONTENT.bottom) {
      return false;
    }
    this.page = this.createPage();
    this.cursorY = CONTENT.top;
    if (this.continuationTitle) {
      this.drawText(this.continuationTitle, 'emphasis', {x: CONTENT.left, y: this.cursorY});
      this.cursorY += CONTINUATION_HEIGHT;
    }
    return true;
  }

  measureText(text: string, style: TextStyle): number {
    const {weight, size} = TEXT_STYLES[style];
    return this.typefaces[weight].measureText(normaliseText(text), size);
  }

  wrapText(text: string, style: TextStyle, maxWidth: number): string[] {
    return wrapLines(text, maxWidth, line => this.measureText(line, style));
  }

  // `page.drawText` would shape the text again and register the font anew on each call.
  drawText(text: string, style: TextStyle, {x, y, align}: TextPosition): void {
    const {weight, size, color} = TEXT_STYLES[style];
    const offset = align ? ALIGNMENT_OFFSETS[align] * this.measureText(text, style) : 0;
    // Font and colour stay set on a page until the next change.
    if (this.textStyles.get(this.page) !== style) {
      this.textStyles.set(this.page, style);
      this.page.pushOperators(setFillingColor(color), setFontAndSize(weight, size));
    }
    this.page.pushOperators(
      beginText(),
      moveText(x - offset, PAGE.height - y - size),
      showText(this.typefaces[weight].encodeText(normaliseText(text))),
      endText(),
    );
  }

  drawPath(svgPath: string, options: PDFPageDrawSVGOptions): void {
    this.page.drawSvgPath(svgPath, {x: 0, y: PAGE.height, ...options});
  }

  drawRule(y: number, startX = CONTENT.left): void {
    this.page.pushOperators(
      moveTo(startX, PAGE.height - y),
      lineTo(CONTENT.right, PAGE.height - y),
      stroke(),
    );
  }

  drawBox({x, y, width, height, radius}: Box, color: ColorToken): void {
    this.page.drawRectangle({
      x,
      y: PAGE.height - y - height,
      width,
      height,
      rx: radius,
      ry: radius,
      color: getColor(color),
    });
  }

  drawDot(x: number, y: number, radius: number, color: ColorToken): void {
    this.drawBox(
      {x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius, radius},
      color,
    );
  }

  private createPage(): PDFPage {
    const page = this.document.addPage([PAGE.width, PAGE.height]);
    for (const [weight, typeface] of Object.entries(this.typefaces)) {
      page.node.setFontDictionary(PDFName.of(weight), typeface.reference);
    }
    // The stroke of `drawRule`. Every other shape sets and restores its own.
    page.pushOperators(setStrokingColor(getColor('surfaceStrong')), setLineWidth(0.6));
    return page;
  }
}
