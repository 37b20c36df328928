import { Linking } from 'react-native';

/** Opens a new tab; expo-linking would replace the app's own. */
export const openLink = (url) => Linking.openURL(url);
