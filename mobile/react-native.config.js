const fs = require('node:fs');
const path = require('node:path');

const hasIosFirebaseFile = fs.existsSync(path.join(__dirname, 'ios/GoogleService-Info.plist'));

module.exports = {
  dependencies: hasIosFirebaseFile
    ? {}
    : // The symbol upload phase of Crashlytics fails without GoogleService-Info.plist.
      { '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } } },
};
