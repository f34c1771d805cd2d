const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');

/** Runs the Expo CLI offline. The error of a failed run includes its standard error. */
function runExpo(args, projectDirectory) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env,
    stdio: 'pipe',
  });
}

/** Returns the absolute paths of the files under `directory` whose relative path matches `pattern`. */
function listFiles(directory, pattern) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((relativePath) => pattern.test(relativePath))
    .map((relativePath) => path.join(directory, relativePath));
}

/** Returns the first capture group of each match of the global `pattern`. */
function findCaptures(text, pattern) {
  return Array.from(text.matchAll(pattern), (match) => match[1]);
}

/** Compares two lists as sets, and names the differences. */
function assertSameMembers(subject, actual, expected) {
  const missing = expected.filter((value) => !actual.includes(value));
  const unexpected = [...new Set(actual)].filter((value) => !expected.includes(value));
  assert(missing.length + unexpected.length === 0, `${subject}: missing [${missing}], unexpected [${unexpected}]`);
}

module.exports = { REPOSITORY_DIRECTORY, runExpo, listFiles, findCaptures, assertSameMembers };
