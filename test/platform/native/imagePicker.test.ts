import {launchImageLibrary} from 'react-native-image-picker';
import {imagePicker} from '../../../src/platform/native/imagePicker';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));

test('returns the photo in base64', async () => {
  launchImageLibrary.mockResolvedValue({assets: [{base64: '/9j/4AAQ'}]});

  expect(await imagePicker.pickImage()).toBe('/9j/4AAQ');
});

test('returns null on cancel', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  expect(await imagePicker.pickImage()).toBeNull();
});

test.each(['permission', 'others'])(
  'rejects on the error code %s, which the library resolves',
  async errorCode => {
    launchImageLibrary.mockResolvedValue({errorCode});

    await expect(imagePicker.pickImage()).rejects.toThrow(errorCode);
  },
);
