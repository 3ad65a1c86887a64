import type { ExpoConfig } from 'expo/config';

const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

export default {
  name: 'Visual Ai Answer',
  slug: 'visual-ai-answer',
  scheme: 'visualaianswer',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Your location fills in where a trip starts.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
  ],
  // The server serves the web build under /app.
  experiments: { baseUrl: '/app', reactCompiler: true },
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
} satisfies ExpoConfig;
