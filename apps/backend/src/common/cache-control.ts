/** For a file whose name changes when its content does. */
export const KEEP_FOR_A_YEAR = "public, max-age=31536000, immutable";
/** May be stored, but is checked by its ETag before each use. */
export const CHECK_EACH_TIME = "no-cache";
