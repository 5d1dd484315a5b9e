const { join } = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const { readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;

const DEBUG_SOURCE_SETS = ['debug', 'debugOptimized'];

// `replace` overrides the `remove` marker that `blockedPermissions` writes to the main manifest.
const INTERNET_PERMISSION = {
  $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'replace' },
};

/** Restores INTERNET in Android debug builds, which load their JavaScript from Metro. */
module.exports = function withDebugInternet(config) {
  return withDangerousMod(config, ['android', addInternetPermission]);
};

async function addInternetPermission(config) {
  for (const sourceSet of DEBUG_SOURCE_SETS) {
    const path = join(
      config.modRequest.platformProjectRoot,
      'app/src',
      sourceSet,
      'AndroidManifest.xml',
    );
    const { manifest } = await readAndroidManifestAsync(path);
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== INTERNET_PERMISSION.$['android:name'],
    );
    manifest['uses-permission'] = [...otherPermissions, INTERNET_PERMISSION];
    await writeAndroidManifestAsync(path, { manifest });
  }
  return config;
}
