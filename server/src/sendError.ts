import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {
  STATUS_BY_ERROR_CODE,
  type ErrorResponse,
} from '../../src/domain/sync/protocol';
import {ValidationError} from '../../src/domain/validation';
import {RequestError} from './RequestError';

function toRequestError(
  error: FastifyError | RequestError,
  request: FastifyRequest,
): RequestError {
  if (error instanceof RequestError) {
    return error;
  }
  const {statusCode = 500} = error;
  if (statusCode === 413) {
    return new RequestError(
      'bodyTooLarge',
      `The body exceeds the limit of ${request.routeOptions.bodyLimit} bytes`,
    );
  }
  if (statusCode < 500 || error instanceof ValidationError) {
    return new RequestError('invalidRequest', error.message);
  }
  // Only these two properties: the others of a PostgreSQL error quote the row's values.
  request.log.error({code: error.code, stack: error.stack}, 'request failed');
  return new RequestError('internalError', 'Internal server error');
}

export function sendError(
  error: FastifyError | RequestError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {code, message, retryAfterSeconds} = toRequestError(error, request);
  if (retryAfterSeconds !== undefined) {
    reply.header('retry-after', retryAfterSeconds);
  }
  const body: ErrorResponse = {error: code, message};
  reply.status(STATUS_BY_ERROR_CODE[code]).send(body);
}
