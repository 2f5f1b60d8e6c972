const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/** The preview's only mapping: the renderer. */
function resolveRequest(context, moduleName, platform) {
  const webModuleName = moduleName === 'react-native' ? 'react-native-web' : moduleName;
  return context.resolveRequest({...context, preferNativePlatform: false}, webModuleName, platform);
}

module.exports = mergeConfig(getDefaultConfig(path.resolve(__dirname, '../..')), {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: [],
    resolveRequest,
  },
  transformer: {assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry'},
  serializer: {getModulesRunBeforeMainModule: () => []},
});
