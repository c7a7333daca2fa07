import type { ExpoConfig } from "expo/config";

const INK = "#0C0C1B";
const PLACEHOLDER_ID = "com.example.repasse";

const PHOTO_PURPOSE = {
  en: "To save your “I'm going!” image to your photos.",
  "pt-BR": "Para salvar a sua imagem “Eu vou!” nas suas fotos.",
};

const image = (name: string) => `./src/assets/images/${name}.png`;

/** The server's host, if it is one that event links and release builds can use. */
function secureHost(): string | undefined {
  const address = process.env.EXPO_PUBLIC_API_URL ?? "";
  if (/^https:\/\/[\w.-]+(:\d+)?\/?$/.test(address)) return new URL(address).hostname;
  // The web app calls the origin that served it, so its build needs no address.
  if (process.env.NODE_ENV !== "production" || process.env.WEB_ONLY) return undefined;
  throw new Error(
    "A release build needs EXPO_PUBLIC_API_URL to be the server's https address, with no path.",
  );
}

// A function, because Expo loads this file before it has set NODE_ENV and read `.env`.
export default function appConfig(): ExpoConfig {
  const host = secureHost();
  const buildNumber = process.env.BUILD_NUMBER || "1";
  // The server's setting of the same name: the team id, a dot and the bundle identifier.
  const [, appleTeamId, bundleIdentifier] =
    /^(?:([A-Z0-9]{10})\.)?(.+)$/.exec(process.env.IOS_APP_ID || PLACEHOLDER_ID) ?? [];

  return {
    name: "Repasse",
    slug: "repasse",
    description: "Concert tickets from fan to fan",
    scheme: "repasse",
    orientation: "portrait",
    icon: image("icon"),
    ios: {
      appleTeamId,
      bundleIdentifier,
      buildNumber,
      associatedDomains: host ? [`applinks:${host}`] : [],
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        // Each screen then chooses the bar's style: see components/ScreenStatusBar.
        UIViewControllerBasedStatusBarAppearance: true,
        // Without this text, "Save Image" in the share sheet closes the app.
        NSPhotoLibraryAddUsageDescription: PHOTO_PURPOSE.en,
      },
    },
    android: {
      package: process.env.ANDROID_PACKAGE || PLACEHOLDER_ID,
      versionCode: Number(buildNumber),
      adaptiveIcon: {
        foregroundImage: image("adaptive-icon"),
        monochromeImage: image("monochrome-icon"),
        backgroundColor: INK,
      },
      // A backup would keep a user's cached orders after they signed out or deleted the account.
      allowBackup: false,
      // The template and the libraries ask for these; the app uses none of them.
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.VIBRATE",
        "android.permission.USE_BIOMETRIC",
        "android.permission.USE_FINGERPRINT",
      ],
      intentFilters: host
        ? [
            {
              action: "VIEW",
              autoVerify: true,
              category: ["BROWSABLE", "DEFAULT"],
              data: [{ scheme: "https", host, pathPrefix: "/e/" }],
            },
          ]
        : [],
    },
    locales: Object.fromEntries(
      Object.entries(PHOTO_PURPOSE).map(([language, text]) => [
        language,
        { ios: { NSPhotoLibraryAddUsageDescription: text } },
      ]),
    ),
    web: { bundler: "metro", output: "single", favicon: image("favicon") },
    plugins: [
      // An app built with Xcode 27 stops at launch without the scene life cycle.
      ["expo-build-properties", { ios: { enableSceneSupport: true } }],
      [
        "expo-splash-screen",
        { image: image("splash"), imageWidth: 160, backgroundColor: "#FFFFFF" },
      ],
      ["expo-secure-store", { faceIDPermission: false }],
      // Screens read the language as they are built, so Android must rebuild them when it changes.
      [
        "expo-localization",
        { supportedLocales: ["en", "pt-BR"], allowDynamicLocaleChangesAndroid: false },
      ],
    ],
  };
}
