import { splitSectionTail, splitTownshipId, STATES, usesMeridian } from '#plss';

const OTHER_DIVISION_TAIL = /^[0-9A-Z](?!SN)[A-Z]{2}/;
const PLAIN_SUBDIVISION = /^([AB]([NS][EW]|[NSEW]2)+|[LV]\d+)$/;
const SUBDIVISION_NAME = /^([A-Z][ -~]{0,40})?$/;

function parseId(id, hints) {
  const townshipId = splitTownshipId(id);
  if (!townshipId) return { skip: 'malformedId' };
  const { tail, ...tract } = townshipId;
  if (!STATES[tract.state]) return { skip: 'otherState' };
  if (!usesMeridian(tract.state, tract.meridian)) return { skip: 'strayMeridian' };

  const division = splitSectionTail(tail, hints);
  if (!division) return { skip: OTHER_DIVISION_TAIL.test(tail) ? 'notSection' : 'malformedId' };
  const { townshipDup, section, sectionDup, name } = division;
  if (
    !tract.township ||
    !tract.range ||
    !section ||
    section > 999 ||
    !SUBDIVISION_NAME.test(name)
  ) {
    return { skip: 'malformedId' };
  }
  tract.section = section;
  if (townshipDup !== '0') tract.townshipDup = townshipDup;
  if (sectionDup !== '0') tract.sectionDup = sectionDup;
  return { tract, name };
}

/** Reads a FRSTDIVID as `{tract, name: ''}`, or gives `{skip}` with the reason. */
export function parseSectionId(id, sectionNumber) {
  const parsed = parseId(id, { sectionNumber, startsWithDuplicate: () => true });
  return parsed.name ? { skip: 'malformedId' } : parsed;
}

const isSameSection = (first, second) =>
  Object.keys({ ...first, ...second }).every((field) => first[field] === second[field]);

/**
 * Reads a SECDIVID as `{tract, name}`, or gives `{skip}`. The name is BLM's type letter and then the
 * label: `ASWSE`, `L2`. The row's FRSTDIVID, if it has one, must name the same section.
 */
export function parseSubdivisionId(id, sectionId, sectionNumber) {
  const section = sectionId ? parseSectionId(sectionId, sectionNumber).tract : undefined;
  const startsWithDuplicate = (rest) =>
    rest[0] === section?.sectionDup || PLAIN_SUBDIVISION.test(rest.slice(1));
  const parsed = parseId(id, { sectionNumber, startsWithDuplicate });
  if (parsed.skip) return parsed;
  if (section && !isSameSection(section, parsed.tract)) return { skip: 'conflictingIds' };
  return parsed.name ? parsed : { skip: 'undivided' };
}
