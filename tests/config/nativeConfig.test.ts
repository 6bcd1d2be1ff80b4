import { execFileSync } from "node:child_process";
import { globSync, readFileSync } from "node:fs";

function runJsonCommand(commandArguments, environment = {}) {
  const output = execFileSync("npx", [...commandArguments, "--json"], {
    env: { ...process.env, EXPO_OFFLINE: "1", GOOGLE_MAPS_API_KEY: "", ...environment },
  });
  return JSON.parse(output);
}

function introspectConfig(environment) {
  const config = runJsonCommand(["expo", "config", "--type", "introspect"], environment);
  const { android, ios } = config._internal.modResults;
  const { manifest } = android.manifest;
  return { extra: config.extra, manifest, application: manifest.application[0], ...ios };
}

function getAndroidName(element) {
  return element.$["android:name"];
}

let config;

beforeAll(() => {
  config = introspectConfig();
});

describe("Android", () => {
  test("requests exactly the permissions that the app uses", () => {
    const requested = config.manifest["uses-permission"].filter(({ $ }) => !$["tools:node"]);

    expect(requested.map(getAndroidName).sort()).toEqual([
      "android.permission.ACCESS_COARSE_LOCATION",
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.FOREGROUND_SERVICE",
      "android.permission.FOREGROUND_SERVICE_HEALTH",
      "android.permission.FOREGROUND_SERVICE_LOCATION",
      "android.permission.HIGH_SAMPLING_RATE_SENSORS",
      "android.permission.INTERNET",
      "android.permission.MODIFY_AUDIO_SETTINGS",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.VIBRATE",
      "android.permission.WAKE_LOCK",
    ]);
  });

  test("requests or blocks each permission that a library's manifest adds", () => {
    const declaredNames = config.manifest["uses-permission"].map(getAndroidName);
    const libraryNames = globSync("node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml")
      .flatMap((path) => [...readFileSync(path, "utf8").matchAll(/<uses-permission[^"]*"(.+?)"/g)])
      .map((match) => match[1]);

    expect(libraryNames).toContain("android.permission.ACTIVITY_RECOGNITION");
    expect(libraryNames.filter((name) => !declaredNames.includes(name))).toEqual([]);
  });

  test("declares exactly the foreground service and the accessibility service", () => {
    expect(config.application.service.map(({ $ }) => $)).toEqual([
      {
        "android:name": "app.halfrope.recording.RecordingForegroundService",
        "android:exported": "false",
        "android:foregroundServiceType": "health",
        "android:stopWithTask": "true",
      },
      {
        "android:name": "app.halfrope.recording.VolumeKeyService",
        "android:exported": "true",
        "android:label": "@string/volume_key_service_label",
        "android:permission": "android.permission.BIND_ACCESSIBILITY_SERVICE",
      },
    ]);
  });

  test("gives the accessibility service key events and no screen content", () => {
    const path = "modules/recording-service/android/src/main/res/xml/volume_key_service.xml";

    expect(readFileSync(path, "utf8").match(/android:\w+=".+?"/g)).toEqual([
      'android:accessibilityFeedbackType="feedbackGeneric"',
      'android:accessibilityFlags="flagRequestFilterKeyEvents"',
      'android:canRequestFilterKeyEvents="true"',
      'android:canRetrieveWindowContent="false"',
      'android:description="@string/volume_key_service_description"',
    ]);
  });

  test("turns backup off", () => {
    expect(config.application.$["android:allowBackup"]).toBe("false");
  });

  test("keeps the Activity when a Bluetooth remote connects or the text size changes", () => {
    const changes = config.application.activity[0].$["android:configChanges"].split("|");

    expect(changes).toEqual(
      expect.arrayContaining([
        "keyboard",
        "keyboardHidden",
        "navigation",
        "touchscreen",
        "fontScale",
      ]),
    );
  });

  test("lays out left to right in every locale", () => {
    expect(config.application.$["android:supportsRtl"]).toBe("false");
  });

  test("opens halfrope links, JSON files and octet-stream files", () => {
    const filters = config.application.activity[0]["intent-filter"];

    expect(filters.flatMap((filter) => filter.data ?? []).map(({ $ }) => $)).toEqual(
      expect.arrayContaining([
        { "android:scheme": "halfrope" },
        { "android:scheme": "content", "android:mimeType": "application/json" },
        { "android:scheme": "content", "android:mimeType": "application/octet-stream" },
      ]),
    );
  });

  test("has no Google Maps key by default", () => {
    expect(config.extra.hasGoogleMapsKey).toBe(false);
  });

  test("takes the Google Maps key from GOOGLE_MAPS_API_KEY", () => {
    const { application, extra } = introspectConfig({ GOOGLE_MAPS_API_KEY: "test-key" });

    expect(extra.hasGoogleMapsKey).toBe(true);
    expect(application["meta-data"]).toContainEqual({
      $: { "android:name": "com.google.android.geo.API_KEY", "android:value": "test-key" },
    });
  });
});

describe("iOS", () => {
  test("has exactly the audio and location background modes", () => {
    expect(config.infoPlist.UIBackgroundModes).toEqual(["audio", "location"]);
  });

  test("has usage descriptions only for what the app uses", () => {
    const usageKeys = Object.keys(config.infoPlist).filter((key) => key.includes("UsageDesc"));

    expect(usageKeys.sort()).toEqual([
      // expo-dev-client removes this key from a release build.
      "NSLocalNetworkUsageDescription",
      "NSLocationWhenInUseUsageDescription",
      "NSMotionUsageDescription",
    ]);
  });

  test("opens copies of JSON and untyped files", () => {
    expect(config.infoPlist).toMatchObject({
      CFBundleDocumentTypes: [{ LSItemContentTypes: ["public.json", "public.data"] }],
      LSSupportsOpeningDocumentsInPlace: false,
    });
  });
});

test.each([
  [
    "android",
    { projects: [{ modules: [{ classifier: "app.halfrope.recording.RecordingServiceModule" }] }] },
  ],
  [
    "apple",
    { pods: [{ podName: "RecordingService" }], modules: [{ class: "RecordingServiceModule" }] },
  ],
])("autolinking finds the native module for %s", (platform, expected) => {
  const { modules } = runJsonCommand([
    "expo-modules-autolinking",
    "resolve",
    "--platform",
    platform,
  ]);

  expect(modules.find(({ packageName }) => packageName === "recording-service")).toMatchObject(
    expected,
  );
});
