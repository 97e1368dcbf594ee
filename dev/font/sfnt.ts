const HEADER_LENGTH = 12;
const TABLE_RECORD_LENGTH = 16;
const FILE_CHECKSUM = 0xb1b0afba;
const CHECKSUM_ADJUSTMENT_OFFSET = 8;

/** Encodes signed or unsigned 16-bit integers, big-endian. */
export function encodeInt16(...values: number[]): Buffer {
  return Buffer.from(Uint16Array.from(values).buffer).swap16();
}

/** Encodes signed or unsigned 32-bit integers, big-endian. */
export function encodeInt32(...values: number[]): Buffer {
  return Buffer.from(Uint32Array.from(values).buffer).swap32();
}

export function alignToFourBytes(bytes: Buffer): Buffer {
  return Buffer.concat([bytes], Math.ceil(bytes.length / 4) * 4);
}

/** Returns the start of each part once they are concatenated, followed by the total length. */
export function listOffsets(parts: Buffer[], firstOffset = 0): number[] {
  let offset = firstOffset;
  return [firstOffset, ...parts.map(part => (offset += part.length))];
}

/** Returns `searchRange`, `entrySelector` and `rangeShift`, which precede a sorted array. */
export function getSearchParameters(
  entryCount: number,
  entryLength: number,
): number[] {
  const entrySelector = Math.floor(Math.log2(entryCount));
  const searchRange = 2 ** entrySelector * entryLength;
  return [searchRange, entrySelector, entryCount * entryLength - searchRange];
}

function calculateChecksum(bytes: Buffer): number {
  const words = new Uint32Array(
    Uint8Array.from(alignToFourBytes(bytes).swap32()).buffer,
  );
  return words.reduce((sum, word) => (sum + word) % 2 ** 32, 0);
}

/** Returns a font file in the sfnt container format. `tables` is keyed by tag and includes `head`. */
export function encodeSfnt(tables: Record<string, Buffer>): Buffer {
  const entries = Object.entries(tables).sort(([left], [right]) =>
    left < right ? -1 : 1,
  );
  const bodies = entries.map(([, bytes]) => alignToFourBytes(bytes));
  const offsets = listOffsets(
    bodies,
    HEADER_LENGTH + TABLE_RECORD_LENGTH * entries.length,
  );
  const file = Buffer.concat([
    encodeInt16(
      1,
      0,
      entries.length,
      ...getSearchParameters(entries.length, TABLE_RECORD_LENGTH),
    ),
    ...entries.flatMap(([tag, bytes], index) => [
      Buffer.from(tag),
      encodeInt32(calculateChecksum(bytes), offsets[index] ?? 0, bytes.length),
    ]),
    ...bodies,
  ]);
  const headOffset = offsets[entries.findIndex(([tag]) => tag === 'head')] ?? 0;
  encodeInt32(FILE_CHECKSUM - calculateChecksum(file)).copy(
    file,
    headOffset + CHECKSUM_ADJUSTMENT_OFFSET,
  );
  return file;
}
