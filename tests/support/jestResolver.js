const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

function selectReactNativeEntry(manifest) {
  return {...manifest, main: manifest['react-native'] ?? manifest.main};
}

function getResolverOverrides(request) {
  // The package declares only the "import" export condition.
  if (request.startsWith('@solar-icons/')) return {conditions: ['import']};
  // Metro selects the "react-native" entry too. The CommonJS build contains no worklets.
  if (request.startsWith('react-native-gesture-handler')) {
    return {packageFilter: selectReactNativeEntry};
  }
  return {};
}

module.exports = (request, options) =>
  resolveWithReanimated(request, {...options, ...getResolverOverrides(request)});
