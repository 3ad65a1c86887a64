import Constants from 'expo-constants';

const DEFAULT_PORT = 8080;
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

/** A development build looks for the server on the computer that serves its JavaScript. */
export const serverUrl: string =
  process.env.EXPO_PUBLIC_SERVER_URL?.trim().replace(/\/+$/, '') || `http://${developmentHost}:${DEFAULT_PORT}`;
