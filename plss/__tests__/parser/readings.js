import { formatMtrs, landOf, parseDescription } from '../../src/index.js';

/** A tract as "KS 6 12S 5W 14 NE", with "?" for a missing number or direction. */
function brief(tract) {
  const mtrs = formatMtrs(tract)
    .replace(/^null /, '')
    .replace(/null/g, '?');
  return tract.state ? `${tract.state} ${mtrs}` : mtrs;
}

/** How a text is read: its tracts joined by " + " (or " or " for rivals), then "@" and its counties. */
export function readingOf(text) {
  const { tracts, notices, counties, alternatives } = parseDescription(text);
  const land = tracts.map(brief).join(alternatives ? ' or ' : ' + ');
  return { reading: counties.length > 0 ? `${land} @${counties.join(',')}` : land, notices };
}

const sizeOf = ({ feet, acres, share }) =>
  feet ? `${feet}ft` : acres ? `${acres}ac` : `${Math.round(share * 100)}%`;

/** Land in short: "N40ac/SW" is a strip, "(NE - NENE)" an exception, and "~NE" somewhere in the NE. */
function briefLand(land) {
  return {
    section: () => 'all',
    aliquot: () => land.parts.join(''),
    lot: () => `L${land.lot}${land.parts ? `=${land.parts.join('')}` : ''}`,
    union: () => `{${land.lands.map(briefLand)}}`,
    less: () => `(${[land.land, ...land.cuts].map(briefLand).join(' - ')})`,
    strip: () => `${land.side}${sizeOf(land)}/${briefLand(land.land)}`,
    within: () => `~${briefLand(land.land)}`,
    traverse: () => `traverse/${briefLand(land.within)}`,
  }[land.type]();
}

function briefPoint({ footage, point }) {
  const calls = (footage ?? point?.footage)?.map(({ feet, from }) => feet + from).join(',');
  if (!point) return calls ? ` @${calls}` : '';
  if (!point.of) return ` @${point.lat},${point.lon}`;
  const offset = point.offset ? `(${point.offset.east},${point.offset.north})` : '';
  return ` @${calls ?? point.corner + offset}/${briefLand(point.of)}`;
}

/** Each tract's section, land, point and stated acreage, and "!" for a notice about anything else. */
export function landsOf(text) {
  const isAboutLand = (notice) => /^Only some|^Plats|cannot be drawn/.test(notice);
  const briefTract = (tract) =>
    `${tract.section} ${briefLand(landOf(tract))}${briefPoint(tract)}` +
    (tract.statedAcres ? ` [${tract.statedAcres}]` : '') +
    (tract.notices?.every(isAboutLand) === false ? ' !' : '');
  const { tracts, generalNotices } = parseDescription(text);
  return [...tracts.map(briefTract), ...generalNotices.map(() => '!')].join(' + ');
}

export function refusalOf(parse, ...input) {
  try {
    parse(...input);
  } catch (error) {
    return error;
  }
  return null;
}

/** The rows of a table with "=>" between its columns and "⏎" for a line break. */
export const rows = (table) =>
  table
    .trim()
    .split('\n')
    .map((row) => row.split('=>').map((cell) => cell.trim().replaceAll('⏎', '\n')));
