import { invalidQuery } from '#plss';

const MEGABYTE = 1024 * 1024;

/** `unpackedBytes` bounds the XML in an .xlsx file, which is about ten times the file's size. */
export const TABLE_LIMITS = { rows: 20_000, bytes: 20 * MEGABYTE, unpackedBytes: 200 * MEGABYTE };

export const tooLarge = () =>
  invalidQuery('A table may have up to 20,000 rows and 20 MB. Split this one into smaller files.');
