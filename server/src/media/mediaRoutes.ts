import {mediaParameterSchema} from '@apobell/contract/media';
import {Hono} from 'hono';
import type {Pool} from 'pg';

import {sendError} from '../http/errorResponses';
import {parsePath} from '../http/requestValidation';
import {openMediaStream} from './mediaStream';

export const createMediaRoutes = (pool: Pool): Hono =>
  new Hono().get('/:hash', async context => {
    const {hash} = parsePath(context, mediaParameterSchema);
    const media = await openMediaStream(pool, hash);
    if (!media) {
      return sendError(context, 'not_found', `No media has the hash ${hash}`);
    }
    return context.body(media.body, 200, {
      'Content-Type': media.contentType,
      'Content-Length': String(media.byteCount),
      ETag: `"${hash}"`,
      'Cache-Control': 'public, max-age=31536000, immutable',
    });
  });
