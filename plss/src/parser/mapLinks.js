import { invalidQuery } from '../errors.js';

export const LINK = /\b(?:geo:|https?:\/\/)[^\s<>]+/i;
const ONLY_A_LINK = new RegExp(`^${LINK.source}$`, 'i');

const DEGREES = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
const PAIR = String.raw`(?:loc:)?${DEGREES},[ +]*${DEGREES}`;

// In order of trust. "/@lat,lon" and a lone "ll=" are the middle of the view, and never a pin.
const PIN_FORMS = [
  String.raw`[?&](?:q|query|destination|daddr|coordinate)=${PAIR}`,
  String.raw`^geo:(?!0,0)${PAIR}`,
  String.raw`/(?:place|search)/${PAIR}`,
  String.raw`/dir/[^/]*/${PAIR}(?=/@|/data|/?$|/?\?)`,
  String.raw`!3d${DEGREES}!4d${DEGREES}`,
  String.raw`[?&]mlat=${DEGREES}&mlon=${DEGREES}`,
  String.raw`^(?=https?://[^/]*(?:apple|waze)\.com.*[?&](?:q|navigate)=).*[?&]ll=${PAIR}`,
].map((form) => new RegExp(form, 'gi'));

/** A map link's one pin as "lat, lon", or null. */
export function pinOfLink(link) {
  const plain = link.replace(/%2C/gi, ',').replace(/%20|%2B/gi, '+');
  for (const form of PIN_FORMS) {
    const pins = new Set([...plain.matchAll(form)].map(([, lat, lon]) => `${lat}, ${lon}`));
    if (pins.size > 0) return pins.size === 1 ? [...pins][0] : null;
  }
  return null;
}

/** The pin of a text that is only a link, and any other text as it is. */
export function unlink(text) {
  if (!text.includes(':') || !ONLY_A_LINK.test(text.trim())) return text;
  const pin = pinOfLink(text.trim());
  if (pin) return pin;
  throw invalidQuery(
    'This link has no single pin. Open it, press and hold on the place, and copy its coordinates.',
  );
}
