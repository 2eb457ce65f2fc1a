import {parseDateTimeCell} from '@apobell/contract/csv/dateCell';
import {decodeHTML, escapeText} from 'entities';
import {XMLValidator} from 'fast-xml-parser';
import {parseFeed} from 'feedsmith';
import moment from 'moment-timezone';
import sanitizeHtml from 'sanitize-html';

const FEED_TIME_ZONE = 'Europe/Berlin';

/** Spellings that feeds use although RFC 822 does not allow them. */
const DATE_REPLACEMENTS: [RegExp, string][] = [
  [/^[a-z]+\.?,\s*/i, ''],
  [/ (Mär|Mrz) /, ' Mar '],
  [/ Mai /, ' May '],
  [/ Okt /, ' Oct '],
  [/ Dez /, ' Dec '],
  [/ (CEST|MESZ)$/, ' +0200'],
  [/ (CET|MEZ)$/, ' +0100'],
  [/ UTC$/, ' +0000'],
  [/ ([+-]\d\d):(\d\d)$/, ' $1$2'],
];

/** One item as the publisher wrote it: nothing is validated or sanitised. */
type FeedItem = {
  guid?: string;
  title?: string;
  date?: string;
  link?: string;
  imageUrl?: string;
  html: string;
};

type Feed = {title?: string; link?: string; copyright?: string; items: FeedItem[]};

type ParsedFeed<Format> = Extract<ReturnType<typeof parseFeed<string>>, {format: Format}>['feed'];
type RssItem = NonNullable<ParsedFeed<'rss'>['items']>[number];
type AtomEntry = NonNullable<ParsedFeed<'atom'>['entries']>[number];
type AtomText = {value?: string; type?: string};

const decodeText = (html: string): string => decodeHTML(html).replace(/\s+/g, ' ').trim();

const findInlineImageUrl = (html: string): string | undefined => {
  let imageUrl: string | undefined;
  sanitizeHtml(html, {
    onOpenTag: (tagName, attributes) => {
      if (tagName === 'img' && attributes.width !== '1') {
        imageUrl ??= attributes.src;
      }
    },
  });
  return imageUrl;
};

const findImageUrl = (
  {media}: RssItem | AtomEntry,
  enclosures: {url?: string; type?: string; medium?: string}[],
  html: string,
): string | undefined =>
  [...enclosures, ...(media?.contents ?? [])].find(({type, medium}) =>
    (type ?? medium)?.startsWith('image'),
  )?.url ??
  media?.thumbnails?.[0]?.url ??
  findInlineImageUrl(html);

const convertRssItem = (item: RssItem): FeedItem => {
  const html = item.content?.encoded ?? item.description ?? '';
  return {
    guid: item.guid?.value,
    title: item.title && decodeText(item.title),
    date: item.pubDate ?? item.dc?.dates?.[0],
    link: item.link,
    imageUrl: findImageUrl(item, item.enclosures ?? [], html),
    html,
  };
};

const convertToHtml = ({value = '', type}: AtomText = {}): string =>
  type?.includes('html') ? value : escapeText(value);

const convertToPlainText = (text?: AtomText): string | undefined =>
  text && decodeText(sanitizeHtml(convertToHtml(text), {allowedTags: []}));

const convertAtomEntry = (entry: AtomEntry): FeedItem => {
  const html = convertToHtml(entry.content) || convertToHtml(entry.summary);
  const links = (entry.links ?? []).map(({href, rel = 'alternate', type}) => ({
    url: href,
    rel,
    type,
  }));
  return {
    guid: entry.id,
    title: convertToPlainText(entry.title),
    date: entry.published ?? entry.updated,
    link: links.find(({rel}) => rel === 'alternate')?.url,
    imageUrl: findImageUrl(entry, links, html),
    html,
  };
};

export const parseNewsFeed = (xml: string): Feed => {
  // The feed library accepts some truncated documents.
  const validation = XMLValidator.validate(xml);
  if (validation !== true) {
    throw new Error(
      `The feed is not well-formed XML: line ${validation.err.line}: ${validation.err.msg}`,
    );
  }
  const {format, feed} = parseFeed(xml);
  if (format === 'rss') {
    return {
      title: feed.title,
      link: feed.link,
      copyright: feed.copyright,
      items: (feed.items ?? []).map(convertRssItem),
    };
  }
  if (format === 'atom') {
    return {
      title: convertToPlainText(feed.title),
      link: feed.links?.[0]?.href,
      copyright: convertToPlainText(feed.rights),
      items: (feed.entries ?? []).map(convertAtomEntry),
    };
  }
  throw new Error(`The feed must be RSS 2.0 or Atom, received ${format}`);
};

/** Reads ISO 8601, RFC 822 and German dates. A time with no zone is German time. */
export const parseFeedDate = (text: string): Date | null => {
  const rfcText = DATE_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
  const date = moment.tz(rfcText, [moment.ISO_8601, moment.RFC_2822], true, FEED_TIME_ZONE);
  return date.isValid() ? date.toDate() : parseDateTimeCell(text, FEED_TIME_ZONE);
};
