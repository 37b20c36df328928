import { Linking } from 'react-native';
import { showToast } from '../stores/toastStore';
import { copyText } from './clipboard';

/** Opens a new tab; expo-linking would replace the app's own. */
export const openMapsLink = (url) => Linking.openURL(url);

export const shareText = (message) => copyText(message, 'Text to share');

export const openAppSettings = async () =>
  showToast('Allow location in the site settings, beside the address bar.');
