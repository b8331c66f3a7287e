module.exports = {
  dependencies: {
    // A required peer of react-native-sherpa-onnx, for a model downloader that Windrow does not
    // import. Linking it would add two services, a file provider and their permissions.
    '@kesha-antonov/react-native-background-downloader': {
      platforms: { android: null, ios: null },
    },
  },
};
