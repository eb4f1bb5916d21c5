const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../../metro.config');

// React Native's polyfills and InitializeCore need a native host.
module.exports = mergeConfig(appConfig, {
  serializer: {
    getPolyfills: () => [],
    getModulesRunBeforeMainModule: () => [],
  },
});
