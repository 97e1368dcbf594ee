import {fromBase64} from '@exodus/bytes/base64.js';
import UPNG from '@pdf-lib/upng';
import {AppError} from '../../domain/AppError';
import {MAX_IMAGE_DIMENSION} from '../../domain/limits';

declare module '@pdf-lib/upng' {
  export const crc: {
    crc(bytes: Uint8Array, offset: number, length: number): number;
  };
}

const SIGNATURE_LENGTH = 8;
/** The size of a chunk's length, type and CRC fields, each. */
const FIELD_LENGTH = 4;
const WIDTH_OFFSET = 16;
const HEIGHT_OFFSET = 20;
const IEND_TYPE = 0x49454e44;

/** The decoder does not terminate on a truncated or corrupt stream, so the file is verified first. */
function assertIntact(bytes: Uint8Array): void {
  const view = new DataView(bytes.buffer);
  const dimensions = [
    view.getUint32(WIDTH_OFFSET),
    view.getUint32(HEIGHT_OFFSET),
  ];
  if (
    dimensions.some(
      dimension => dimension < 1 || dimension > MAX_IMAGE_DIMENSION,
    )
  ) {
    throw new RangeError(`dimensions are ${dimensions.join(' × ')}`);
  }
  let offset = SIGNATURE_LENGTH;
  let type;
  do {
    // `view` throws when a chunk runs past the end of the file.
    const typeOffset = offset + FIELD_LENGTH;
    const crcOffset = typeOffset + FIELD_LENGTH + view.getUint32(offset);
    if (
      view.getInt32(crcOffset) !==
      UPNG.crc.crc(bytes, typeOffset, crcOffset - typeOffset)
    ) {
      throw new Error(`the chunk at offset ${offset} fails its CRC`);
    }
    type = view.getUint32(typeOffset);
    offset = crcOffset + FIELD_LENGTH;
  } while (type !== IEND_TYPE);
}

export function decodePng(pngBase64: string): {
  width: number;
  height: number;
  rgba: Uint8Array;
} {
  try {
    const bytes = new Uint8Array(fromBase64(pngBase64));
    assertIntact(bytes);
    const png = UPNG.decode(bytes.buffer);
    const [firstFrame] = UPNG.toRGBA8(png);
    return {
      width: png.width,
      height: png.height,
      rgba: new Uint8Array(firstFrame!),
    };
  } catch (error) {
    throw new AppError(
      'printing.errors.imageUnreadable',
      `pngBase64 cannot be decoded: ${error}`,
    );
  }
}
