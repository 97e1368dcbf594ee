/** 999,999,999.99 in cents. */
export const MAX_AMOUNT = 99_999_999_999;
export const MAX_CHECK_NO = 999_999_999;

export const MAX_NAME_LENGTH = 200;
export const MAX_MEMO_LENGTH = 1000;
export const MAX_ADDRESS_LINE_COUNT = 5;
export const MAX_SPLIT_COUNT = 100;
export const MAX_DEPOSIT_ITEM_COUNT = 500;

export const MAX_IMAGE_DIMENSION = 4096;
export const MAX_IMAGE_BASE64_LENGTH = 4_000_000;
