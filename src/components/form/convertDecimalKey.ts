import {Platform} from 'react-native';

/**
 * The iOS decimal keypad has one separator key, which types a comma in some regions; that key means the decimal point.
 * A pasted comma is left alone, and so is one typed on Android, whose keypad has both keys.
 */
export function convertDecimalKey(previousText: string, text: string): string {
  return Platform.OS === 'ios' && text === `${previousText},`
    ? `${previousText}.`
    : text;
}
