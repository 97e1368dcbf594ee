import {parseServerUrl} from '../../../src/services/server/serverUrl';

const RELEASE = {allowsInsecureHttp: false};

test.each([
  ['sync.example.com', 'https://sync.example.com'],
  [' HTTPS://Sync.Example.com:8443/Api/ ', 'https://sync.example.com:8443/Api'],
  ['http://localhost:3000', 'http://localhost:3000'],
  ['http://127.0.0.1:3000/', 'http://127.0.0.1:3000'],
  ['http://[::1]:3000', 'http://[::1]:3000'],
])('normalizes %s', (text, expectedUrl) => {
  expect(parseServerUrl(text, RELEASE)).toBe(expectedUrl);
});

test.each([
  ['', 'notConfigured'],
  ['http://sync.example.com', 'insecureAddress'],
  ['http://localhost.example.com', 'insecureAddress'],
  ['http://127.0.0.1.example.com', 'insecureAddress'],
  ['http://localhost@example.com', 'invalidAddress'],
  ['ftp://example.com', 'invalidAddress'],
  ['https://example.com?x=1', 'invalidAddress'],
  ['my server', 'invalidAddress'],
])('refuses "%s" as %s', (text, code) => {
  expect(() => parseServerUrl(text, RELEASE)).toThrow(
    expect.objectContaining({code: `server.errors.${code}`}),
  );
});

test('accepts plain HTTP on any host in a debug build', () => {
  expect(
    parseServerUrl('http://sync.example.com', {allowsInsecureHttp: true}),
  ).toBe('http://sync.example.com');
});
