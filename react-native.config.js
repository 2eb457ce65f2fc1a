module.exports = {
  dependencies: {
    // iOS scans with AVFoundation. Linking ML Kit would break simulator builds on Apple silicon.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
