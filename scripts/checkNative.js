// Checks what can be checked without Xcode or the Android SDK. Arguments select checks: `bundles`, `projects`, `syntax`.

const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { checkBundles } = require('./native/checkBundles');
const { checkProjects } = require('./native/checkProjects');
const { checkSyntax } = require('./native/checkSyntax');

const CHECKS_BY_NAME = { syntax: checkSyntax, projects: checkProjects, bundles: checkBundles };

async function runCheck(name) {
  const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), `lendkeep-${name}-`));
  try {
    console.log(`PASS ${name}: ${await CHECKS_BY_NAME[name](temporaryDirectory)}`);
  } catch (error) {
    console.error(`FAIL ${name}: ${error.message}`);
    process.exitCode = 1;
  } finally {
    fs.rmSync(temporaryDirectory, { recursive: true });
  }
}

async function runChecks(requestedNames) {
  const allNames = Object.keys(CHECKS_BY_NAME);
  const unknownName = requestedNames.find((name) => !allNames.includes(name));
  if (unknownName) throw new RangeError(`check ${unknownName} is not one of ${allNames.join(', ')}`);
  for (const name of requestedNames.length > 0 ? requestedNames : allNames) await runCheck(name);
}

runChecks(process.argv.slice(2));
