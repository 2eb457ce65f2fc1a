import sanitizeHtml from 'sanitize-html';

const TEXT_TAGS = 'h1 h2 h3 h4 h5 h6 p div br hr blockquote b strong i em u sub sup a'.split(' ');
const STRUCTURE_TAGS = 'ul ol li dl dt dd table caption thead tbody tfoot tr th td'.split(' ');

/** Keeps text, structure and absolute web links. The result has no script and loads no resource. */
export const sanitiseHtml = (html: string): string =>
  sanitizeHtml(html, {
    allowedTags: [...TEXT_TAGS, ...STRUCTURE_TAGS],
    allowedAttributes: {
      a: ['href'],
      ol: ['start'],
      td: ['colspan', 'rowspan'],
      th: ['colspan', 'rowspan'],
    },
    nonTextTags: ['script', 'style', 'textarea', 'option', 'noscript', 'title'],
    exclusiveFilter: ({tag, attribs}) =>
      tag === 'a' && !/^https?:\/\//i.test(attribs.href ?? '') && 'excludeTag',
  }).trim();
