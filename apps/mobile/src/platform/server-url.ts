import Constants from 'expo-constants';
import { serverUrlBeside } from './server-setting';

/** A development build looks for the server on the computer that serves its JavaScript. */
export const serverUrl: string = serverUrlBeside(Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost');
