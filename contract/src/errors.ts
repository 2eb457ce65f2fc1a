export type ApiErrorCode =
  'invalid_parameter' | 'not_found' | 'database_unavailable' | 'overloaded' | 'internal_error';

export type ApiErrorResponse = {error: {code: ApiErrorCode; message: string}};
