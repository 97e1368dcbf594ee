import type {ServerErrorCode} from '../../src/domain/sync/protocol';

/** A refusal that is sent to the client. `message` must hold no secret. */
export class RequestError extends Error {
  constructor(
    readonly code: ServerErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.name = 'RequestError';
  }
}

export function createCodeNotAcceptedError(): RequestError {
  return new RequestError('codeNotAccepted', 'Pairing code not accepted');
}
