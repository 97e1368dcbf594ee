/** Crockford's base 32, which omits the letters that are mistaken for digits. */
export const PAIRING_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 20 symbols of 5 bits are 100 bits. */
export const PAIRING_CODE_LENGTH = 20;

const CODE_PATTERN = new RegExp(
  `^[${PAIRING_CODE_ALPHABET}]{${PAIRING_CODE_LENGTH}}$`,
);

/** Returns the ungrouped upper-case code, or `null` when `text` cannot be a code. */
export function normalizePairingCode(text: string): string | null {
  const code = text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return CODE_PATTERN.test(code) ? code : null;
}

/** Returns a normalized `code` in hyphenated groups of four. */
export function formatPairingCode(code: string): string {
  return code.replace(/(\w{4})(?=\w)/g, '$1-');
}
