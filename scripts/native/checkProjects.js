const fs = require('node:fs');
const path = require('node:path');
const { checkAndroidProject } = require('./checkAndroidProject');
const { checkIosProject } = require('./checkIosProject');
const { REPOSITORY_DIRECTORY, runExpo } = require('./support');

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins', 'src/constants', 'targets'];

/** Runs prebuild on a copy, so that the checkout's ios/ and android/ are untouched, and checks both projects. */
async function checkProjects(projectDirectory) {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(REPOSITORY_DIRECTORY, input), path.join(projectDirectory, input), { recursive: true });
  }
  fs.symlinkSync(path.join(REPOSITORY_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], projectDirectory);

  checkIosProject(projectDirectory);
  await checkAndroidProject(projectDirectory);
  return 'targets, intents, widgets, shortcuts, backup rules, permissions and entitlements are as expected';
}

module.exports = { checkProjects };
