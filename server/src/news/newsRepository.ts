import type {NewsItem, NewsSummary} from '@apobell/contract/news';
import type {Client, Pool} from 'pg';

import {queryRows} from '../database/servingPool';

const NEWS_LIST_LENGTH = 50;

const SUMMARY_COLUMNS = `id, title, to_json(published_at) AS "publishedAt",
  image_path AS "imageUrl", source_name AS "sourceName"`;

export const listArticles = (pool: Pool): Promise<NewsSummary[]> =>
  queryRows<NewsSummary>(pool, {
    name: 'list-articles',
    text: `SELECT ${SUMMARY_COLUMNS} FROM news_articles
           ORDER BY published_at DESC, id LIMIT ${NEWS_LIST_LENGTH}`,
  });

export const findArticle = async (pool: Pool, id: string): Promise<NewsItem | undefined> => {
  const [article] = await queryRows<NewsItem>(pool, {
    name: 'find-article',
    text: `SELECT ${SUMMARY_COLUMNS}, body_html AS "bodyHtml", link FROM news_articles WHERE id = $1`,
    values: [id],
  });
  return article;
};

/** Keeps a stored image when `article` has none, as after a failed download. */
export const saveArticle = async (client: Client, article: NewsItem): Promise<void> => {
  const {id, title, publishedAt, imageUrl, bodyHtml, link, sourceName} = article;
  await client.query(
    `INSERT INTO news_articles (id, title, published_at, image_path, body_html, link, source_name)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (id) DO UPDATE
     SET title = $2, published_at = $3, image_path = coalesce($4, news_articles.image_path),
         body_html = $5, link = $6, source_name = $7`,
    [id, title, publishedAt, imageUrl, bodyHtml, link, sourceName],
  );
};

/** Moves the articles that are credited to `previousName`. The import then records the new source. */
export const renameSource = async (
  client: Client,
  previousName: string,
  name: string,
): Promise<void> => {
  await client.query('UPDATE news_articles SET source_name = $2 WHERE source_name = $1', [
    previousName,
    name,
  ]);
  await client.query("DELETE FROM data_sources WHERE kind = 'news' AND name = $1", [previousName]);
};
