import {AppError} from '../domain/AppError';
import {ValidationError, type ValidationIssue} from '../domain/validation';
import {i18n, translateKey} from './i18n';

// SQLite, Android and iOS each word a full disk differently.
const STORAGE_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space/i;

function translateMessage({
  code,
  parameters,
}: Pick<AppError | ValidationIssue, 'code' | 'parameters'>): string {
  return translateKey(code, parameters);
}

export function describeValidationIssue(issue: ValidationIssue): string {
  return translateMessage(issue);
}

/** Returns the sentence that tells the user what went wrong. */
export function describeError(error: unknown): string {
  if (error instanceof ValidationError && error.issues[0]) {
    return translateMessage(error.issues[0]);
  }
  if (error instanceof AppError) {
    return translateMessage(error);
  }
  return i18n.t(
    STORAGE_FULL_PATTERN.test(String(error))
      ? 'common.errors.storageFull'
      : 'common.errors.unexpected',
  );
}
