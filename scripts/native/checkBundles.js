const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { listFiles, REPOSITORY_DIRECTORY, runExpo } = require('./support');

const MAX_BYTECODE_SIZE = 6_000_000;

// Metro writes source paths relative to the repository, with a leading slash.
const NON_PRODUCTION_SOURCE = /^\/(dev|tests|e2e|bench)\//;

function checkBundle(outputDirectory, platform) {
  const bundlePaths = listFiles(path.join(outputDirectory, '_expo/static/js', platform), /\.hbc$/);
  assert(bundlePaths.length === 1, `${platform} export has ${bundlePaths.length} Hermes bundles, expected 1`);

  const { sources } = JSON.parse(fs.readFileSync(`${bundlePaths[0]}.map`, 'utf8'));
  assert(sources.includes('/App.js'), `${platform} source map does not list /App.js`);
  const leakedSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
  assert(leakedSources.length === 0, `${platform} bundle contains ${leakedSources.join(', ')}`);

  const { size } = fs.statSync(bundlePaths[0]);
  assert(size <= MAX_BYTECODE_SIZE, `${platform} bytecode is ${size} bytes, above the limit of ${MAX_BYTECODE_SIZE}`);
  return `${platform} ${(size / 1_000_000).toFixed(2)} MB`;
}

/** Exports the production entry as Hermes bytecode for both platforms. */
function checkBundles(outputDirectory) {
  const platformArgs = ['--platform', 'ios', '--platform', 'android'];
  runExpo(['export', ...platformArgs, '--source-maps', '--output-dir', outputDirectory], REPOSITORY_DIRECTORY);
  return ['ios', 'android'].map((platform) => checkBundle(outputDirectory, platform)).join(', ');
}

module.exports = { checkBundles };
