const { hasFirebase } = require('./native/firebase-files');

// Linked without its files, Firebase fails the iOS build and the start of the Android app.
const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: {
    // iOS always has Apple's map.
    '@maplibre/maplibre-react-native': { platforms: { ios: null } },
    ...(!hasFirebase && { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked }),
  },
};
