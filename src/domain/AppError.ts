import type {ParseKeys} from 'i18next';

/** The translation key of the sentence that the user sees. */
export type ErrorCode = Extract<ParseKeys, `${string}.errors.${string}`>;

export type MessageParameters = Record<string, string | number>;

/**
 * An expected refusal with a cause that the user can act on.
 * `message` is for developers. Payees, amounts and account numbers go in `parameters` only.
 */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly parameters: MessageParameters = {},
  ) {
    super(message);
    this.name = 'AppError';
  }
}
