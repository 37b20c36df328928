import { containsPoint, LocatorError, metresToEdge } from '#plss';
import { readBoundaries } from '../counties/boundaries.js';
import { createGrid } from '../grid/grid.js';
import { decodeModel } from '../grid/modelFile.js';
import { createLocator } from '../locator.js';
import { readBounds } from '../lookup/queries.js';
import { readJson, readText } from '../survey/readSurvey.js';
import { BeyondPacks } from './absent.js';
import { sectionsNamed } from './names.js';
import { openPackFile, PACK_EXTRAS } from './packFile.js';
import { readPackSurvey } from './packSurvey.js';

/** A state's land includes the far side of the sections that its line cuts. */
const OVER_THE_LINE_M = 2000;
/** An overlay may read this far outside its box. */
const OVERLAY_REACH_DEGREES = 0.2;

/** Opens a pack's file (see `openPackFile`) as `{tables, state, ground, allowsEstimates}`. */
export function openPack(file) {
  const tables = openPackFile(file);
  return { tables, ...readJson(tables, 'extras', PACK_EXTRAS.facts) };
}

function refuse() {
  throw new BeyondPacks();
}

function commonPart(box, ground) {
  const part = box.map((side, index) =>
    index < 2
      ? Math.max(side, ground[index] + OVERLAY_REACH_DEGREES)
      : Math.min(side, ground[index] - OVERLAY_REACH_DEGREES),
  );
  return part[0] < part[2] && part[1] < part[3] ? part : null;
}

const areaOf = ([west, south, east, north]) => (east - west) * (north - south);

/** Without estimates a pack has no grid, only the names of its sections. */
function gridOf({ tables, allowsEstimates }, boundaries) {
  if (allowsEstimates) {
    const zones = decodeModel(readText(tables, 'extras', PACK_EXTRAS.grid));
    return createGrid(zones, boundaries.states);
  }
  const findSections = (tract) => sectionsNamed(tables.estimatedNames, tract);
  return new Proxy({ findSections }, { get: (grid, method) => grid[method] ?? refuse });
}

/**
 * The locator over open packs that were cut from the same data. `answer(route, params)` gives or
 * throws what the server would, for land in their states, and otherwise throws BeyondPacks.
 */
export function createPackLocator(packs) {
  const [{ tables, allowsEstimates }] = packs;
  const boundaries = readBoundaries(readJson(tables, 'extras', PACK_EXTRAS.boundaries));
  const locator = createLocator({
    survey: readPackSurvey(packs),
    grid: gridOf(packs[0], boundaries),
    counties: boundaries.counties,
    allowsEstimates,
  });

  const isBeside = (outline, lon, lat) =>
    containsPoint(outline, lon, lat) || metresToEdge(outline, lon, lat) < OVER_THE_LINE_M;

  // The grid reaches every state, but a state works offline wholly or not at all.
  const isElsewhere = ({ state, centerLon, centerLat, needsSignal }) =>
    needsSignal ||
    (Boolean(state) &&
      !packs.some((pack) => pack.state === state) &&
      !packs.some((pack) => isBeside(boundaries.states[pack.state], centerLon, centerLat)));

  function withMarkedChoices(error) {
    const { candidates } = error.details;
    if (!candidates) return error;
    if (candidates.every(isElsewhere)) return new BeyondPacks();
    const marked = candidates.map((one) =>
      isElsewhere(one) ? { ...one, needsSignal: true } : one,
    );
    return new LocatorError(error.code, error.message, { ...error.details, candidates: marked });
  }

  function answer(route, params) {
    try {
      const reply = locator.answer(route, params);
      const elsewhere = (reply.tracts ?? [reply]).find(isElsewhere);
      if (elsewhere) throw new BeyondPacks(elsewhere.state);
      return reply;
    } catch (error) {
      throw error instanceof LocatorError ? withMarkedChoices(error) : error;
    }
  }

  /** An overlay for as much of its box as one pack covers. It is not the server's answer. */
  function overlayInPart(route, params) {
    const asked = readBounds(params.bbox);
    const parts = packs.map(({ ground }) => commonPart(asked, ground)).filter(Boolean);
    const [largest] = parts.sort((a, b) => areaOf(b) - areaOf(a));
    return largest ? answer(route, { ...params, bbox: largest.join() }) : refuse();
  }

  return { answer, overlayInPart };
}
