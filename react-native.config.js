module.exports = {
  // `npx react-native-asset` links these into android/ and ios/.
  assets: ['./assets/fonts'],
};
