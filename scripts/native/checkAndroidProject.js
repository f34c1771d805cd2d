const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');
const { AndroidConfig, XML } = require('expo/config-plugins');
const { dependencies } = require('../../package.json');
const { assertSameMembers, findCaptures } = require('./support');

// Gradle also merges the manifests of Maven libraries, such as Play Billing's, which only a real build has.
const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_CONTACTS',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

async function readManifest(manifestPath) {
  return (await XML.readXMLAsync({ path: manifestPath })).manifest;
}

function readLibraryManifests(projectDirectory) {
  const libraryDirectories = [
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
    ...fs.readdirSync(path.join(projectDirectory, 'modules')).map((name) => `modules/${name}`),
  ];
  const manifestPaths = libraryDirectories
    .map((directory) => path.join(projectDirectory, directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  return Promise.all(manifestPaths.map(readManifest));
}

function checkPermissions(manifests) {
  const elements = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
  const blockedNames = elements.filter(({ $ }) => $['tools:node'] === 'remove').map(({ $ }) => $['android:name']);
  const grantedNames = elements.map(({ $ }) => $['android:name']).filter((name) => !blockedNames.includes(name));
  assertSameMembers('Android permissions', grantedNames, EXPECTED_PERMISSIONS);
}

function checkShortcuts(manifest, readXmlResource, packageName) {
  const mainActivity = AndroidConfig.Manifest.getMainActivityOrThrow({ manifest });
  const metadata = mainActivity['meta-data']?.find(({ $ }) => $['android:name'] === 'android.app.shortcuts');
  assert(metadata, 'MainActivity lacks the android.app.shortcuts metadata');

  const shortcutsXml = readXmlResource(metadata.$['android:resource']);
  const findAttributes = (name) => findCaptures(shortcutsXml, new RegExp(`android:${name}="(.*?)"`, 'g'));
  assertSameMembers('shortcut links', findAttributes('data'), [
    'lendkeep://add',
    'lendkeep://overdue',
    'lendkeep://balance',
  ]);
  assertSameMembers('shortcut packages', findAttributes('targetPackage'), [packageName]);
  assertSameMembers('shortcut classes', findAttributes('targetClass'), [`${packageName}.MainActivity`]);
}

function checkWidgets(application, readXmlResource) {
  const receiverNames = application.receiver.map(({ $ }) => $['android:name']);
  assertSameMembers('widget receivers', receiverNames, ['.widget.Counts', '.widget.NextDue']);
  for (const receiver of application.receiver) {
    const resource = receiver['meta-data'][0].$['android:resource'];
    assert(readXmlResource(resource).includes('updatePeriodMillis="1800000"'), `${resource} has no 30-minute update`);
  }
}

function checkBackupRules(application, readXmlResource) {
  for (const attribute of ['android:fullBackupContent', 'android:dataExtractionRules']) {
    const resource = application.$[attribute];
    const excludesPhotos = resource && readXmlResource(resource).includes('<exclude domain="file" path="photos" />');
    assert(excludesPhotos, `${attribute} does not exclude photos`);
  }
}

function checkAccentColor(readXmlResource) {
  for (const resource of ['@values/styles', '@values/colors', '@values-night/colors']) {
    assert(readXmlResource(resource).includes('name="colorAccent"'), `${resource} lacks colorAccent`);
  }
}

async function checkAndroidProject(projectDirectory) {
  const mainDirectory = path.join(projectDirectory, 'android/app/src/main');
  const readXmlResource = (resource) =>
    fs.readFileSync(path.join(mainDirectory, 'res', `${resource.slice(1)}.xml`), 'utf8');
  const manifest = await readManifest(path.join(mainDirectory, 'AndroidManifest.xml'));
  const [application] = manifest.application;

  checkPermissions([manifest, ...(await readLibraryManifests(projectDirectory))]);
  checkShortcuts(manifest, readXmlResource, await AndroidConfig.Package.getApplicationIdAsync(projectDirectory));
  checkWidgets(application, readXmlResource);
  checkBackupRules(application, readXmlResource);
  checkAccentColor(readXmlResource);
}

module.exports = { checkAndroidProject };
