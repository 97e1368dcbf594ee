export const printing = {
  face: {
    void: 'VOID',
  },
  errors: {
    textTooLong:
      '“{{text}}” is too long to print in its space. Shorten it and try again.',
    missingCharacter:
      'The character “{{character}}” in “{{text}}” can’t be printed. Remove or replace it and try again.',
    micrOrderMissing:
      'Choose the order of the numbers along the bottom of this account’s checks first. It’s under Check paper when you edit the account.',
    micrTooLongForOrder:
      'The account number and check number {{checkNo}} don’t fit along the bottom of a personal check with the check number first. Edit the account to put the check number last, or use business-size checks.',
    micrTooLongForSize:
      'The account number and check number {{checkNo}} don’t fit along the bottom of a personal check. Use a shorter check number, or business-size checks.',
  },
} as const;
