import { showToast } from '../stores/toastStore';
import { directionsUrl } from '../utils/mapsLinks';
import { openAppSettings, openMapsLink, shareText } from './externalApps';

const tell = (message) => () => showToast(message);

export const navigateTo = (point) =>
  openMapsLink(directionsUrl(point)).catch(
    tell('No maps app or browser would open. Copy the coordinates instead.'),
  );

export const share = (message) =>
  shareText(message).catch(tell('Sharing did not open. Try again.'));

export const openLocationSettings = () =>
  openAppSettings().catch(tell('Open Settings and allow location for this app.'));
