import {Platform} from 'react-native';
import {fonts} from '../../../src/platform/native/fonts';
import {storedFiles} from './fakeFileSystem';

jest.mock('react-native', () => ({Platform: {OS: 'ios'}}));
jest.mock('react-native-fs', () => require('./fakeFileSystem').fakeFileSystem);

test.each([
  ['ios', '/bundle/CheckwrightE13B.ttf'],
  ['android', '/assets/fonts/CheckwrightE13B.ttf'],
])('on %s reads the font from %s', async (platform, path) => {
  Platform.OS = platform;
  storedFiles.set(path, Buffer.from([0, 1, 0, 255]));

  expect(await fonts.loadFontBytes('micr')).toEqual(
    new Uint8Array([0, 1, 0, 255]),
  );
});

test('rejects when the font is not bundled', async () => {
  await expect(fonts.loadFontBytes('bold')).rejects.toThrow('ENOENT');
});
