const firebaseFiles = require('./config/firebaseFiles');

/** A null platform is left out of autolinking. */
const firebaseLinking = {
  platforms: {
    ...(firebaseFiles.android ? {} : { android: null }),
    ...(firebaseFiles.ios ? {} : { ios: null }),
  },
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebaseLinking,
    '@react-native-firebase/crashlytics': firebaseLinking,
  },
};
