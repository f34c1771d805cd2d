const fs = require('node:fs');
const path = require('node:path');

function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = directories.flatMap((directory) =>
    ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => fs.existsSync(candidate));
  if (!executablePath) throw new Error('chromium is not on PATH and CHROMIUM_PATH is not set');
  return executablePath;
}

const LAUNCH_OPTIONS = { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };

module.exports = { LAUNCH_OPTIONS };
