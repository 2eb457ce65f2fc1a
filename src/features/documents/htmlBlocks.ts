/** A top-level element with its content. `tagName` is null for the text between elements. */
export type HtmlBlock = {tagName: string | null; html: string};

const VOID_ELEMENTS = ['br', 'hr', 'img'];

/** Entities stay encoded, so the result is still safe as HTML. */
export const stripTags = (html: string): string =>
  html
    .replace(/<br\b[^>]*>/g, ' ')
    .replace(/<[^>]*>/g, '')
    .replace(/\s+/g, ' ')
    .trim();

/** `html` must be sanitiser output: lower-case tags, and no other `<` or `>`. */
export const splitIntoBlocks = (html: string): HtmlBlock[] => {
  // A `div` may span several chapters. Empty elements at its edges keep the line breaks.
  const flatHtml = html.replace(/<\/?div>/g, '<div></div>');
  const blocks: HtmlBlock[] = [];
  let depth = 0;
  for (const [token, slash, tagName] of flatHtml.matchAll(/<(\/?)(\w+)[^>]*>|[^<]+/g)) {
    if (depth === 0) {
      blocks.push({tagName: tagName && !slash ? tagName : null, html: ''});
    }
    const block = blocks[blocks.length - 1];
    block.html += token;
    if (tagName === block.tagName && !VOID_ELEMENTS.includes(tagName)) {
      depth += slash ? -1 : 1;
    }
  }
  return blocks;
};
