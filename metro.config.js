const { availableParallelism } = require('node:os');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// SQLite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
// By default Metro leaves a core idle, which on two cores is half.
config.maxWorkers = Math.min(availableParallelism(), 6);

module.exports = config;
