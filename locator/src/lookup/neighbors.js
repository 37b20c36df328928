// Numbers do not say what lies beside a section: rows shift at correction lines, and surveys end at state lines.
import { boundsOf, formatMtrs, METRES_PER_MILE, sectionCell } from '#plss';
import { quarterLines } from '../geometry/cut.js';
import { metresByAxis, SIDES } from '../geometry/lines.js';
import { centerOf } from '../geometry/measure.js';
import { Division } from '../land/division.js';

const [FIRST_CELL, LAST_CELL] = [-1, 6];
// Where along a side to look beyond it, and how far: the longer step crosses a river or a crack.
const SHARES_OF_SIDE = [0.5, 0.25, 0.75, 0.05, 0.95];
const STEPS_M = [30, 250];

/** Where a line across the land, at `at` on the other axis, leaves it on one side. */
function exitOf(polygons, { axis, outward }, at) {
  const along = 1 - axis;
  let furthest = -Infinity;
  for (const [ring] of polygons) {
    for (let index = 1; index < ring.length; index += 1) {
      const [from, to] = [ring[index - 1], ring[index]];
      if (from[along] > at === to[along] > at) continue;
      const share = (at - from[along]) / (to[along] - from[along]);
      furthest = Math.max(furthest, outward * (from[axis] + (to[axis] - from[axis]) * share));
    }
  }
  return outward * furthest;
}

/** Positions just beyond one side of an outline, the most telling first. */
function positionsBeyond(polygons, side, metres) {
  const { axis, outward } = SIDES[side];
  const along = 1 - axis;
  const bounds = boundsOf(polygons);
  const step = (outward * metres) / metresByAxis(bounds[1])[axis];
  return SHARES_OF_SIDE.map((share) => {
    const at = bounds[along] + (bounds[along + 2] - bounds[along]) * share;
    const beyond = exitOf(polygons, SIDES[side], at) + step;
    return axis === 0 ? [beyond, at] : [at, beyond];
  }).filter((position) => position.every(Number.isFinite));
}

/** An outline moved a mile, to stand for a section that is not there. */
function mileBeyond(polygons, side) {
  const { axis, outward } = SIDES[side];
  const shift = (outward * METRES_PER_MILE) / metresByAxis(polygons[0][0][0][1])[axis];
  const move = (position) => position.map((value, at) => (at === axis ? value + shift : value));
  return polygons.map(([ring]) => [ring.map(move)]);
}

const nameOf = ({ tract, states }) => `${states[0]} ${formatMtrs(tract)}`;

const areOfOneSurvey = (a, b) =>
  a.tract.meridian === b.tract.meridian && a.states.some((state) => b.states.includes(state));

function stepOn(section, met) {
  met.add(nameOf(section));
  return { section, polygons: section.polygons };
}

/** The township diagram around a section, with each cell found by walking to it. */
export function createNeighborLookup({ survey, points }) {
  /** A section not yet `met` that adjoins a step of the walk: one of the same survey, if any does. */
  function stepFrom({ section, polygons }, side, met) {
    for (const metres of STEPS_M) {
      let foreign;
      for (const position of positionsBeyond(polygons, side, metres)) {
        const next = points.sectionAt(...position);
        if (!next || met.has(nameOf(next))) continue;
        if (!section || areOfOneSurvey(next, section)) return stepOn(next, met);
        foreign ??= next;
      }
      if (foreign) return stepOn(foreign, met);
    }
    return { polygons: mileBeyond(polygons, side) };
  }

  /** A whole row or column of steps through `start`, as `[index, step]`. */
  function walk(start, index, [back, forward], met) {
    const steps = [start];
    for (let at = index; at > FIRST_CELL; at -= 1) steps.unshift(stepFrom(steps[0], back, met));
    for (let at = index; at < LAST_CELL; at += 1) steps.push(stepFrom(steps.at(-1), forward, met));
    return steps.map((step, at) => [at + FIRST_CELL, step]);
  }

  function cellOf(column, row, { tract, polygons, states }) {
    const center = centerOf(polygons);
    return {
      column,
      row,
      section: tract.section,
      mtrs: formatMtrs(tract),
      state: states[0],
      centerLat: center.lat,
      centerLon: center.lon,
    };
  }

  return function neighborsAt(point) {
    const section = points.requireSection(point);
    // A section numbered above 36 has no place in the diagram, and takes the middle.
    const own = sectionCell(section.tract.section <= 36 ? section.tract.section : 21);
    const met = new Set();
    // Sections line up along rows even at a correction line. The nearest rows have first claim.
    const cells = walk(stepOn(section, met), own.row, 'SN', met)
      .sort(([a], [b]) => Math.abs(a - own.row) - Math.abs(b - own.row))
      .flatMap(([row, start]) =>
        walk(start, own.column, 'WE', met)
          .filter(([, step]) => step.section)
          .map(([column, step]) => cellOf(column, row, step.section)),
      );
    const { frame } = new Division(section, survey);
    return { cells, quarterLines: frame ? quarterLines(frame) : [] };
  };
}
