const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// Stops a phone release at build time; it would otherwise install, and then throw at launch.
config.transformer.getTransformOptions = (entryPoints, options, getDependencies) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  const isPhoneRelease = !options.dev && ['android', 'ios'].includes(options.platform);
  if (isPhoneRelease && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL=${apiUrl} must start with https:// in a release build`);
  }
  return getTransformOptions(entryPoints, options, getDependencies);
};

module.exports = config;
