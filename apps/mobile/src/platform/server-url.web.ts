import { serverUrlBeside } from './server-setting';

/** The server serves the web build itself, except under `npm run dev`. */
export const serverUrl: string = __DEV__ ? serverUrlBeside(location.hostname) : location.origin;
