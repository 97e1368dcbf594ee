import {launchImageLibrary} from 'react-native-image-picker';
import type {ImagePicker} from '../adapters';

/** In pixels. It bounds the memory that decoding a camera photo takes. */
const MAX_PHOTO_DIMENSION = 2048;

export const imagePicker: ImagePicker = {
  async pickImage() {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      // With these two, iOS converts HEIC, which Skia cannot decode, to JPEG.
      assetRepresentationMode: 'compatible',
      quality: 0.9,
      maxWidth: MAX_PHOTO_DIMENSION,
      maxHeight: MAX_PHOTO_DIMENSION,
      includeBase64: true,
    });
    if (response.didCancel) {
      return null;
    }
    const base64 = response.assets?.[0]?.base64;
    if (!base64) {
      throw new Error(
        `launchImageLibrary returned no image; errorCode is ${response.errorCode}`,
      );
    }
    return base64;
  },
};
