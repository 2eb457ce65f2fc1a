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

/** `html` must be sanitiser output: balanced lower-case tags, and no other `<` or `>`. */
export const splitIntoBlocks = (html: string): HtmlBlock[] => {
  // A wrapper may span several chapters. Replacing its tags with empty elements keeps the line break.
  const flatHtml = html.replace(/<\/?div>/g, '<div></div>');
  const blocks: HtmlBlock[] = [];
  let depth = 0;
  for (const [token, slash, tagName] of flatHtml.matchAll(/<(\/?)(\w+)[^>]*>|[^<]+/g)) {
    if (depth === 0) {
      blocks.push({tagName: tagName ?? null, html: ''});
    }
    blocks[blocks.length - 1].html += token;
    if (tagName && !VOID_ELEMENTS.includes(tagName)) {
      depth += slash ? -1 : 1;
    }
  }
  return blocks;
};
