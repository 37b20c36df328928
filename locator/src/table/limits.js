import { invalidQuery } from '#plss';

const MEGABYTE = 1024 * 1024;

/** `unpackedBytes` bounds the XML in an .xlsx file. */
export const TABLE_LIMITS = {
  rows: 20_000,
  columns: 1000,
  bytes: 20 * MEGABYTE,
  unpackedBytes: 100 * MEGABYTE,
};

export const tooLarge = () =>
  invalidQuery(
    'A table may have up to 20,000 rows, 1,000 columns and 20 MB. Split this one into smaller files.',
  );
