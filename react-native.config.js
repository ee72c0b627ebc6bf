module.exports = {
  dependencies: {
    // Only Android uses it. Its iOS side can ask for "Always" location, which store review looks for.
    '@react-native-community/geolocation': { platforms: { ios: null } },
  },
};
