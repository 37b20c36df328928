import {
  compassPoint,
  describeLand,
  describeTownship,
  joinWithAnd,
  METRES_PER_FOOT,
  METRES_PER_MILE,
  STATES,
} from '@land-locator/plss';
import { isEstimate, isInexact } from './destination';

const HECTARES_PER_ACRE = 0.40468564;

export const withCommas = (number) => number.toLocaleString('en-US', { maximumFractionDigits: 1 });

function degreesMinutesSeconds(angle, positive, negative) {
  // Rounding first keeps 59.999 seconds from showing as 60.
  const hundredths = Math.round(Math.abs(angle) * 360000);
  const minutes = String(Math.floor(hundredths / 6000) % 60).padStart(2, '0');
  const seconds = ((hundredths % 6000) / 100).toFixed(2).padStart(5, '0');
  return `${Math.floor(hundredths / 360000)}°${minutes}'${seconds}"${angle < 0 ? negative : positive}`;
}

export function formatCoordinates({ lat, lon }, coordFormat = 'dec') {
  if (coordFormat === 'dec') return `${lat.toFixed(6)}, ${lon.toFixed(6)}`;
  return `${degreesMinutesSeconds(lat, 'N', 'S')}, ${degreesMinutesSeconds(lon, 'E', 'W')}`;
}

export function formatDistance(metres, units) {
  const distance = metres / (units === 'km' ? 1000 : METRES_PER_MILE);
  const fine = distance.toFixed(2);
  return `${Number(fine) < 10 ? fine : distance.toFixed(1)} ${units}`;
}

export const formatBearing = (bearing) => `${Math.round(bearing) % 360}° ${compassPoint(bearing)}`;

/** An error radius, rounded up so that it never promises too much. */
export function formatRadius(metres, units) {
  const [length, unit] = units === 'km' ? [metres, 'm'] : [metres / METRES_PER_FOOT, 'ft'];
  return `${withCommas(Math.ceil(length / 10) * 10)} ${unit}`;
}

export const formatFixAccuracy = (metres) => `${withCommas(Math.ceil(metres))} m`;

function formatFigure(area, rough) {
  if (area < 0.01) return 'under 0.01';
  if (area < 10) return String(Number(area.toFixed(2)));
  return withCommas(rough ? Math.round(area) : area);
}

const inAcres = (figure) => `${figure} ${figure === '1' ? 'acre' : 'acres'}`;

export const capitalize = (text) => text[0].toUpperCase() + text.slice(1);

/** "640 acres"; "About 641 acres" for an estimate; "Up to 160 acres" where the land is inexact. */
export function formatArea(result, units) {
  const rough = isEstimate(result);
  const acres = inAcres(formatFigure(result.areaAcres, rough));
  const hectares = formatFigure(result.areaAcres * HECTARES_PER_ACRE, rough);
  const text = units === 'km' ? `${hectares} ha (${acres})` : acres;
  if (isInexact(result)) return `Up to ${text}`;
  return rough ? `About ${text}` : capitalize(text);
}

/** The text's own acreage, as written. Null where it gives none. */
export const formatStatedArea = ({ statedAcres }) =>
  statedAcres
    ? `Text says ${inAcres(statedAcres.toLocaleString('en-US', { maximumFractionDigits: 3 }))}`
    : null;

const LINES = { N: 'north', S: 'south', E: 'east', W: 'west' };

export const formatFeet = (feet) => `${withCommas(feet)} ft`;

/** "1,350 ft from the north line and 1,280 ft from the west line". */
export const formatFootage = (footage) =>
  joinWithAnd(footage.map(({ feet, from }) => `${formatFeet(feet)} from the ${LINES[from]} line`));

/** "Ottawa County, Kansas", or as much of it as is known. */
export const formatCountyAndState = ({ county, state }) =>
  [county && `${county} County`, STATES[state]?.name].filter(Boolean).join(', ');

/** `['NE¼ of Section 14', 'Township 12 North, …']`. A stored result may lack its tract. */
export const titleLines = ({ tract, description }) =>
  tract
    ? // Under the township, "the corner thereof" would read as the township's.
      [describeLand(tract), describeTownship(tract).replace(/thereof$/, 'of this land')]
    : [description, ''];
