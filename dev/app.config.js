const { expo: releaseConfig } = require('../app.json');

module.exports = {
  ...releaseConfig,
  platforms: [...releaseConfig.platforms, 'web'],
  android: {
    ...releaseConfig.android,
    // A development build loads its bundle from Metro over the network.
    blockedPermissions: releaseConfig.android.blockedPermissions.filter(
      (permission) => permission !== 'android.permission.INTERNET',
    ),
  },
};
