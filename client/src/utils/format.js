import {
  compassPoint,
  describeLand,
  describeTownship,
  METRES_PER_FOOT,
  METRES_PER_MILE,
  STATES,
} from '@land-locator/plss';
import { isEstimate } from './destination';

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

export function formatArea(result, units) {
  const rough = isEstimate(result);
  const figure = (area) => withCommas(rough && area > 10 ? Math.round(area) : area);
  const acres = `${figure(result.areaAcres)} acres`;
  const text =
    units === 'km' ? `${figure(result.areaAcres * HECTARES_PER_ACRE)} ha (${acres})` : acres;
  return rough ? `About ${text}` : text;
}

/** "Ottawa County, Kansas", or as much of it as is known. */
export const formatCountyAndState = ({ county, state }) =>
  [county && `${county} County`, STATES[state]?.name].filter(Boolean).join(', ');

/** `['NE¼ of Section 14', 'Township 12 North, …']`. A stored result may lack its tract. */
export const titleLines = ({ tract, description }) =>
  tract ? [describeLand(tract), describeTownship(tract)] : [description, ''];
