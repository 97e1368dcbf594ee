import * as Sentry from '@sentry/react-native';
import {startCrashReporter} from '../../../src/platform/native/crashReporter';

// The real Sentry SDK runs; only the request is intercepted.
const sendRequest = jest.spyOn(globalThis, 'fetch');

jest.mock('react-native-device-info', () => ({
  getBundleId: () => 'app.checkwright',
  getVersion: () => '1.0.0',
  getBuildNumber: () => '7',
}));

const DSN = 'https://key@sentry.invalid/1';

function createHermesError(message) {
  const error = new TypeError(message);
  error.stack = `TypeError: ${message}\n    at saveCheck (address at index.android.bundle:1:4821)`;
  return error;
}

/** Returns the body of each request. */
async function reportError(dsn, error) {
  startCrashReporter(dsn).reportError(error);
  await Sentry.flush();
  return sendRequest.mock.calls.map(([, request]) => request.body);
}

beforeEach(() => {
  globalThis.__DEV__ = false;
  sendRequest.mockReset().mockResolvedValue(new Response());
});

afterEach(() => Sentry.close());

test('sends nothing without a DSN', async () => {
  expect(await reportError('', createHermesError('failed'))).toEqual([]);
});

test('sends the error type, the stack frames and the release', async () => {
  const [body] = await reportError(DSN, createHermesError('failed'));

  const event = JSON.parse(body.split('\n')[2]);
  expect(event.release).toBe('app.checkwright@1.0.0+7');
  expect(event.exception.values).toEqual([
    {
      type: 'TypeError',
      stacktrace: {
        frames: [
          {
            filename: 'app:///index.android.bundle',
            function: 'saveCheck',
            lineno: 1,
            colno: 4821,
          },
        ],
      },
    },
  ]);
});

test.each([
  ['a message', createHermesError('Cannot pay City Water')],
  [
    'a line like a frame',
    createHermesError('memo\n  at City Water (a.js:1:2)'),
  ],
  ['a cause', new Error('failed', {cause: new Error('City Water')})],
  ['a property', Object.assign(new Error('failed'), {payee: 'City Water'})],
  ['a thrown object', {payee: 'City Water'}],
  ['a thrown string', 'City Water'],
])('omits user text in %s', async (_source, error) => {
  const bodies = await reportError(DSN, error);

  expect(bodies).toHaveLength(1);
  expect(bodies[0]).not.toContain('City Water');
});

test('drops an event that cannot be sent', async () => {
  sendRequest.mockRejectedValue(new TypeError('Network request failed'));

  expect(await reportError(DSN, createHermesError('failed'))).toHaveLength(1);
});
