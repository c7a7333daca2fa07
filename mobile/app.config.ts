import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Repasse",
  slug: "repasse",
  scheme: "repasse",
  orientation: "portrait",
  userInterfaceStyle: "light",
  web: { bundler: "metro", output: "single" },
};

export default config;
