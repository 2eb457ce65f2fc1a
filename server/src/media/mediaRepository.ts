import {createHash} from 'node:crypto';

import {fileTypeFromBuffer} from 'file-type';
import type {Client, Pool} from 'pg';

import {queryRows} from '../database/servingPool';

export const MAX_IMAGE_BYTE_COUNT = 5_000_000;

const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

type Media = {contentType: string; content: Uint8Array<ArrayBuffer>};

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
  await client.query(
    'INSERT INTO media (content_hash, content_type, content) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [hash, contentType, content],
  );
  return `/media/${hash}`;
};

export const findMedia = async (pool: Pool, hash: string): Promise<Media | undefined> => {
  const [media] = await queryRows<Media>(pool, {
    name: 'find-media',
    text: 'SELECT content_type AS "contentType", content FROM media WHERE content_hash = $1',
    values: [hash],
  });
  return media;
};
