import { METRES_PER_MILE } from '#plss';
import { SECTIONS_PER_SIDE, townshipIndexOf } from './cells.js';
import { Lattice } from './lattice.js';
import { NO_SLACK, territoryNamed } from './territory.js';

// How far outside its territory a section's centre may lie, in metres. Outlines cut the bends off
// rivers, so winding edges get more. The township's test is the stricter, so that an error of a
// few hundred metres cannot add a row of townships along a border.
const HALF_SECTION_M = METRES_PER_MILE / 2;
const SECTION_SLACK = { straight: HALF_SECTION_M + 200, winding: HALF_SECTION_M + 1600 };
const TOWNSHIP_SLACK = { straight: HALF_SECTION_M - 200, winding: HALF_SECTION_M + 800 };
const TOWNSHIP_REACH_M = 10000;

const SECTIONS = Array.from({ length: SECTIONS_PER_SIDE ** 2 }, (_, index) => index);
const EVERY_SECTION = SECTIONS.map(() => true);
const NO_SECTION = SECTIONS.map(() => false);
const NOWHERE = [];

/**
 * Ground whose townships run in step: a fitted lattice, and which of its sections are real.
 * That is worked out on first use.
 */
export class Zone {
  #townships = new Map();
  #findTerritories;
  #territories;

  constructor(fitted, stateOutlines) {
    this.meridian = fitted.meridian;
    this.#findTerritories = () =>
      fitted.territories.map((name) => territoryNamed(name, stateOutlines));
    this.lattice = new Lattice(fitted);
  }

  get territories() {
    this.#territories ??= this.#findTerritories();
    return this.#territories;
  }

  hasSection(column, row) {
    return this.territoriesOf(column, row).length > 0;
  }

  /** The territories in which a section lies: none if it does not exist. */
  territoriesOf(column, row) {
    if (!this.lattice.hasCell(column, row)) return NOWHERE;
    const u = townshipIndexOf(column);
    const v = townshipIndexOf(row);
    const { west, east } = this.lattice.layout;
    const key = v * (east - west) + u;
    if (!this.#townships.has(key)) this.#townships.set(key, this.#placeSections(u, v));
    const index =
      (row - v * SECTIONS_PER_SIDE) * SECTIONS_PER_SIDE + column - u * SECTIONS_PER_SIDE;
    return this.#townships.get(key)[index];
  }

  #placeSections(u, v) {
    const present = this.territories.map((territory) => this.#sectionsWithin(territory, u, v));
    const territoriesAt = (index) => this.territories.filter((_, at) => present[at][index]);
    const isUniform = present.every((flags) => flags === EVERY_SECTION || flags === NO_SECTION);
    return isUniform ? Array(SECTIONS.length).fill(territoriesAt(0)) : SECTIONS.map(territoriesAt);
  }

  #sectionsWithin(territory, u, v) {
    if (!territory.allowsTownshipRow(v)) return NO_SECTION;
    const depth = territory.depthAt(...this.lattice.positionAt(u + 0.5, v + 0.5), NO_SLACK);
    if (Math.abs(depth) > TOWNSHIP_REACH_M) return depth > 0 ? EVERY_SECTION : NO_SECTION;
    const centers = SECTIONS.map((index) =>
      this.lattice.centerOf(
        u * SECTIONS_PER_SIDE + (index % SECTIONS_PER_SIDE),
        v * SECTIONS_PER_SIDE + Math.floor(index / SECTIONS_PER_SIDE),
      ),
    );
    const isWithin = (slack) => (center) => territory.depthAt(...center, slack) > 0;
    return centers.some(isWithin(TOWNSHIP_SLACK))
      ? centers.map(isWithin(SECTION_SLACK))
      : NO_SECTION;
  }
}
