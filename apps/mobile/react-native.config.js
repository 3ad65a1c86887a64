const { hasFirebase } = require('./native/firebase-files');

// Linked without its files, Firebase fails the iOS build and the start of the Android app.
const unlinked = { platforms: { ios: null, android: null } };

module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
