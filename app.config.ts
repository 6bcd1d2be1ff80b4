import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Halfrope",
  slug: "halfrope",
  scheme: "halfrope",
  version: "1.0.0",
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  android: { package: "app.halfrope" },
  ios: { bundleIdentifier: "app.halfrope" },
};

export default config;
