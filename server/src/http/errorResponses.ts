import type {ApiErrorCode, ApiErrorResponse} from '@apobell/contract/errors';
import type {Context, ErrorHandler} from 'hono';
import {routePath} from 'hono/route';
import {DatabaseError} from 'pg';
import type {Logger} from 'pino';

import {DatabaseUnavailableError} from '../database/servingPool';
import {ClientDisconnectedError, OverloadError} from './concurrencyLimit';
import {CLIENT_DISCONNECTED_STATUS} from './requestLog';
import {InvalidParameterError} from './requestValidation';
import {NO_STORE_HEADERS} from './responseHeaders';

const STATUS_BY_CODE = {
  invalid_parameter: 400,
  not_found: 404,
  internal_error: 500,
  database_unavailable: 503,
  overloaded: 503,
} as const;

const RETRY_AFTER_SECONDS = 2;

export const sendError = (context: Context, code: ApiErrorCode, message: string): Response =>
  context.json(
    {error: {code, message}} satisfies ApiErrorResponse,
    STATUS_BY_CODE[code],
    NO_STORE_HEADERS,
  );

const sendRetryLater = (context: Context, code: ApiErrorCode, message: string): Response => {
  context.header('Retry-After', String(RETRY_AFTER_SECONDS));
  return sendError(context, code, message);
};

export const createErrorHandler =
  (logger: Logger): ErrorHandler =>
  (error, context) => {
    // The request log reads it, and Hono sets it only on routes with middleware.
    context.error = error;
    if (error instanceof InvalidParameterError) {
      return sendError(context, 'invalid_parameter', error.message);
    }
    if (error instanceof DatabaseUnavailableError) {
      return sendRetryLater(context, 'database_unavailable', 'The database is unavailable');
    }
    if (error instanceof OverloadError) {
      return sendRetryLater(context, 'overloaded', 'The server is overloaded');
    }
    if (error instanceof ClientDisconnectedError) {
      return new Response(null, {status: CLIENT_DISCONNECTED_STATUS});
    }
    // PostgreSQL's messages quote parameter values, which the log must not contain.
    const detail = error instanceof DatabaseError ? `SQLSTATE ${error.code}` : error.stack;
    logger.error({route: routePath(context), detail}, 'Request failed');
    return sendError(context, 'internal_error', 'The request failed');
  };
