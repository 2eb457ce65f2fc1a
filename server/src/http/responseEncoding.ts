import {hash} from 'node:crypto';
import {constants, gzipSync} from 'node:zlib';

import type {HonoRequest, MiddlewareHandler} from 'hono';
import {parseAccept} from 'hono/utils/accept';

const MIN_COMPRESSED_BYTE_COUNT = 1024;
const COMPRESSIBLE_CONTENT_TYPE = /^(application\/json|text\/)/;

const acceptsGzip = (request: HonoRequest): boolean =>
  parseAccept(request.header('Accept-Encoding') ?? '').some(
    ({type, q}) => type.toLowerCase() === 'gzip' && q > 0,
  );

const removeWeakPrefix = (entityTag: string): string => entityTag.trim().replace(/^W\//, '');

const matchesEntityTag = (request: HonoRequest, entityTag: string): boolean =>
  (request.header('If-None-Match') ?? '')
    .split(',')
    .map(removeWeakPrefix)
    .some(candidate => candidate === '*' || candidate === removeWeakPrefix(entityTag));

const encodeBody = (
  request: HonoRequest,
  headers: Headers,
  body: Buffer<ArrayBuffer>,
): Response => {
  const isCompressible = COMPRESSIBLE_CONTENT_TYPE.test(headers.get('Content-Type') ?? '');
  // The tag is weak because the compressed and the uncompressed body share it.
  const entityTag = headers.get('ETag') ?? `W/"${hash('sha1', body)}"`;
  headers.set('ETag', entityTag);
  if (isCompressible) {
    headers.append('Vary', 'Accept-Encoding');
  }
  if (matchesEntityTag(request, entityTag)) {
    headers.delete('Content-Type');
    return new Response(null, {status: 304, headers});
  }
  if (isCompressible && body.length >= MIN_COMPRESSED_BYTE_COUNT && acceptsGzip(request)) {
    headers.set('Content-Encoding', 'gzip');
    return new Response(gzipSync(body, {level: constants.Z_BEST_SPEED}), {headers});
  }
  return new Response(body, {headers});
};

/**
 * Adds an ETag, answers a matching conditional request with 304, and applies gzip. Every body fits
 * in memory, and the streams of Hono's `etag` and `compress` cost more than a search query does.
 */
export const encodeResponses: MiddlewareHandler = async (context, next) => {
  await next();
  if (context.res.status === 200) {
    const text = context.get('responseText');
    const body = text ? Buffer.from(text) : Buffer.from(await context.res.arrayBuffer());
    const response = encodeBody(context.req, context.res.headers, body);
    // Replacing a response that is still set makes Hono copy the new body into a stream.
    context.res = undefined;
    context.res = response;
  }
};
