const path = require("node:path");
const { getSentryExpoConfig } = require("@sentry/react-native/metro");

const config = getSentryExpoConfig(__dirname);

// The server is a separate package with its own node_modules.
const serverDirectoryPattern = path
  .join(__dirname, "server", path.sep)
  .replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");
config.resolver.blockList = [config.resolver.blockList, new RegExp(`^${serverDirectoryPattern}`)].flat();

module.exports = config;
