/** A position from the device, as the app passes it around. */
export const fixOf = ({ coords }) => ({
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyM: coords.accuracy ?? undefined,
});
