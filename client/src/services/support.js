import Constants from 'expo-constants';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Platform } from 'react-native';
import { showToast } from '../stores/toastStore';
import { AccessService } from './accessService';
import { copyText } from './clipboard';

const writeToSupport = ({ email, supportEmail }) =>
  composeAsync({
    recipients: [supportEmail],
    subject: 'Land Description Locator',
    body: `\n\nAccount: ${email}\nApp: ${Constants.expoConfig.version} (${Platform.OS})`,
  });

/** Opens a mail to support, or the website where the backend names no address. */
export async function contactSupport(profile) {
  if (!profile?.supportEmail) return AccessService.openWebsite();
  if (await isAvailableAsync()) return writeToSupport(profile);
  return showToast(`No mail app is set up. Write to ${profile.supportEmail}`, {
    actionLabel: 'Copy',
    onAction: () => copyText(profile.supportEmail, 'Address'),
  });
}
