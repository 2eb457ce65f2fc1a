import {
  type NewsItem,
  newsItemSchema,
  newsListSchema,
  type NewsSummary,
} from '@apobell/contract/news';

import type {CachedRequest} from '../api/cachedRequest';

export const NEWS_LIST_REQUEST: CachedRequest<NewsSummary[]> = {
  path: '/news',
  schema: newsListSchema,
  cachePolicy: {collection: 'newsList', maxEntryCount: 1},
};

export const createArticleRequest = (articleId: string): CachedRequest<NewsItem> => ({
  path: `/news/${encodeURIComponent(articleId)}`,
  schema: newsItemSchema,
  cachePolicy: {collection: 'newsArticles', maxEntryCount: 50},
});
