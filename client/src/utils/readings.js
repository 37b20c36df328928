import {
  isInCoverageBox,
  joinWithAnd,
  LocatorError,
  meridianCode,
  missingFields,
  parseCoordinateFields,
  parseCoordinates,
  parseDescription,
} from '@land-locator/plss';

/** Runs a parser, and returns its refusal as `{error, field}`. */
function attempt(parse) {
  try {
    return parse();
  } catch (error) {
    if (!(error instanceof LocatorError)) throw error;
    return { error: error.message, field: error.details.field };
  }
}

/** `{point}` for a pair of coordinates in one text, `{error}` for a faulty pair, and otherwise `{}`. */
export const readPair = (text) => attempt(() => ({ point: parseCoordinates(text) ?? undefined }));

/** The Lat/Long fields as `{point}` or `{error, field}`; `{}` while they are unfinished. */
export function readCoordinates(lat, lon) {
  const filled = [lat, lon].filter((text) => text.trim());
  if (filled.length === 2) return attempt(() => ({ point: parseCoordinateFields(lat, lon) }));
  // One field may hold the whole pair, but "39 30" is a latitude on its way.
  if (!/\d.*(,\s|[-−–Ww])/.test(filled[0] ?? '')) return {};
  return { ...readPair(filled[0]), field: lat.trim() ? 'lat' : 'lon' };
}

function readAfresh(text) {
  if (!text.trim()) return {};
  const { point } = readPair(text);
  if (point && isInCoverageBox(point)) return { point };
  const reading = attempt(() => parseDescription(text));
  if (reading.error) return reading;
  const several = reading.tracts.length > 1 && !reading.alternatives;
  const fields = several ? [] : missingFields(reading.tracts[0]);
  const missing = fields.length > 0 ? `Add the ${joinWithAnd(fields)}.` : undefined;
  return { ...reading, several, missing };
}

let lastRead = { text: '', reading: {} };

/**
 * The MTRS field as the parser's reading, or as `{point}` or `{error}`; `{}` when empty.
 * `missing` says what must be added before a single tract can be looked up.
 */
export function readDescription(text) {
  // The form's check, the preview and the search all ask, and a deed may run to pages.
  if (text !== lastRead.text) lastRead = { text, reading: readAfresh(text) };
  return lastRead.reading;
}

/** What the text leaves for the lookup to settle, as a sentence. */
export function openQuestions({ meridian, state, townshipDir, rangeDir }) {
  const open = [
    !meridian && !state && 'state or meridian',
    !townshipDir && 'township direction',
    !rangeDir && 'range direction',
  ].filter(Boolean);
  if (open.length === 0) return undefined;
  return `No ${open.join(', ')} given. If several places fit, you choose.`;
}

/** `6-12N-5W` is Section 6, but may as well be an MTRS whose section is still to come. */
export const mayBeUnfinishedMtrs = (text, { meridian, section }) =>
  meridian === null &&
  Boolean(meridianCode(section)) &&
  new RegExp(`^\\W*0*${section}\\W+T?\\d[^,]*[EW]\\W*$`, 'i').test(text);
