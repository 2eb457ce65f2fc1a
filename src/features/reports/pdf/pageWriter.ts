import {
  type PDFDocument,
  PDFName,
  type PDFPage,
  type PDFPageDrawSVGOptions,
  type PDFRef,
  setLineWidth,
  setStrokingColor,
} from '@cantoo/pdf-lib';
import {strToU8} from 'fflate';

import type {ColorToken} from '../../../shared/theme/colors';
import {wrapLines} from './lineWrapping';
import {
  ALIGNMENT_OFFSETS,
  type FontWeight,
  getColor,
  type PageFormat,
  TEXT_STYLES,
  type TextStyle,
} from './pageStyle';
import type {Typeface} from './typeface';

const CONTINUATION_HEIGHT = 20;
const RULE_STYLE = [setStrokingColor(getColor('iconDecorative')), setLineWidth(0.4)].join(' ');

/** `y` is the top of the line. `x` is its left edge, centre or right edge, as `align` says. */
type TextPosition = {x: number; y: number; align?: keyof typeof ALIGNMENT_OFFSETS};

const roundCoordinate = (value: number): number => Math.round(value * 100) / 100;

type Box = {x: number; y: number; width: number; height: number; radius: number};

/**
 * pdf-lib allocates several objects for each operator and compresses them in JavaScript, which
 * dominates the time of a long table. Text and rules are therefore collected as operator strings.
 */
type PageDraft = {
  page: PDFPage;
  format: PageFormat;
  ruleOperators: string[];
  textOperators: string[];
  /** Font and colour stay set until the next change. */
  textStyle?: TextStyle;
  fontSize?: number;
};

/** Draws on the current page of a document, and tracks how far that page is filled. */
export class PageWriter {
  cursorY: number;
  /** Repeated at the top of each page that the current section flows onto. */
  continuationTitle: string | null = null;
  private draft: PageDraft;
  private readonly drafts: PageDraft[] = [];
  private readonly document: PDFDocument;
  private readonly typefaces: Record<FontWeight, Typeface>;

  constructor(document: PDFDocument, typefaces: Record<FontWeight, Typeface>, format: PageFormat) {
    this.document = document;
    this.typefaces = typefaces;
    this.draft = this.createDraft(format);
    this.cursorY = format.content.top;
  }

  get page(): PDFPage {
    return this.draft.page;
  }

  get format(): PageFormat {
    return this.draft.format;
  }

  addPage(format: PageFormat): void {
    this.draft = this.createDraft(format);
    this.cursorY = format.content.top;
  }

  /** Starts a new page unless `height` fits on the current one, and returns whether it did. */
  ensureSpace(height: number): boolean {
    const {format} = this.draft;
    if (this.cursorY + height <= format.content.bottom) {
      return false;
    }
    this.addPage(format);
    if (this.continuationTitle) {
      this.drawText(this.continuationTitle, 'emphasis', {x: format.content.left, y: this.cursorY});
      this.cursorY += CONTINUATION_HEIGHT;
    }
    return true;
  }

  measureText(text: string, style: TextStyle, fontSize = TEXT_STYLES[style].size): number {
    return this.typefaces[TEXT_STYLES[style].weight].shapeText(text).width * fontSize;
  }

  wrapText(text: string, style: TextStyle, maxWidth: number, fontSize?: number): string[] {
    return wrapLines(text, maxWidth, line => this.measureText(line, style, fontSize));
  }

  drawText(
    text: string,
    style: TextStyle,
    {x, y, align = 'left'}: TextPosition,
    fontSize = TEXT_STYLES[style].size,
  ): void {
    const {draft} = this;
    const {weight, color} = TEXT_STYLES[style];
    if (draft.textStyle !== style || draft.fontSize !== fontSize) {
      draft.textStyle = style;
      draft.fontSize = fontSize;
      draft.textOperators.push(
        `${color.red} ${color.green} ${color.blue} rg /${weight} ${fontSize} Tf`,
      );
    }
    const {hexCode, width} = this.typefaces[weight].shapeText(text);
    const left = roundCoordinate(x - ALIGNMENT_OFFSETS[align] * width * fontSize);
    const baseline = roundCoordinate(draft.format.height - y - fontSize);
    draft.textOperators.push(`BT ${left} ${baseline} Td <${hexCode}> Tj ET`);
  }

  drawPath(svgPath: string, options: PDFPageDrawSVGOptions): void {
    this.page.drawSvgPath(svgPath, {x: 0, y: this.format.height, ...options});
  }

  drawRule(y: number, startX = this.format.content.left): void {
    const {height, content} = this.format;
    const pageY = roundCoordinate(height - y);
    this.draft.ruleOperators.push(`${startX} ${pageY} m ${content.right} ${pageY} l S`);
  }

  drawBox({x, y, width, height, radius}: Box, color: ColorToken): void {
    this.page.drawRectangle({
      x,
      y: this.format.height - y - height,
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

  /** Makes each page current for `drawMargins`, then adds its rules below and its text above its shapes. */
  finishPages(drawMargins: (pageNumber: number, pageCount: number) => void): void {
    const {context} = this.document;
    const createStream = (operators: string[]): PDFRef =>
      context.register(context.stream(strToU8(`${operators.join('\n')}\n`)));
    this.drafts.forEach((draft, index) => {
      this.draft = draft;
      drawMargins(index + 1, this.drafts.length);
      draft.page.node.wrapContentStreams(
        createStream([RULE_STYLE, ...draft.ruleOperators]),
        createStream(draft.textOperators),
      );
    });
  }

  private createDraft(format: PageFormat): PageDraft {
    const page = this.document.addPage([format.width, format.height]);
    for (const [weight, typeface] of Object.entries(this.typefaces)) {
      page.node.setFontDictionary(PDFName.of(weight), typeface.reference);
    }
    // Creates the stream of shapes, without which `wrapContentStreams` does nothing.
    page.pushOperators();
    const draft = {page, format, ruleOperators: [], textOperators: []};
    this.drafts.push(draft);
    return draft;
  }
}
