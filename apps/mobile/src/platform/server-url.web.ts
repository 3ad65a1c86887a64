/** The server serves the web build itself, except under `npm run dev`. */
export const serverUrl: string =
  (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, '')) || location.origin;
