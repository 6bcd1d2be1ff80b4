import path from "node:path";

import { getConfig, type ExpoConfig } from "expo/config";

const { exp } = getConfig(path.dirname(__dirname), { skipPlugins: true, isPublicConfig: true });

const config: ExpoConfig = {
  name: exp.name,
  slug: exp.slug,
  scheme: exp.scheme,
  version: exp.version,
  userInterfaceStyle: exp.userInterfaceStyle,
  platforms: ["android", "ios", "web"],
  web: { bundler: "metro", output: "single" },
};

export default config;
