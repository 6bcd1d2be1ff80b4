const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** Returns the Metro configuration that both project roots, the app and dev/, share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.sourceExts.push("sql");
  return withNativeWind(config, {
    input: path.join(__dirname, "src/global.css"),
    configPath: path.join(__dirname, "tailwind.config.ts"),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
