import { showToast } from '../stores/toastStore';
import { copyText } from './clipboard';

export { openLink as openMapsLink } from './openLink';

export async function shareText(message) {
  if (await copyText(message, 'Text to share')) showToast('Text to share copied');
}

export const openAppSettings = async () =>
  showToast('Allow location in the site settings, beside the address bar.');
