import {createHash} from 'node:crypto';

import {isAxiosError} from 'axios';

import {sanitiseHtml} from '../html/htmlSanitiser';
import type {ImportContext, Importer, ImportResult} from '../imports/importer';
import {readInputFile} from '../imports/inputFile';
import {
  deleteUnreferencedMedia,
  InvalidImageError,
  MAX_IMAGE_BYTE_COUNT,
  saveImage,
} from '../media/mediaRepository';
import {downloadFile} from './download';
import {parseFeedDate, parseNewsFeed} from './feedParser';
import {renameSource, saveArticle} from './newsRepository';
import {getPublisherName} from './publisherName';

const MAX_FEED_BYTE_COUNT = 20_000_000;

const parseWebUrl = (text: string | undefined, baseUrl?: URL): URL | undefined => {
  const url = text ? URL.parse(text, baseUrl?.href) : null;
  return url && /^https?:$/.test(url.protocol) ? url : undefined;
};

const readFeedText = async (filePath: string): Promise<string> => {
  const url = parseWebUrl(filePath);
  const content = url
    ? await downloadFile(url, {maxByteCount: MAX_FEED_BYTE_COUNT, trustedOrigin: url.origin})
    : await readInputFile(filePath, MAX_FEED_BYTE_COUNT);
  return new TextDecoder('utf-8', {fatal: true}).decode(content);
};

/** An article whose image cannot be stored is imported without it. */
const importImage = async (
  context: ImportContext,
  imageUrl: URL,
  rowNumber: number,
): Promise<string | null> => {
  try {
    const trustedOrigin = parseWebUrl(context.filePath)?.origin;
    return await saveImage(
      context.client,
      await downloadFile(imageUrl, {maxByteCount: MAX_IMAGE_BYTE_COUNT, trustedOrigin}),
    );
  } catch (error) {
    if (!isAxiosError(error) && !(error instanceof InvalidImageError)) {
      throw error;
    }
    context.reportProgress(`Row ${rowNumber} has no image: ${error.message}`);
    return null;
  }
};

const importNews = async (context: ImportContext): Promise<ImportResult> => {
  const feed = parseNewsFeed(await readFeedText(context.filePath));
  const feedUrl = parseWebUrl(context.filePath);
  const sourceName =
    context.options.source ?? getPublisherName(feed.title ?? '', parseWebUrl(feed.link)?.hostname);
  if (!sourceName) {
    throw new Error('The feed has no title; name its publisher with --source');
  }

  let importedRowCount = 0;
  for (const [index, item] of feed.items.entries()) {
    const rowNumber = index + 1;
    const publishedAt = parseFeedDate(item.date ?? '')?.toISOString();
    if (!item.title || !publishedAt) {
      context.reportSkippedRow(
        rowNumber,
        item.title
          ? `date is not readable, received ${item.date ?? 'nothing'}`
          : 'title is missing',
      );
      continue;
    }
    const link = parseWebUrl(item.link, feedUrl);
    const imageUrl = parseWebUrl(item.imageUrl, feedUrl ?? link);
    // A guid is unique only within its publisher's site.
    const identity = `${link?.host ?? context.options.source ?? feed.title} ${item.guid ?? link?.href ?? publishedAt + item.title}`;
    await saveArticle(context.client, {
      id: createHash('sha256').update(identity).digest('hex').slice(0, 24),
      title: item.title,
      publishedAt,
      imageUrl: imageUrl ? await importImage(context, imageUrl, rowNumber) : null,
      bodyHtml: sanitiseHtml(item.html),
      link: link?.href ?? null,
      sourceName,
    });
    importedRowCount++;
    context.reportProgress(`Read ${rowNumber} of ${feed.items.length} articles`);
  }
  if (feed.title && feed.title !== sourceName) {
    await renameSource(context.client, feed.title, sourceName);
  }
  await deleteUnreferencedMedia(context.client);
  return {importedRowCount, source: {name: sourceName, licence: feed.copyright}};
};

export const newsImporter: Importer = {
  kind: 'news',
  description: 'RSS or Atom feed, from a file or an http(s) address',
  deletableRecordsSql: null,
  importFile: importNews,
};
