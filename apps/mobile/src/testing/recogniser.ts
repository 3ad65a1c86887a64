import type { ExpoSpeechRecognitionNativeEventMap as Events } from 'expo-speech-recognition';
import { EventEmitter } from 'node:events';

const events = new EventEmitter();

/** Stands in for expo-speech-recognition's native module. A test sends the events that the phone would. */
export const recogniser = {
  isRecognitionAvailable: jest.fn(() => true),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getSupportedLocales: jest.fn(async () => ({ locales: ['en-GB', 'en-US', 'pt-BR', 'pt-PT'], installedLocales: [] })),
  setAudioSessionActiveIOS: jest.fn(),
  start: jest.fn(() => void events.emit('start', null)),
  stop: jest.fn(),
  abort: jest.fn(() => void events.emit('end', null)),
  addListener(name: keyof Events, listener: (event: unknown) => void) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
  emit: <Name extends keyof Events>(name: Name, event: Events[Name]) => void events.emit(name, event),
};
