import type {NewsItem, NewsSummary} from '@apobell/contract/news';

import {formatDate} from '../../shared/datetime/dateFormat';
import {toLocalDateTime} from '../../shared/datetime/zonedTime';
import {escapeHtml} from '../documents/escapeHtml';

export const formatByline = (
  {sourceName, publishedAt}: NewsSummary,
  timeZone: string,
  language: string,
): string => {
  const {date} = toLocalDateTime(new Date(publishedAt), timeZone);
  return `${formatDate(date, 'medium', language)} · ${sourceName}`;
};

/** The headline is part of the document, since a web view without scripts cannot report its height. */
export const createArticleHtml = (
  {title, imageUrl, bodyHtml}: NewsItem,
  {byline, missingBodyText}: {byline: string; missingBodyText: string},
): string =>
  [
    `<h1>${escapeHtml(title)}</h1>`,
    `<p><small>${escapeHtml(byline)}</small></p>`,
    imageUrl ? `<img alt="" src="${escapeHtml(imageUrl)}">` : '',
    bodyHtml.trim() || `<p>${escapeHtml(missingBodyText)}</p>`,
  ].join('');
