import {AppError} from '../../domain/AppError';
import type {ValidationIssue} from '../../domain/validation';
import type {BuildConfiguration} from '../../platform/adapters';
import {parseServerUrl} from '../../services/server/serverUrl';

/** Returns the issues of a form's `serverUrl` field. */
export function findServerUrlIssues(
  text: string,
  buildConfiguration: BuildConfiguration,
): ValidationIssue[] {
  try {
    parseServerUrl(text, buildConfiguration);
    return [];
  } catch (error) {
    const isInsecure =
      error instanceof AppError &&
      error.code === 'server.errors.insecureAddress';
    const code = isInsecure
      ? 'server.validation.insecureAddress'
      : 'server.validation.invalidAddress';
    return [{path: 'serverUrl', code, parameters: {}}];
  }
}
