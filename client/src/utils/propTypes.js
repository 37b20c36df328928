import PropTypes from 'prop-types';

const { arrayOf, array, bool, func, number, object, oneOf, shape, string } = PropTypes;

export const pointType = shape({ lat: number.isRequired, lon: number.isRequired });

export const fixType = shape({ lat: number.isRequired, lon: number.isRequired, accuracyM: number });

export const tractType = shape({ section: number, parts: array, lots: array, footage: array });

/** A favorite stored by another client may have only the required keys. */
export const landResultType = shape({
  description: string.isRequired,
  mtrs: string,
  centerLat: number.isRequired,
  centerLon: number.isRequired,
  polygon: object,
  extent: oneOf(['exact', 'within']),
  basis: oneOf(['surveyed', 'computed', 'estimated']),
  accuracyM: number,
  tract: tractType,
  point: pointType,
  notices: arrayOf(string),
});

/** The reply of /lookup/text. Each tract is a result, or `{text, error}`. */
export const deedType = shape({
  tracts: arrayOf(object).isRequired,
  areaAcres: number.isRequired,
  statedAcres: number,
  notices: arrayOf(string),
});

/** What `useShownResult` returns. */
export const shownResultType = shape({
  result: landResultType.isRequired,
  destination: pointType.isRequired,
  favorite: object,
  divisions: object,
});

/** What `useLookup` returns. */
export const lookupType = shape({
  busy: bool.isRequired,
  failure: object,
  candidates: array,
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
