const { metroConfigFor } = require("../../config/metro");

module.exports = metroConfigFor(__dirname);
