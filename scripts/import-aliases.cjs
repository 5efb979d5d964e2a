// dependency-cruiser takes import aliases only in the shape of a webpack config.
const { join } = require("node:path");

module.exports = { resolve: { alias: { "@": join(__dirname, "../apps/mobile/src") } } };
