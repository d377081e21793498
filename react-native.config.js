module.exports = {
  dependencies: {
    // ML Kit does not link for Apple silicon simulators. iOS scans with AVFoundation instead.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
