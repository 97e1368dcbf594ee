import {MAX_AMOUNT} from './limits';
import type {Cents} from './records';

const WORDS_BELOW_TWENTY = (
  'zero one two three four five six seven eight nine ten ' +
  'eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const TENS_WORDS =
  'zero ten twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SCALES = [
  {value: 1_000_000, word: 'million'},
  {value: 1_000, word: 'thousand'},
  {value: 100, word: 'hundred'},
];

function spellInteger(value: number): string {
  const scale = SCALES.find(candidate => value >= candidate.value);
  if (scale) {
    const prefix = `${spellInteger(Math.floor(value / scale.value))} ${scale.word}`;
    const remainder = value % scale.value;
    return remainder === 0 ? prefix : `${prefix} ${spellInteger(remainder)}`;
  }
  if (value < 20) {
    return `${WORDS_BELOW_TWENTY[value]}`;
  }
  const tensWord = `${TENS_WORDS[Math.floor(value / 10)]}`;
  return value % 10 === 0
    ? tensWord
    : `${tensWord}-${WORDS_BELOW_TWENTY[value % 10]}`;
}

/** Formats 120540 as "One thousand two hundred five and 40/100". US checks are in English in every locale. */
export function formatAmountInWords(amount: Cents): string {
  if (!Number.isInteger(amount) || amount < 0 || amount > MAX_AMOUNT) {
    throw new RangeError(`amount must be an integer from 0 to ${MAX_AMOUNT}`);
  }
  const words = spellInteger(Math.floor(amount / 100));
  const cents = String(amount % 100).padStart(2, '0');
  return `${words.charAt(0).toUpperCase()}${words.slice(1)} and ${cents}/100`;
}
