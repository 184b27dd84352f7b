import Constants from 'expo-constants';

/** Empty on the web build, which the API's own server serves. */
export const SERVER_ADDRESS: string = Constants.expoConfig?.extra?.apiUrl ?? '';
