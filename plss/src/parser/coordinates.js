import { LocatorError } from '../errors.js';
import { isInCoverageBox } from '../limits.js';
import { findAngle, findAnglePair } from './angles.js';

const AXES = {
  lat: { name: 'Latitude', letters: 'NS', limit: 90, example: '47.8021' },
  lon: { name: 'Longitude', letters: 'EW', limit: 180, example: '-103.2833' },
};

const refusal = (field, message) => new LocatorError('invalid_query', message, { field });

function degreesOf(angle, field) {
  const { name, letters, limit } = AXES[field];
  const [degrees, minutes = 0, seconds = 0] = angle.numbers;
  const refuse = (problem) => refusal(field, `${name} “${angle.text}” ${problem}.`);
  if (angle.letter && !letters.includes(angle.letter)) {
    throw refuse(`must be ${letters[0]} or ${letters[1]}, not ${angle.letter}`);
  }
  if (angle.negative && (angle.letter === 'N' || angle.letter === 'E')) {
    throw refuse(`has both a minus sign and ${angle.letter}. Keep one`);
  }
  if (minutes >= 60) throw refuse('has minutes over 59');
  if (seconds >= 60) throw refuse('has seconds over 59');
  if (!angle.numbers.slice(0, -1).every(Number.isInteger)) {
    throw refuse(
      'has decimals before its last number. Use decimal degrees, or degrees and minutes',
    );
  }
  const size = degrees + minutes / 60 + seconds / 3600;
  if (size > limit) throw refuse(`must be between -${limit} and ${limit}`);
  return angle.negative || angle.letter === 'S' || angle.letter === 'W' ? -size : size;
}

const looksLikeOurs = (lat, lon) => isInCoverageBox({ lat: lat.numbers[0], lon: -lon.numbers[0] });

function pointOf(first, second) {
  if (looksLikeOurs(second, first) || (first.numbers[0] > 90 && second.numbers[0] <= 90)) {
    throw refusal(
      'lat',
      `Latitude and longitude look swapped. Put the latitude, ${second.text}, first.`,
    );
  }
  const point = { lat: degreesOf(first, 'lat'), lon: degreesOf(second, 'lon') };
  if (!second.letter && isInCoverageBox({ lat: Math.abs(point.lat), lon: -point.lon })) {
    throw refusal(
      'lon',
      `The longitude is missing its minus sign. West of Greenwich it is -${second.text}.`,
    );
  }
  if (!first.letter && isInCoverageBox({ lat: -point.lat, lon: point.lon })) {
    throw refusal(
      'lat',
      `Latitude “${first.text}” is south of the equator. Remove the minus sign.`,
    );
  }
  return point;
}

/** `{lat, lon}` from a pair in decimal degrees or degrees, minutes and seconds; null for other text. */
export function parseCoordinates(text) {
  const pair = findAnglePair(text);
  if (!pair) return null;
  // Letters or labels say which is which, so their order does not matter.
  const [first, second] = pair;
  return first.axis === 'lon' && second.axis === 'lat'
    ? pointOf(second, first)
    : pointOf(first, second);
}

/** The same, with null in place of a refusal. */
export function attemptCoordinates(text) {
  try {
    return parseCoordinates(text);
  } catch (error) {
    if (error instanceof LocatorError) return null;
    throw error;
  }
}

/** `{lat, lon}` from two fields. An error's `details.field` is 'lat' or 'lon'. */
export function parseCoordinateFields(latText, lonText) {
  const [lat, lon] = Object.entries({ lat: latText, lon: lonText }).map(([field, text]) => {
    const angle = findAngle(text);
    if (angle) return angle;
    throw refusal(
      field,
      `${AXES[field].name} must be a number of degrees, such as ${AXES[field].example}.`,
    );
  });
  return pointOf(lat, lon);
}
