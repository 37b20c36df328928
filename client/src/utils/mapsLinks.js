const pair = ({ lat, lon }) => `${lat.toFixed(6)},${lon.toFixed(6)}`;

/** With no origin, Google Maps starts from the device, so its position is never in the link. */
export const directionsUrl = (point) =>
  `https://www.google.com/maps/dir/?api=1&destination=${pair(point)}&travelmode=driving&dir_action=navigate`;

export const pinUrl = (point) => `https://www.google.com/maps/search/?api=1&query=${pair(point)}`;
