const fs = require('node:fs');
const path = require('node:path');
const { IOSConfig } = require('expo/config-plugins');

/** Adds the Swift files in plugins/intents to the app target. Xcode does not extract App Intents from a pod. */
module.exports = function withAppIntents(config) {
  const sourceDirectory = path.join(config._internal.projectRoot, 'plugins/intents');
  const fileNames = fs.readdirSync(sourceDirectory).filter((fileName) => fileName.endsWith('.swift'));
  return fileNames.reduce((nextConfig, filePath) => {
    const contents = fs.readFileSync(path.join(sourceDirectory, filePath), 'utf8');
    return IOSConfig.XcodeProjectFile.withBuildSourceFile(nextConfig, { filePath, contents, overwrite: true });
  }, config);
};
