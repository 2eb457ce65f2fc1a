import type {ApiErrorCode, ApiErrorResponse} from '@apobell/contract/errors';
import type {Context, ErrorHandler} from 'hono';
import {routePath} from 'hono/route';
import {DatabaseError} from 'pg';
import type {Logger} from 'pino';

import {DatabaseUnavailableError} from '../database/servingPool';
import {InvalidParameterError} from './requestValidation';

const STATUS_BY_CODE = {
  invalid_parameter: 400,
  not_found: 404,
  internal_error: 500,
  database_unavailable: 503,
} as const;

export const sendError = (context: Context, code: ApiErrorCode, message: string): Response =>
  context.json({error: {code, message}} satisfies ApiErrorResponse, STATUS_BY_CODE[code]);

export const createErrorHandler =
  (logger: Logger): ErrorHandler =>
  (error, context) => {
    if (error instanceof InvalidParameterError) {
      return sendError(context, 'invalid_parameter', error.message);
    }
    if (error instanceof DatabaseUnavailableError) {
      return sendError(context, 'database_unavailable', error.message);
    }
    // PostgreSQL's messages quote parameter values, which the log must not contain.
    const detail = error instanceof DatabaseError ? `SQLSTATE ${error.code}` : error.stack;
    logger.error({route: routePath(context), detail}, 'Request failed');
    return sendError(context, 'internal_error', 'The request failed');
  };
