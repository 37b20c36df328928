import { partBox } from '../../layout.js';

const SECTION_ACRES = 640;
// Sections on a township's edge, and so their parts, run well over and under the standard size.
const TOLERANCE = 1.35;

export function nominalAcres(parts) {
  const { west, south, east, north } = partBox(parts);
  return SECTION_ACRES * (east - west) * (north - south);
}

export const acresAgree = (stated, nominal) =>
  stated <= nominal * TOLERANCE && stated >= nominal / TOLERANCE;

/** A stated acreage far from the size of the land read means that some other land is meant. */
export function checkAcreage(acreages, tracts, report) {
  if (tracts.some((tract) => tract.lots.length > 0 || tract.section === null)) return;
  const sizes = tracts.map((tract) => nominalAcres(tract.parts));
  const total = sizes.reduce((sum, size) => sum + size, 0);
  const fits = ({ value }) => [total, ...sizes].some((size) => acresAgree(value, size));
  const odd = acreages.find((acreage) => !fits(acreage));
  if (odd)
    report.notice(
      `The text says ${report.quote(odd)}, but the land shown is about ${total} acres.`,
    );
}
