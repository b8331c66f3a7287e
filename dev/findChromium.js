const which = require('which');

/** Returns CHROMIUM_PATH, or the path of `chromium` on PATH. */
function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

module.exports = { findChromium };
