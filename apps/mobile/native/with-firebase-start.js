const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

/** Firebase's own plugin finds no place for this call in a scene-based AppDelegate, and only warns. */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'firebase-start',
      src: mod.modResults.contents,
      newSrc: '    FirebaseApp.configure()',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return mod;
  });
