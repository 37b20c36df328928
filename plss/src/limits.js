export const LIMITS = {
  township: { min: 1, max: 200 },
  range: { min: 1, max: 200 },
  section: { min: 1, max: 36 },
  lat: { min: 33.5, max: 49.1 },
  lon: { min: -116.1, max: -89 },
  descriptionLength: 2000,
  textLength: 20_000,
  tracts: 500,
  exceptions: 50,
  landDepth: 12,
  partLevels: 4,
  labelLength: 60,
  noteLength: 2000,
};

const FIELD_NAMES = { township: 'Township', range: 'Range', section: 'Section' };

/** The message for a typed township, range or section, or undefined when it is valid. */
export function numberFieldError(field, typed) {
  const { min, max } = LIMITS[field];
  const text = String(typed ?? '').trim();
  if (/^\d+$/.test(text) && Number(text) >= min && Number(text) <= max) return undefined;
  return `${FIELD_NAMES[field]} must be a whole number from ${min} to ${max}`;
}

/** The box around the nine states. Inside it, the backend decides coverage. */
export const isInCoverageBox = ({ lat, lon }) =>
  lat >= LIMITS.lat.min && lat <= LIMITS.lat.max && lon >= LIMITS.lon.min && lon <= LIMITS.lon.max;
