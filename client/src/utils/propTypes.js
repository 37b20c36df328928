import PropTypes from 'prop-types';

const { arrayOf, array, bool, func, number, object, oneOf, shape, string } = PropTypes;

export const pointType = shape({ lat: number.isRequired, lon: number.isRequired });

export const fixType = shape({ lat: number.isRequired, lon: number.isRequired, accuracyM: number });

export const tractType = shape({ section: number, parts: array, lots: array, footage: array });

export const landResultType = shape({
  description: string.isRequired,
  mtrs: string.isRequired,
  centerLat: number.isRequired,
  centerLon: number.isRequired,
  polygon: object.isRequired,
  basis: oneOf(['surveyed', 'computed', 'estimated']),
  accuracyM: number,
  tract: tractType,
  point: pointType,
  notices: arrayOf(string),
});

/** What `useLookup` returns. */
export const lookupType = shape({
  busy: bool.isRequired,
  failure: object,
  choices: object,
  run: func.isRequired,
  retry: func.isRequired,
  reset: func.isRequired,
});

/** What `useSearchForm` returns. */
export const searchFormType = shape({
  values: object.isRequired,
  problems: shape({ errors: object.isRequired, missing: arrayOf(string) }),
  change: func.isRequired,
  submit: func.isRequired,
});
