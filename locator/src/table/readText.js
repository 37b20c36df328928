import { LocatorError, missingFields, parseDescription } from '#plss';

/** What `read` gives, or null where it refuses its input. */
export function unlessRefused(read) {
  try {
    return read();
  } catch (error) {
    if (error instanceof LocatorError) return null;
    throw error;
  }
}

/** The parser's reading of a cell, or null. */
export const readText = (text) => unlessRefused(() => parseDescription(text));

export const isComplete = (reading) =>
  reading !== null && reading.tracts.every((tract) => missingFields(tract).length === 0);

/** How many levels below the section a reading goes. A lot is about a forty. */
export function depthOf(reading) {
  const [tract] = reading?.tracts ?? [];
  if (!tract) return 0;
  return Math.max(tract.parts.length, tract.lots.length > 0 ? 2 : 0, tract.land ? 1 : 0);
}
