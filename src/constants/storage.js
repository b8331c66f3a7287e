const MEGABYTE = 1000 * 1000;

/** With less free storage, the clinician is warned before a recording starts. */
export const LOW_STORAGE_BYTES = 500 * MEGABYTE;
/** With less free storage, no recording starts. */
export const MIN_STORAGE_TO_START_BYTES = 100 * MEGABYTE;
/** With less free storage, a recording stops, so that SQLite can still save its transcript. */
export const MIN_STORAGE_TO_CONTINUE_BYTES = 20 * MEGABYTE;
