import { formatMtrs, joinWithAnd, STATES, wholeSection } from '@land-locator/plss';
import { isEstimate, isInexact } from './destination';
import { formatCountyAndState } from './format';

// A deed is the reply of /lookup/text for several tracts, be the paper a deed, a lease or a list.

const COUNTIES_NAMED = 2;

export const locatedTracts = (deed) => deed.tracts.filter((tract) => !tract.error);

export const countTracts = (count) => `${count} ${count === 1 ? 'tract' : 'tracts'}`;

/** The whole deed in the terms of one result: no surer than its least sure tract. */
export function totalOf(deed) {
  const located = locatedTracts(deed);
  const estimates = located.filter(isEstimate);
  return {
    areaAcres: deed.areaAcres,
    statedAcres: deed.statedAcres,
    notices: deed.notices,
    extent: located.some(isInexact) ? 'within' : 'exact',
    ...(estimates.length > 0 && {
      basis: 'estimated',
      accuracyM: Math.max(...estimates.map(({ accuracyM }) => accuracyM)),
    }),
  };
}

/** "Ottawa County, Kansas", "Ottawa and Saline Counties, Kansas", or else only the states. */
export function placeOfDeed(deed) {
  const located = locatedTracts(deed);
  const distinct = (key) => [...new Set(located.map((tract) => tract[key]).filter(Boolean))];
  const counties = distinct('county');
  const states = joinWithAnd(distinct('state').map((state) => STATES[state].name));
  if (distinct('state').length > 1 || counties.length > COUNTIES_NAMED) return states;
  if (counties.length > 1) return `${joinWithAnd(counties)} Counties, ${states}`;
  return formatCountyAndState({ county: counties[0], state: located[0].state });
}

/** A name to save it under: "Land near 6 12S 5W 14". */
export const nameOfDeed = (deed) =>
  `Land near ${formatMtrs(wholeSection(locatedTracts(deed)[0].tract))}`;
