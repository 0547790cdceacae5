const { existsSync } = require('node:fs');
const { join } = require('node:path');

// Crashlytics fails a build that lacks Firebase's config file, so it is linked only beside one.
const unlinkedWithout = (platform, file) =>
  existsSync(join(__dirname, file)) ? {} : { [platform]: null };

const firebase = {
  platforms: {
    ...unlinkedWithout('android', 'android/app/google-services.json'),
    ...unlinkedWithout('ios', 'ios/GoogleService-Info.plist'),
  },
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
  },
};
