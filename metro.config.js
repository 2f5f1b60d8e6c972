const {createHash} = require('node:crypto');
const {existsSync} = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const environmentPath = path.join(__dirname, '.env');
if (existsSync(environmentPath)) process.loadEnvFile(environmentPath);

// Babel inlines these values, so a change to either must invalidate the transform cache.
const cacheVersion = createHash('sha256')
  .update(JSON.stringify([process.env.CATALOG_BASE_URL, process.env.CATALOG_API_KEY]))
  .digest('hex');

module.exports = mergeConfig(getDefaultConfig(__dirname), {cacheVersion});
