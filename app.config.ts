import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const IDENTIFIER = "app.repmark";
const LIGHT_BACKGROUND = "#F5F3EE";
const DARK_BACKGROUND = "#131211";

/** React Native's template and libraries declare these. No feature uses them. */
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
];

// Expo sets NODE_ENV for a release build, which overrides an APP_ENV that is still exported in the shell.
const isDevelopment = process.env.APP_ENV === "development" && process.env.NODE_ENV !== "production";

function readSetting(name: string): string {
  const value = process.env[name] ?? "";
  if (value === "" && !isDevelopment) {
    throw new Error(`${name} is not set. A release build needs it.`);
  }
  return value;
}

function readUrlSetting(name: string): string {
  const url = readSetting(name);
  if (!url.startsWith("https://") && !isDevelopment) {
    throw new Error(`${name} must start with https:// in a release build, but is "${url}".`);
  }
  return url;
}

/** Uploads source maps and debug symbols during a native release build, with the token in `SENTRY_AUTH_TOKEN`. */
function getSentryPlugins(): NonNullable<ExpoConfig["plugins"]> {
  const project = process.env.SENTRY_PROJECT;
  return project ? [["@sentry/react-native/expo", { organization: readSetting("SENTRY_ORG"), project }]] : [];
}

const config: ExpoConfig = {
  name: "Repmark",
  slug: "repmark",
  version,
  scheme: IDENTIFIER,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: IDENTIFIER,
    icon: { light: "./assets/icon.png", dark: "./assets/icon-dark.png", tinted: "./assets/icon-tinted.png" },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: IDENTIFIER,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: "./assets/mark-light.png",
      monochromeImage: "./assets/mark-light.png",
      backgroundColor: LIGHT_BACKGROUND,
    },
  },
  plugins: [
    "expo-router",
    // The text is English. Android would otherwise mirror every layout for a right-to-left system language.
    ["expo-localization", { supportsRTL: false }],
    "expo-web-browser",
    "@react-native-community/datetimepicker",
    [
      "expo-camera",
      {
        cameraPermission: "Repmark uses the camera to read the barcodes of your food.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/mark-light.png",
        imageWidth: 240,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: "./assets/mark-dark.png", backgroundColor: DARK_BACKGROUND },
      },
    ],
    ...getSentryPlugins(),
  ],
  experiments: { typedRoutes: true },
  extra: {
    apiUrl: readUrlSetting("API_URL"),
    oidcIssuer: readUrlSetting("OIDC_ISSUER"),
    oidcClientId: readSetting("OIDC_CLIENT_ID"),
    sentryDsn: process.env.SENTRY_DSN,
  },
};

export default config;
