import Constants from 'expo-constants';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Platform } from 'react-native';
import { showToast } from '../stores/toastStore';
import { copyText } from './clipboard';
import { openLink } from './openLink';
import { serverUrl } from './serverAddress';

export const openHostedPage = (path) => openLink(serverUrl + path);

export const openPrivacyPage = () => openHostedPage('/privacy');

const writeToSupport = ({ email, supportEmail }) =>
  composeAsync({
    recipients: [supportEmail],
    subject: 'Land Description Locator',
    body: `\n\nAccount: ${email}\nApp: ${Constants.expoConfig.version} (${Platform.OS})`,
  });

/** Opens a mail to support, or its page where the app knows no address. */
export async function contactSupport(profile) {
  if (!profile?.supportEmail) return openHostedPage('/support');
  if (await isAvailableAsync()) return writeToSupport(profile);
  return showToast(`No mail app is set up. Write to ${profile.supportEmail}`, {
    actionLabel: 'Copy',
    onAction: () => copyText(profile.supportEmail, 'Address'),
  });
}
