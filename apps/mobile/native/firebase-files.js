const { existsSync } = require('node:fs');
const { join } = require('node:path');

/** EAS hands a secret file over as a path in a variable. Otherwise it lies beside app.config.ts. */
function find(variable, name) {
  const given = process.env[variable];
  if (given && !existsSync(given)) throw new Error(`${variable} names ${given}, which does not exist.`);
  return given || [join(__dirname, '..', name)].find((file) => existsSync(file));
}

exports.firebaseFiles = {
  android: find('GOOGLE_SERVICES_JSON', 'google-services.json'),
  ios: find('GOOGLE_SERVICES_PLIST', 'GoogleService-Info.plist'),
};
exports.hasFirebase = Object.values(exports.firebaseFiles).some(Boolean);
