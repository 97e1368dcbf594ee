import type {AxiosResponse} from 'axios';
import type Joi from 'joi';
import {AppError} from '../../domain/AppError';
import {
  STATUS_BY_ERROR_CODE,
  type ErrorResponse,
  type ServerErrorCode,
} from '../../domain/sync/protocol';
import type {ServiceContext} from '../context';
import {parseServerUrl} from './serverUrl';

const DEFAULT_TIMEOUT_MS = 20_000;
/** For a request that carries megabytes over a slow connection. */
export const TRANSFER_TIMEOUT_MS = 120_000;

export interface ServerTarget {
  serverUrl: string;
  /** Sent as the bearer token. */
  code?: string;
}

export interface ServerRequest<Result> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  /** A string is sent as it is; any other value is serialized as JSON. */
  body?: unknown;
  /** Validates the parsed response. Without it, the result is the response's text. */
  responseSchema?: Joi.Schema<Result>;
  timeoutMs?: number;
}

export function isServerError(
  error: unknown,
  code: ServerErrorCode | 'unreachable',
): boolean {
  return error instanceof AppError && error.code === `server.errors.${code}`;
}

function parseJsonBody(response: AxiosResponse<string>): unknown {
  try {
    return JSON.parse(response.data);
  } catch {
    // A proxy or a captive portal answers in HTML.
    return undefined;
  }
}

function getErrorCode(
  response: AxiosResponse<string>,
): ServerErrorCode | 'unexpectedResponse' {
  const {error} = {...(parseJsonBody(response) as Partial<ErrorResponse>)};
  if (error && STATUS_BY_ERROR_CODE[error] === response.status) {
    return error;
  }
  if (response.status === STATUS_BY_ERROR_CODE.bodyTooLarge) {
    return 'bodyTooLarge';
  }
  return response.status >= 500 ? 'internalError' : 'unexpectedResponse';
}

/** Sends one request. Every network or HTTP failure rejects with an `AppError` under `server.errors`. */
export async function sendServerRequest<Result = string>(
  {adapters}: ServiceContext,
  {serverUrl, code}: ServerTarget,
  {method, path, body, responseSchema, timeoutMs}: ServerRequest<Result>,
): Promise<Result> {
  const baseUrl = parseServerUrl(serverUrl, adapters.buildConfiguration);
  const route = `${method} ${path}`;
  if (!(await adapters.network.isOnline())) {
    throw new AppError('server.errors.offline', `${route} needs a network`);
  }

  const response = await adapters.http
    .request<string>({
      method,
      url: baseUrl + path,
      headers: {
        Authorization: code && `Bearer ${code}`,
        'Content-Type': body !== undefined && 'application/json',
      },
      data: typeof body === 'object' ? JSON.stringify(body) : body,
      // The default transform would parse a backup's text only to check that it is JSON.
      transformRequest: [],
      responseType: 'text',
      timeout: timeoutMs ?? DEFAULT_TIMEOUT_MS,
      maxRedirects: 0,
      validateStatus: null,
    })
    .catch((error: unknown) => {
      // An axios error holds the request's headers, so it must not reach the crash reporter.
      throw new AppError('server.errors.unreachable', `${route}: ${error}`);
    });

  if (response.status < 200 || response.status >= 300) {
    throw new AppError(
      `server.errors.${getErrorCode(response)}`,
      `${route} returned status ${response.status}`,
    );
  }
  if (!responseSchema) {
    return response.data as Result;
  }
  const {value, error} = responseSchema
    .required()
    .validate(parseJsonBody(response), {allowUnknown: true});
  if (error) {
    throw new AppError(
      'server.errors.unexpectedResponse',
      `${route} returned a body of another shape`,
    );
  }
  return value;
}
