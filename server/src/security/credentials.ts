import {hkdfSync, randomBytes} from 'node:crypto';
import {
  PAIRING_CODE_ALPHABET,
  PAIRING_CODE_LENGTH,
} from '../../../src/domain/sync/pairingCode';
import type {Credential} from '../storage/storage';
import {decryptBytes, encryptBytes, KEY_BYTES} from './encryption';

const WRAPPED_KEY_LABEL = 'dataKey';

// A secret has at least 100 random bits, so a slow password hash would add nothing.
// The `purpose` strings are part of the stored format.
function deriveKey(secret: string | Buffer, purpose: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secret, '', purpose, KEY_BYTES));
}

function encodeCode(bytes: Buffer): string {
  // 256 is a multiple of the alphabet's length, so every symbol is equally likely.
  return Array.from(
    bytes.subarray(0, PAIRING_CODE_LENGTH),
    byte => PAIRING_CODE_ALPHABET[byte % PAIRING_CODE_ALPHABET.length],
  ).join('');
}

export function generateCode(): string {
  return encodeCode(randomBytes(PAIRING_CODE_LENGTH));
}

export function generateDataKey(): Buffer {
  return randomBytes(KEY_BYTES);
}

/** Deterministic, so a repeated rotation returns the same code. `dataKey` never leaves the server. */
export function deriveRotatedCode(
  dataKey: Buffer,
  retrySecret: string,
): string {
  return encodeCode(deriveKey(dataKey, `rotation:${retrySecret}`));
}

export function hashSecret(secret: string): Buffer {
  return deriveKey(secret, 'lookup');
}

export function createCredential(secret: string, dataKey: Buffer): Credential {
  return {
    hash: hashSecret(secret),
    wrappedKey: encryptBytes(
      deriveKey(secret, 'wrapping'),
      WRAPPED_KEY_LABEL,
      dataKey,
    ),
  };
}

export function unwrapDataKey(secret: string, wrappedKey: Buffer): Buffer {
  return decryptBytes(
    deriveKey(secret, 'wrapping'),
    WRAPPED_KEY_LABEL,
    wrappedKey,
  );
}
