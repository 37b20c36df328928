import Constants from 'expo-constants';

const { extra, scheme } = Constants.expoConfig;

export const serverUrl = extra.serverUrl;
export const redirectUri = `${scheme}:/auth`;
