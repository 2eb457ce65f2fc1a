import {createHash} from 'node:crypto';

import {fileTypeFromBuffer} from 'file-type';
import type {Client} from 'pg';

export const MAX_IMAGE_BYTE_COUNT = 5_000_000;

const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

/** The content is not a usable image. It is thrown before any query, so the transaction stays valid. */
export class InvalidImageError extends Error {}

/** Stores an image under its content hash and returns its API path, `/media/<hash>`. */
export const saveImage = async (client: Client, content: Uint8Array): Promise<string> => {
  if (content.length > MAX_IMAGE_BYTE_COUNT) {
    throw new InvalidImageError(
      `image size must be at most ${MAX_IMAGE_BYTE_COUNT} bytes, received ${content.length}`,
    );
  }
  const contentType = (await fileTypeFromBuffer(content))?.mime ?? 'an unknown type';
  if (!IMAGE_TYPES.includes(contentType)) {
    throw new InvalidImageError(`image must be JPEG, PNG, WebP or GIF, received ${contentType}`);
  }
  const hash = createHash('sha256').update(content).digest('hex');
  const {rowCount} = await client.query('SELECT FROM media WHERE content_hash = $1', [hash]);
  if (rowCount === 0) {
    await client.query(
      'INSERT INTO media (content_hash, content_type, content) VALUES ($1, $2, $3)',
      [hash, contentType, content],
    );
  }
  return `/media/${hash}`;
};

export const deleteUnreferencedMedia = async (client: Client): Promise<void> => {
  await client.query(
    `WITH media_paths (path) AS MATERIALIZED (
       SELECT unnest(photo_urls) FROM product_records UNION SELECT image_path FROM news_articles
     )
     DELETE FROM media WHERE NOT EXISTS (SELECT FROM media_paths WHERE path = '/media/' || content_hash)`,
  );
};
