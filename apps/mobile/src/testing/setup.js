jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
// Tests bring their own database and network: see data/testing.
jest.mock('../data/device', () => ({}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'MapMarker',
  Polyline: 'MapPolyline',
}));
jest.mock('@maplibre/maplibre-react-native', () => ({ Map: 'MapLibreMap', Camera: 'MapLibreCamera' }));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: require('./recogniser').recogniser }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(),
  getSharedPayloads: jest.fn(() => []),
  getResolvedSharedPayloadsAsync: jest.fn(),
  clearSharedPayloads: jest.fn(),
}));
// jest-expo's own mock lacks this function of the Android module.
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), performAndroidHapticsAsync: jest.fn() }));

// The default second is too short for a whole screen on a busy machine.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 15_000 });

// The presets' own screen has text at twice its size.
const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
require('react-native').Dimensions.set({ window: phone, screen: phone });
