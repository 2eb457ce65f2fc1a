import {escapeHtml} from './escapeHtml';
import {type HtmlBlock, splitIntoBlocks, stripTags} from './htmlBlocks';

type Chapter = {titleHtml: string; bodyHtml: string};
type ChapterOutline = {introductionHtml: string; chapters: Chapter[]};
type TextBlock = HtmlBlock & {text: string};

const MIN_CHAPTER_COUNT = 2;
const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];

/** The EU leaflet template fixes these titles. Many leaflets mark them as plain paragraphs. */
const TEMPLATE_TITLE_PATTERN =
  /^[1-7]\.? ((was|wie|welche) [^?]{1,160}\?|(inhalt der packung und )?weitere (informationen|angaben))$/i;

/** Returns the number and first word of a numbered title, which survive a change of spelling. */
const getNumberedTitleKey = ({text}: TextBlock): string | undefined =>
  /^(\d+(?:\.\d+)*)\.? (\S+)/.exec(text.toLowerCase())?.slice(1).join(' ');

const hasContent = (html: string): boolean => stripTags(html) !== '' || html.includes('<img');

const findTitleBlocks = (blocks: TextBlock[]): TextBlock[] => {
  const chapterTag = HEADING_TAGS.find(
    tag => blocks.filter(({tagName}) => tagName === tag).length >= MIN_CHAPTER_COUNT,
  );
  const candidates = blocks.filter(
    ({tagName, text}) =>
      (tagName === chapterTag && text !== '') || TEMPLATE_TITLE_PATTERN.test(text),
  );
  // A numbered title that appears again later is an entry of the printed table of contents.
  const keys = candidates.map(getNumberedTitleKey);
  const titles = candidates.filter(
    (_, index) => !keys[index] || keys.lastIndexOf(keys[index]) === index,
  );
  // Headings before the first numbered chapter name the product.
  return titles.slice(
    Math.max(
      0,
      titles.findIndex(({text}) => /^1\.? /.test(text)),
    ),
  );
};

export const splitIntoChapters = (html: string): ChapterOutline => {
  const blocks = splitIntoBlocks(html).map(block => ({...block, text: stripTags(block.html)}));
  const titleBlocks = new Set(findTitleBlocks(blocks));
  const sections: Chapter[] = [{titleHtml: '', bodyHtml: ''}];
  for (const block of blocks) {
    if (titleBlocks.has(block)) {
      sections.push({titleHtml: block.text, bodyHtml: ''});
    } else {
      sections[sections.length - 1].bodyHtml += block.html;
    }
  }
  return {introductionHtml: sections[0].bodyHtml, chapters: sections.slice(1)};
};

/** Wraps each chapter in a `details` element, which expands without scripts. */
export const createChapterListHtml = (
  html: string,
  {introductionTitle, isExpanded}: {introductionTitle: string; isExpanded: boolean},
): string | null => {
  const {introductionHtml, chapters} = splitIntoChapters(html);
  if (chapters.length < MIN_CHAPTER_COUNT) {
    return null;
  }
  const introduction = {titleHtml: escapeHtml(introductionTitle), bodyHtml: introductionHtml};
  return (hasContent(introductionHtml) ? [introduction, ...chapters] : chapters)
    .map(({titleHtml, bodyHtml}) =>
      hasContent(bodyHtml)
        ? `<details${isExpanded ? ' open' : ''}><summary><h2>${titleHtml}</h2></summary>${bodyHtml}</details>`
        : `<h2><small>${titleHtml}</small></h2>`,
    )
    .join('');
};
