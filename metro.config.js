const { requireApiUrl } = require("./config/api-url");
const { metroConfigFor } = require("./config/metro");

module.exports = {
  ...metroConfigFor(__dirname),
  // The address is written into the code, so what was cached for another one must not be reused.
  // It is a getter so that only bundling needs the address, not every tool that loads this file.
  get cacheVersion() {
    return requireApiUrl();
  },
};
