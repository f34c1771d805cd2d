const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { IOSConfig } = require('expo/config-plugins');
const { assertSameMembers, findCaptures } = require('./support');

const WIDGET_ENTITLEMENTS = ['com.apple.security.application-groups', 'group.app.lendkeep'];
const APP_ENTITLEMENTS = [
  ...WIDGET_ENTITLEMENTS,
  'com.apple.developer.icloud-container-identifiers',
  'iCloud.app.lendkeep',
  'com.apple.developer.icloud-services',
  'CloudKit',
];

// expo-dev-launcher adds the local network text, and a build phase that removes it from release builds.
const USAGE_DESCRIPTIONS = ['NSCamera', 'NSContacts', 'NSPhotoLibrary', 'NSLocalNetwork'];

function readIosFile(projectDirectory, relativePath) {
  return fs.readFileSync(path.join(projectDirectory, 'ios', relativePath), 'utf8');
}

function checkEntitlements(projectDirectory) {
  const readKeysAndValues = (relativePath) =>
    findCaptures(readIosFile(projectDirectory, relativePath), /<(?:key|string)>(.*?)</g);
  assertSameMembers('app entitlements', readKeysAndValues('Lendkeep/Lendkeep.entitlements'), APP_ENTITLEMENTS);
  const widgetEntitlements = readKeysAndValues('.targets/LendkeepWidgets/generated.entitlements');
  assertSameMembers('widget entitlements', widgetEntitlements, WIDGET_ENTITLEMENTS);
}

function checkInfoPlist(projectDirectory) {
  const infoPlist = readIosFile(projectDirectory, 'Lendkeep/Info.plist');
  assertSameMembers('usage descriptions', findCaptures(infoPlist, /<key>(\w+)UsageDescription</g), USAGE_DESCRIPTIONS);
  assert(!infoPlist.includes('UIBackgroundModes'), 'Info.plist declares UIBackgroundModes');
  assert(infoPlist.includes('UIApplicationSceneManifest'), 'Info.plist lacks UIApplicationSceneManifest');
  assert(infoPlist.includes('<string>lendkeep</string>'), 'Info.plist lacks the URL scheme lendkeep');
}

function checkTargets(projectDirectory) {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
  const targetNames = IOSConfig.Target.getNativeTargets(project).map(([, target]) => target.name);
  assertSameMembers('targets', targetNames, ['Lendkeep', 'LendkeepWidgets']);

  const [appTargetId] = IOSConfig.Target.findNativeTargetByName(project, 'Lendkeep');
  const appSources = project.pbxSourcesBuildPhaseObj(appTargetId).files.map(({ comment }) => comment.split(' ')[0]);
  const intentSources = fs.readdirSync(path.join(projectDirectory, 'plugins/intents'));
  assertSameMembers('app target sources', appSources, ['AppDelegate.swift', ...intentSources]);

  const exceptionSets = Object.values(project.hash.project.objects.PBXFileSystemSynchronizedBuildFileExceptionSet);
  const sharedSources = exceptionSets.find(({ target }) => target === appTargetId)?.membershipExceptions ?? [];
  const sharedFileNames = fs.readdirSync(path.join(projectDirectory, 'targets/widget/_shared'));
  assertSameMembers(
    'widget sources in the app target',
    sharedSources.map((source) => path.basename(source)),
    sharedFileNames,
  );

  const embeddedProducts = Object.values(project.pbxBuildFileSection()).filter((value) => typeof value === 'string');
  assert(
    embeddedProducts.includes('LendkeepWidgets.appex in Embed Foundation Extensions'),
    'the app does not embed the widget',
  );
}

function checkIosProject(projectDirectory) {
  checkEntitlements(projectDirectory);
  checkInfoPlist(projectDirectory);
  checkTargets(projectDirectory);
}

module.exports = { checkIosProject };
