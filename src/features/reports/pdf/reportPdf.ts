import {PDFDocument, type PDFPage} from '@cantoo/pdf-lib';

import type {FileStorage} from '../../../shared/dependencies/fileServices';
import {FONTS} from '../../../shared/theme/typography';
import type {ReportBlock, ReportContent} from '../content/reportBlocks';
import {CHART_HEIGHT, drawChart} from './chartDrawing';
import {A4_LANDSCAPE, A4_PORTRAIT, BLOCK_GAP, CONTENT} from './pageStyle';
import {PageWriter} from './pageWriter';
import {drawMedicationSheet, drawSheetTitle} from './sheetDrawing';
import {drawStatistics, measureStatistics} from './statisticsDrawing';
import {drawTable, TABLE_START_HEIGHT} from './tableDrawing';
import {embedTypeface} from './typeface';

const APP_NAME = 'Apobell';
const TITLE_CARD = {y: 44, padding: 20, nameOffset: 36, nameLineHeight: 28, subtitleHeight: 32};
const HEADING_HEIGHT = 26;
const SECTION_GAP = 12;
const FOOTNOTE_HEIGHT = 20;
const PAGE_HEADER_Y = 38;
const FOOTER_HEIGHT = 10;

const drawTitleCard = (writer: PageWriter, {title, profileName, subtitle}: ReportContent): void => {
  const {y, padding, nameOffset, nameLineHeight, subtitleHeight} = TITLE_CARD;
  const x = CONTENT.left + padding;
  const nameLines = writer.wrapText(profileName, 'title', CONTENT.width - 2 * padding);
  const subtitleOffset = nameOffset + nameLines.length * nameLineHeight;
  const height = subtitleOffset + subtitleHeight;
  writer.drawBox({x: CONTENT.left, y, width: CONTENT.width, height, radius: 18}, 'surfaceMuted');
  writer.drawText(title, 'figure', {x, y: y + 17});
  writer.drawText(APP_NAME, 'figure', {x: CONTENT.right - padding, y: y + 17, align: 'right'});
  nameLines.forEach((line, index) =>
    writer.drawText(line, 'title', {x, y: y + nameOffset + index * nameLineHeight}),
  );
  writer.drawText(subtitle, 'body', {x, y: y + subtitleOffset + 4});
  writer.cursorY = y + height + BLOCK_GAP;
};

const drawBlock = async (writer: PageWriter, block: ReportBlock): Promise<void> => {
  switch (block.kind) {
    case 'table':
      return drawTable(writer, block);
    case 'chart':
      return drawChart(writer, block);
    case 'statistics':
      return drawStatistics(writer, block);
    case 'footnote':
      // It stays with the block above it, if necessary in the bottom margin.
      writer.drawText(block.text, 'caption', {x: CONTENT.left, y: writer.cursorY - BLOCK_GAP / 2});
      writer.cursorY += FOOTNOTE_HEIGHT;
  }
};

/** A heading stays on one page with its chart and statistics, or with the start of its table. */
const measureSectionStart = (blocks: ReportBlock[]): number => {
  const summaryHeight = blocks
    .filter(block => block.kind === 'chart' || block.kind === 'statistics')
    .map(block => (block.kind === 'chart' ? CHART_HEIGHT : measureStatistics(block)))
    .reduce((sum, height) => sum + height + BLOCK_GAP, 0);
  return HEADING_HEIGHT + Math.max(summaryHeight, TABLE_START_HEIGHT);
};

const drawSection = async (
  writer: PageWriter,
  section: ReportContent['sections'][number],
): Promise<void> => {
  writer.continuationTitle = null;
  writer.cursorY += SECTION_GAP;
  writer.ensureSpace(measureSectionStart(section.blocks));
  writer.drawText(section.title, 'heading', {x: CONTENT.left, y: writer.cursorY});
  writer.cursorY += HEADING_HEIGHT;
  writer.continuationTitle = section.continuationTitle;
  for (const block of section.blocks) {
    await drawBlock(writer, block);
  }
};

/** Every page names the person, because printed pages get separated. */
const drawPageMargins = (
  writer: PageWriter,
  content: ReportContent,
  titlePage: PDFPage,
  pageLabel: string,
): void => {
  if (content.medicationSheet && writer.format === A4_LANDSCAPE) {
    drawSheetTitle(writer, content.medicationSheet);
  } else if (writer.page !== titlePage) {
    writer.drawText(content.profileName, 'label', {x: CONTENT.left, y: PAGE_HEADER_Y - 11});
    writer.drawText(content.subtitle, 'caption', {x: CONTENT.left, y: PAGE_HEADER_Y});
    writer.drawText(content.title, 'caption', {x: CONTENT.right, y: PAGE_HEADER_Y, align: 'right'});
    writer.drawRule(PAGE_HEADER_Y + 17);
  }
  const {left, right, bottom} = writer.format.content;
  const y = (bottom + writer.format.height) / 2 - FOOTER_HEIGHT;
  writer.drawText(content.footer, 'caption', {x: left, y});
  writer.drawText(pageLabel, 'caption', {x: right, y, align: 'right'});
};

export const renderReportPdf = async (
  content: ReportContent,
  fileStorage: FileStorage,
): Promise<{content: Uint8Array; missingCharacters: string[]}> => {
  const document = await PDFDocument.create({updateMetadata: false});
  document.setTitle(`${content.title}: ${content.profileName}`);
  document.setLanguage(content.language);
  document.setCreator(APP_NAME);
  document.setCreationDate(content.createdAt);
  const typefaces = {
    regular: await embedTypeface(document, await fileStorage.readFont(FONTS.regular)),
    semiBold: await embedTypeface(document, await fileStorage.readFont(FONTS.semiBold)),
  };
  const {medicationSheet, sections} = content;
  const writer = new PageWriter(document, typefaces, medicationSheet ? A4_LANDSCAPE : A4_PORTRAIT);

  if (medicationSheet) {
    await drawMedicationSheet(writer, medicationSheet);
    if (sections.length > 0) {
      writer.addPage(A4_PORTRAIT);
    }
  }
  const titlePage = writer.page;
  if (writer.format === A4_PORTRAIT) {
    drawTitleCard(writer, content);
  }
  for (const section of sections) {
    await drawSection(writer, section);
  }
  writer.finishPages((pageNumber, pageCount) =>
    drawPageMargins(writer, content, titlePage, content.formatPageNumber(pageNumber, pageCount)),
  );
  const characters = Object.values(typefaces).flatMap(typeface => [...typeface.missingCharacters]);
  return {content: await document.save(), missingCharacters: [...new Set(characters)]};
};
