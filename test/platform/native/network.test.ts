import NetInfo from '@react-native-community/netinfo';
import {createNetwork} from '../../../src/platform/native/network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  fetch: jest.fn(),
  addEventListener: jest.fn(),
}));

test('disables the reachability probe', () => {
  createNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to %s', async (isConnected, expected) => {
  // With the probe disabled, iOS always reports isInternetReachable as false.
  NetInfo.fetch.mockResolvedValue({isConnected, isInternetReachable: false});

  expect(await createNetwork().isOnline()).toBe(expected);
});

test('notifies a subscriber of a lost connection', () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({isConnected: false});

  expect(listener.mock.calls).toEqual([[false]]);
});
