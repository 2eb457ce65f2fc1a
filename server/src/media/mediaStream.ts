import type {Pool} from 'pg';

import {queryRows} from '../database/servingPool';

const CHUNK_BYTE_COUNT = 128 * 1024;

type MediaStream = {contentType: string; byteCount: number; body: ReadableStream<Uint8Array>};

const readChunk = async (pool: Pool, hash: string, offset: number): Promise<Uint8Array> => {
  const [{chunk}] = await queryRows<{chunk: Uint8Array}>(pool, {
    name: 'media-chunk',
    text: 'SELECT substr(content, $2, $3) AS chunk FROM media WHERE content_hash = $1',
    values: [hash, offset + 1, CHUNK_BYTE_COUNT],
  });
  return chunk;
};

/** The body is read as the client consumes it, so a stalled client holds one chunk in memory. */
export const openMediaStream = async (pool: Pool, hash: string): Promise<MediaStream | null> => {
  const [media] = await queryRows<Omit<MediaStream, 'body'>>(pool, {
    name: 'media-metadata',
    text: `SELECT content_type AS "contentType", octet_length(content) AS "byteCount"
           FROM media WHERE content_hash = $1`,
    values: [hash],
  });
  if (!media) {
    return null;
  }
  let offset = 0;
  const body = new ReadableStream<Uint8Array>(
    {
      pull: async controller => {
        controller.enqueue(await readChunk(pool, hash, offset));
        offset += CHUNK_BYTE_COUNT;
        if (offset >= media.byteCount) {
          controller.close();
        }
      },
    },
    {highWaterMark: 0},
  );
  return {...media, body};
};
