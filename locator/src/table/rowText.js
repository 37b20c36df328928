import { MERIDIANS, STATES } from '#plss';
import * as cells from './cells.js';
import { depthOf, isComplete, readText } from './readText.js';
import { createLandReader, partsText } from './rowLand.js';
import { readWellNumber } from './wellNumbers.js';

const AXES = { township: 'NS', range: 'EW' };
const MTRS = /^\d+ \d+[NS] \d+[EW] \d+( ([NS][EW]|[NSEW]2)+)?$/;
const NUMBERS = ['section', 'township', 'range'];

export const joinFilled = (pieces, separator) => pieces.filter(Boolean).join(separator);

/** What the separate columns say of the section. A cell that cannot be read refuses the row. */
function addressOf(row, codes) {
  const read = (role, reader) => {
    const text = row.of(role);
    if (!text) return null;
    return reader(text) ?? row.refuse(`“${text}” is not a ${role.replace('Range', ' and range')}.`);
  };
  const pair = read('townshipRange', (text) => readText(text)?.tracts[0]) ?? {};
  const address = { ...pair, section: read('section', cells.readSections) };
  for (const [field, letters] of Object.entries(AXES)) {
    const role = `${field}Dir`;
    const division = read(field, (text) => cells.readDivision(text, field));
    address[field] ??= division?.number;
    address[role] ??=
      division?.direction ??
      cells.readDirection(row.of(role), letters) ??
      codes[role]?.[row.codeOf(role)];
    address.meridian ??= division?.meridian;
  }
  return address;
}

const meridianOf = (row, address) =>
  address.meridian ?? (row.of('meridian') && cells.readMeridian(row.of('meridian')));

function meridianText(row, address) {
  const code = meridianOf(row, address);
  if (code) return MERIDIANS[code].shortName;
  const written = row.of('meridian');
  if (/[a-z]{3}/i.test(written)) return `${written.replace(/\s*meridian$/i, '')} Meridian`;
  if (written) row.notice(`Did not use the meridian “${written}”`);
  return '';
}

/** The row as an MTRS string, which the parser reads fastest, if that says it all. */
function mtrsText(row, address, land) {
  const meridian = meridianOf(row, address);
  if (!meridian || address.county || address.state || row.of('county')) return null;
  const { township, townshipDir, range, rangeDir, section } = address;
  const text =
    `${meridian} ${township}${townshipDir} ${range}${rangeDir} ${section} ${land}`.trim();
  return MTRS.test(text) ? text : null;
}

function countyText(row) {
  const written = row.of('county');
  const name = written && (cells.readCounty(written) ?? cells.countyWords(written));
  return name && `${name} County`;
}

function addressText(row, address, land) {
  const mtrs = mtrsText(row, address, land);
  if (mtrs) return mtrs;
  const { section, township, townshipDir, range, rangeDir, county, state } = address;
  const sections = section && `${/\D/.test(section) ? 'Sections' : 'Section'} ${section}`;
  return joinFilled(
    [
      county ? `${county} County` : countyText(row),
      STATES[state]?.name,
      township && `T${township}${townshipDir ?? ''}`,
      range && `R${range}${rangeDir ?? ''}`,
      meridianText(row, address),
      joinFilled([sections, land], ': '),
    ],
    ', ',
  );
}

/** What a description lacks is taken from the other columns, and what they contradict is noticed. */
function filledIn(tract, row, codes) {
  const columns = addressOf({ ...row, refuse: () => null }, codes);
  const differs = (field) => columns[field] && String(columns[field]) !== String(tract[field]);
  const other = NUMBERS.find(differs);
  if (other) row.notice(`The ${other} column says ${columns[other]}, but the description was used`);
  return {
    ...tract,
    townshipDir: tract.townshipDir ?? columns.townshipDir,
    rangeDir: tract.rangeDir ?? columns.rangeDir,
    meridian: tract.meridian ?? columns.meridian,
  };
}

/** Whether a reading says nothing but its section and parts, so that it can be worded anew. */
function isPlain({ tracts: [tract, ...others], notices }) {
  const extras = ['land', 'point', 'footage', 'statedAcres', 'townshipDup', 'sectionDup'];
  return (
    others.length + notices.length + tract.lots.length === 0 && !extras.some((key) => tract[key])
  );
}

/** Reads a row's description, address and land into one text for the parser, or ''. */
export function createTextReader(header, plan) {
  const { roles, codes } = plan;
  const landOf = createLandReader(header, plan);

  function describedText(row, described, reading) {
    const [tract, ...others] = reading.tracts;
    const land = landOf(row);
    const lacksDirection = !tract.townshipDir || !tract.rangeDir;
    const address = others.length === 0 ? filledIn(tract, row, codes) : tract;
    if (isPlain(reading) && (land || (lacksDirection && roles.includes('township')))) {
      return addressText(
        row,
        { ...address, county: reading.counties[0] },
        land || tract.parts.join(''),
      );
    }
    if (land && depthOf(reading) === 0) row.holdsOnly(`Did not use “${land}”`);
    const meridian = !tract.meridian && meridianText(row, address);
    return joinFilled(
      [described, meridian, reading.counties.length === 0 && countyText(row)],
      ', ',
    );
  }

  return (row) => {
    const described = row.of('description');
    const well = described && readWellNumber(described);
    if (well) {
      return addressText(
        row,
        filledIn(well, row, codes),
        landOf(row) || partsText(well.parts, row),
      );
    }
    const reading = described ? readText(described) : null;
    if (isComplete(reading)) return describedText(row, described, reading);
    const address = addressOf(row, codes);
    if (!NUMBERS.some((field) => address[field])) return described;
    return addressText(row, address, joinFilled([described, landOf(row)], ' '));
  };
}
