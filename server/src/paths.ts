import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

// This file and the bundle, server/dist/cli.js, both stand two folders below the package's root.
const inPackage = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const BROWSER_DIR = inPackage("server/browser");
export const MIGRATIONS_DIR = inPackage("server/migrations");
export const SAMPLE_MEDIA_DIR = inPackage("server/sample-media");
export const OFFICE_DIR = inPackage("office/dist/web");
export const WEB_APP_DIR = inPackage("mobile/dist/web");

export const { version: VERSION } = JSON.parse(readFileSync(inPackage("package.json"), "utf8")) as {
  version: string;
};
