import {deviceInfo} from '../../../src/platform/native/deviceInfo';

jest.mock('react-native-device-info', () => ({
  getApplicationName: () => 'Checkwright',
  getVersion: () => '1.2.3',
  getSystemName: () => 'Android',
}));

test('names the edition by app, version and system', () => {
  expect(deviceInfo.getEdition()).toBe('Checkwright 1.2.3 (Android)');
});
