import {fromBase64} from '@exodus/bytes/base64.js';
import {Platform} from 'react-native';
import RNFS from 'react-native-fs';
import {FONT_FILE_NAMES, type Fonts} from '../adapters';
import {readBytes} from './fileSystem';

/** android/app/build.gradle and the Xcode project's Resources phase bundle the files. */
export const fonts: Fonts = {
  async loadFontBytes(name) {
    const fileName = FONT_FILE_NAMES[name];
    return Platform.OS === 'android'
      ? fromBase64(await RNFS.readFileAssets(`fonts/${fileName}`, 'base64'))
      : readBytes(`${RNFS.MainBundlePath}/${fileName}`);
  },
};
