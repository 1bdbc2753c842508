export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 200;
export const MAX_CAPTION_LENGTH = 100;

export const MAX_TARGET_WORDS = 10_000_000;
export const MAX_DELTA_WORDS = 10_000_000;
export const MAX_WRITTEN_WORDS = 1_000_000_000;

export const MAX_SPAN_YEARS = 30;
export const MIN_DATE = '1970-01-01';
export const MAX_DATE = '2199-12-31';

export const MIN_CATCH_UP_DAYS = 3;
export const MAX_CATCH_UP_DAYS = 14;

export const MAX_DAY_END_HOUR = 6;

/** Counts code points, so that a character outside the BMP counts once against a length limit. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}
