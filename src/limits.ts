export const MAX_AMOUNT = 10_000_000;
/** In Unicode code points, as SQLite's `length` counts them. */
export const MAX_NAME_LENGTH = 40;
export const MAX_IMAGE_COUNT = 10;
export const MAX_ROW_COUNT = 500;
export const MAX_BOWL_COUNT = 10_000;
export const MIN_BOWLS_PER_KG = 1;
export const MAX_BOWLS_PER_KG = 50;
/** In bytes, for the archive and for its JSON. */
export const MAX_BACKUP_SIZE = 100_000_000;
export const FULL_PCT = 100;
export const PCT_STEP = 5;
export const BOWL_STEP = 0.5;
