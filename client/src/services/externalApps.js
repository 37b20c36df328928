import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { Share } from 'react-native';

/** `canOpenURL` denies links that are not declared in the manifest, so this tries and catches. */
export const openMapsLink = (url) =>
  Linking.openURL(url).catch(() => WebBrowser.openBrowserAsync(url));

export const shareText = (message) => Share.share({ message });

export const openAppSettings = () => Linking.openSettings();
