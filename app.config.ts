import type { ExpoConfig } from "expo/config";
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from "expo/config-plugins";

import type * as Theme from "./src/lib/theme";

// eslint-disable-next-line @typescript-eslint/no-require-imports -- Node needs the extension.
const { colors } = require("./src/lib/theme.ts") as typeof Theme;

const APPLICATION_ID = "app.halfrope";

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: "Halfrope",
  slug: "halfrope",
  scheme: "halfrope",
  version: "1.0.0",
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: colors.background,
  primaryColor: colors.accent,
  icon: "./assets/images/icon.png",
  android: {
    package: APPLICATION_ID,
    // A backup would copy the cloud account code, and stops at 25 MB.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/adaptive-icon-monochrome.png",
      backgroundColor: colors.background,
    },
    blockedPermissions: [
      "android.permission.ACTIVITY_RECOGNITION",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
    intentFilters: [
      {
        action: "VIEW",
        category: ["DEFAULT", "BROWSABLE"],
        // Messengers and mail apps often label a .climb.json attachment as octet-stream.
        data: [
          { scheme: "content", mimeType: "application/json" },
          { scheme: "content", mimeType: "application/octet-stream" },
        ],
      },
    ],
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: "Climb",
          CFBundleTypeRole: "Viewer",
          LSHandlerRank: "Alternate",
          LSItemContentTypes: ["public.json", "public.data"],
        },
      ],
    },
  },
  // The mods of an earlier plugin run later, so its values take precedence.
  plugins: [
    "./modules/recording-service/plugin.ts",
    [
      "expo-sensors",
      { motionPermission: "Halfrope reads the air pressure to measure how far you climb." },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Halfrope draws your climb on a map, and keeps recording while your phone is locked.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon:
          "./modules/recording-service/android/src/main/res/drawable-xxxhdpi/recording_notification_icon.png",
      },
    ],
    [
      "expo-audio",
      // The recording service keeps tones playing in the background.
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // iOS then hands over a copy of an opened file, which needs no security-scoped access.
    ["expo-file-system", { supportsOpeningDocumentsInPlace: false }],
    [
      "expo-splash-screen",
      { image: "./assets/images/splash.png", imageWidth: 200, backgroundColor: colors.background },
    ],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsApiKey }],
  ],
  extra: { hasGoogleMapsKey: Boolean(googleMapsApiKey) },
};

/** In a right-to-left locale, Android would mirror a chart's cursor and handles but not its SVG. */
const withLeftToRightLayout: ConfigPlugin = (baseConfig) =>
  withAndroidManifest(baseConfig, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:supportsRtl"] = "false";
    return modConfig;
  });

export default withLeftToRightLayout(config);
