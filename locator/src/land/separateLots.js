import { holdersOf, landFields, landOf, less, membersOf, union } from '#plss';
import { isLostLot } from './lots.js';

/**
 * A lot that cannot be placed is only somewhere in its section, and that outline would hide whatever
 * is named with it. Gives such lots a tract of their own, after the rest.
 */
export function separateLots(division, tract) {
  const named = landOf(tract);
  const members = membersOf(named.type === 'less' ? named.land : named);
  if (members.length === 1) return [tract];
  const isLost = (holder) => isLostLot(division, holder);
  const lost = members.filter((member) => holdersOf(member).some(isLost));
  if (lost.length === 0 || lost.length === members.length) return [tract];

  // The acreage is that of both together.
  const { land: _land, statedAcres: _acres, ...shared } = tract;
  return [members.filter((member) => !lost.includes(member)), lost].map((lands) => ({
    ...shared,
    ...landFields(less(union(lands), named.cuts ?? [])),
  }));
}
