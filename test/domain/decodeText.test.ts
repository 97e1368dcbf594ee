import {decodeText} from '../../src/domain/decodeText';

const TEXT = 'Café “Zoë” €5';

test.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${TEXT}`)],
  ['UTF-16 LE', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['UTF-16 BE', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
  ['Windows-1252', Buffer.from('Caf\xe9 \x93Zo\xeb\x94 \x805', 'latin1')],
])('decodes %s', (_encoding, bytes) => {
  expect(decodeText(bytes)).toBe(TEXT);
});

test('keeps UTF-8 text that contains a replacement character', () => {
  expect(decodeText(Buffer.from('Café \ufffd'))).toBe('Café \ufffd');
});
