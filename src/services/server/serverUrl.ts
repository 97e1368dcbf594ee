import {AppError} from '../../domain/AppError';

// React Native's URL class is incomplete. The pattern admits no user name, query or fragment.
const URL_PATTERN =
  /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?|\[[a-f\d:]+\])(:\d{1,5})?((?:\/[\w.~-]+)*)\/*$/i;
const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

/**
 * Returns `text` as a base URL with a scheme, `https` by default, and no trailing slash.
 * Throws if it is malformed, or is plain HTTP beyond loopback without `allowsInsecureHttp`.
 */
export function parseServerUrl(
  text: string,
  {allowsInsecureHttp}: {allowsInsecureHttp: boolean},
): string {
  const match = URL_PATTERN.exec(text.trim());
  if (!match) {
    throw new AppError(
      text.trim() === ''
        ? 'server.errors.notConfigured'
        : 'server.errors.invalidAddress',
      'serverUrl is not an HTTP or HTTPS base URL',
    );
  }
  const [, scheme = 'https', host = '', port = '', path = ''] = match;
  if (
    scheme.toLowerCase() === 'http' &&
    !allowsInsecureHttp &&
    !LOOPBACK_HOST_PATTERN.test(host.toLowerCase())
  ) {
    throw new AppError(
      'server.errors.insecureAddress',
      'serverUrl must use HTTPS unless its host is loopback',
    );
  }
  return `${scheme}://${host}${port}`.toLowerCase() + path;
}
