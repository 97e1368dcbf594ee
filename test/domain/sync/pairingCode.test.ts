import {
  formatPairingCode,
  normalizePairingCode,
} from '../../../src/domain/sync/pairingCode';

test.each([
  'AB01-CD23-EF45-GH67-JK89',
  ' ab01 cd23 ef45 gh67 jk89\n',
  'AB01–CD23–EF45–GH67–JK89',
  'ABOl-CD23-EF45-GH67-JK89',
])('normalizes %j', text => {
  expect(normalizePairingCode(text)).toBe('AB01CD23EF45GH67JK89');
});

test.each(['', 'AB01-CD23-EF45-GH67', 'AB01-CD23-EF45-GH67-JK8U'])(
  'returns null for %j',
  text => {
    expect(normalizePairingCode(text)).toBeNull();
  },
);

test('formats a code in groups of four', () => {
  expect(formatPairingCode('AB01CD23EF45GH67JK89')).toBe(
    'AB01-CD23-EF45-GH67-JK89',
  );
});
