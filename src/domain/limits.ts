/** Limits that the forms, the record schemas and the server share. */

/** In minor units. */
export const MAX_AMOUNT = 1_000_000_000_000;
export const MAX_QUANTITY = 99_999;
export const MAX_ITEM_COUNT = 200;
export const MAX_PERSON_COUNT = 50;
export const MAX_WEIGHT = 99;

export const MAX_MERCHANT_LENGTH = 80;
export const MAX_ITEM_NAME_LENGTH = 80;
export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 200;
export const MAX_FEEDBACK_LENGTH = 2000;

/** In pixels. */
export const MAX_PHOTO_SIDE = 2000;
export const PHOTO_JPEG_QUALITY = 0.8;

/** Both apply to one calendar month. */
export const FREE_SCAN_COUNT = 10;
export const FREE_BUDGET_COUNT = 3;
