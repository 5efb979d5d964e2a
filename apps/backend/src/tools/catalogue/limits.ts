export const MEGABYTE = 1_000_000;

export const MAX_FILE_BYTES = 64 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 200 * MEGABYTE;
export const MAX_ROWS = 250_000;
export const MAX_LINE_LENGTH = 50_000;
export const MAX_PHOTO_PIXELS = 120_000_000;
export const MAX_ID_LENGTH = 64;
export const MAX_TEXT_LENGTH = 300;
export const MAX_NOTES_LENGTH = 5000;
export const MAX_PRICE = 100_000_000;
export const MAX_DISTANCE_M = 50_000;
