import {
  type NewsItem,
  newsItemSchema,
  newsListSchema,
  type NewsSummary,
} from '@apobell/contract/news';

import type {CachedRequest} from '../core/api/cachedRequest';
import type {RemoteQuery} from '../core/api/useRemoteQuery';
import {useRemoteQuery} from '../core/api/useRemoteQuery';

const NEWS_LIST_REQUEST: CachedRequest<NewsSummary[]> = {
  path: '/news',
  schema: newsListSchema,
  cachePolicy: {collection: 'newsList', maxEntryCount: 1},
};

const createArticleRequest = (articleId: string): CachedRequest<NewsItem> => ({
  path: `/news/${encodeURIComponent(articleId)}`,
  schema: newsItemSchema,
  cachePolicy: {collection: 'newsArticles', maxEntryCount: 50},
});

export const useNewsList = (): RemoteQuery<NewsSummary[]> => useRemoteQuery(NEWS_LIST_REQUEST);

export const useNewsArticle = (articleId: string): RemoteQuery<NewsItem> =>
  useRemoteQuery(createArticleRequest(articleId));
