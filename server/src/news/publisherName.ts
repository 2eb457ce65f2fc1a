const TITLE_SEPARATOR = /:\s|\s[-–—|»]\s/;
const FEED_WORD = /\b(RSS|Atom|News)[- ]?Feeds?\b( de[rs]\b| von\b)?|\bRSS\b/gi;

/**
 * Feed titles add a section and the word "RSS" to the publisher's name. The name is the part that
 * the site's host name contains, or else the first part.
 */
export const getPublisherName = (feedTitle: string, siteHost = ''): string | undefined => {
  const parts = feedTitle
    .split(TITLE_SEPARATOR)
    .flatMap(part => part.replace(FEED_WORD, '').trim() || []);
  const hostLabels = siteHost.split(/[.-]/);
  return parts.find(part => hostLabels.includes(part.toLowerCase().split(/[ .-]/)[0])) ?? parts[0];
};
