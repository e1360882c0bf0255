const { expo: releaseConfig } = require('../app.json');

// Expo resolves asset paths against the project root, which for this config is dev/.
const baseConfig = JSON.parse(
  JSON.stringify(releaseConfig).replaceAll('"./assets/', '"../assets/'),
);

// Its own identifiers let a development build install beside the store app, with its own database.
module.exports = {
  ...baseConfig,
  name: `${baseConfig.name} Dev`,
  scheme: `${baseConfig.scheme}-dev`,
  platforms: [...baseConfig.platforms, 'web'],
  // Expo resolves a relative favicon path against the working directory instead.
  web: { name: baseConfig.name, favicon: require.resolve('../assets/images/favicon.png') },
  ios: { ...baseConfig.ios, bundleIdentifier: `${baseConfig.ios.bundleIdentifier}.dev` },
  android: {
    ...baseConfig.android,
    package: `${baseConfig.android.package}.dev`,
    // A development build loads its bundle from Metro over the network.
    blockedPermissions: baseConfig.android.blockedPermissions.filter(
      (permission) => permission !== 'android.permission.INTERNET',
    ),
  },
};
