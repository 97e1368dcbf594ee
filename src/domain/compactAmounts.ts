import type {Cents} from './records';

const SUFFIXES = ['', 'K', 'M', 'B', 'T'];

/** Rounds to at most four characters and a suffix, for a chart axis or a calendar day: 120540 gives "1.2K". */
export function formatCompactAmount(amount: Cents): string {
  let value = amount / 100;
  let suffixIndex = 0;
  while (Math.round(value) >= 1000 && suffixIndex < SUFFIXES.length - 1) {
    value /= 1000;
    suffixIndex += 1;
  }
  if (value > 0 && value < 1 && suffixIndex === 0) {
    return value.toFixed(2);
  }
  const digitCount = value < 10 && suffixIndex > 0 ? 1 : 0;
  return `${Number(value.toFixed(digitCount))}${SUFFIXES[suffixIndex]}`;
}
