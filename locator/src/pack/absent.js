/** A lookup needed something that the packs do not hold, so only the server can answer it. */
export class BeyondPacks extends Error {
  /** `state` is the one whose pack would hold it, where that is known. */
  constructor(state = null) {
    super('This needs data that is not downloaded');
    this.name = 'BeyondPacks';
    this.state = state;
  }
}

/**
 * The polygons of a section that a pack knows to exist but does not hold. They may be passed
 * along, and any look inside them throws, so no answer can rest on them.
 */
export function absentPolygons(state, townshipBounds) {
  const refuse = () => {
    throw new BeyondPacks(state);
  };
  const polygon = new Proxy([], { get: refuse, has: refuse, ownKeys: refuse });
  return Object.assign([polygon], { townshipBounds });
}

/** For an absent section, a box that holds its whole township. Otherwise undefined. */
export const boundsIfAbsent = ({ polygons }) => polygons.townshipBounds;

/** `work()`, or `otherwise()` if that needs something absent. */
export function unlessAbsent(work, otherwise) {
  try {
    return work();
  } catch (error) {
    if (error instanceof BeyondPacks) return otherwise();
    throw error;
  }
}
