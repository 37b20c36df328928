import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

// What spreadsheets and editors save in the US. Left to itself, chardet takes a short Windows text
// for Polish, in which ½ is an accent.
const UNICODE = /^UTF-(8|16)/;
const WINDOWS = 'windows-1252';
// chardet reads about a megabyte a second, so it gets only the bytes around the first that tells.
const SAMPLE_BYTES = 4096;

/** A decoder for text that starts with these bytes, or null while they are plain ASCII. */
export function decoderFor(bytes) {
  const telling = bytes.findIndex((byte) => byte === 0 || byte > 127);
  if (telling < 0) return null;
  const start = Math.max(0, telling - (telling % 2) - SAMPLE_BYTES / 2);
  const matches = analyse(bytes.subarray(start, start + SAMPLE_BYTES));
  return new TextDecoder(matches.find(({ name }) => UNICODE.test(name))?.name ?? WINDOWS);
}

export const decodeText = (bytes) => (decoderFor(bytes) ?? new TextDecoder()).decode(bytes);
