import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {utf8fromString, utf8toStringLoose} from '@exodus/bytes/utf8.js';

/**
 * Decodes a text file. A byte order mark selects UTF-8 or UTF-16. Without one, bytes
 * that keep their length through a UTF-8 round trip are UTF-8, and others Windows-1252.
 */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(
    bytes,
    utf8fromString(utf8toStringLoose(bytes)).length === bytes.length
      ? 'utf-8'
      : 'windows-1252',
  );
}
