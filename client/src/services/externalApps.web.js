import { showToast } from '../stores/toastStore';
import { copyText } from './clipboard';

export { openLink as openMapsLink } from './openLink';

export const shareText = (message) => copyText(message, 'Text to share');

export const openAppSettings = async () =>
  showToast('Allow location in the site settings, beside the address bar.');
