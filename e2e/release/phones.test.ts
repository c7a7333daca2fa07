import { cpSync, readFileSync, symlinkSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { MEMORY_ORIGIN } from "../../mobile/src/lib/api/memory/orders";
import { filesUnder } from "../../scripts/build.js";
import { MOBILE, ROOT, runExpo } from "../../scripts/commands.js";
import { expoEnvironment } from "../../scripts/phone.js";
import { exec, scratchFolder } from "./support";

const MAX_HERMES_BYTES = 5_000_000;
const SERVER = "https://tickets.example.com";

const env = {
  ...process.env,
  // Vitest's own "test" would change how Babel and Expo behave.
  NODE_ENV: undefined,
  EXPO_NO_DOTENV: "1",
  EXPO_PUBLIC_API_URL: SERVER,
  IOS_APP_ID: "ABCDE12345.com.example.tickets",
  ANDROID_PACKAGE: "com.example.tickets",
};

const bundlesUnder = (folder, extension) =>
  filesUnder(folder)
    .filter((file) => file.endsWith(extension))
    .map((file) => readFileSync(file));

/** Bundles the one module that holds the address, with the command that Xcode and Gradle run. */
async function bundleAddress(address) {
  const output = join(scratchFolder(), "main.jsbundle");
  const command = [join(ROOT, "node_modules/expo/bin/cli"), "export:embed", "--dev", "false"];
  const files = [
    "--entry-file",
    join(MOBILE, "src/lib/device/server-url.ts"),
    "--bundle-output",
    output,
  ];
  await exec(process.execPath, [...command, "--platform", "ios", ...files], {
    cwd: MOBILE,
    env: { ...env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_PUBLIC_API_URL: address },
  });
  return readFileSync(output, "utf8");
}

test("both phones' bundles compile, are small, and hold no in-memory Api", async () => {
  // Expo writes only inside the project.
  const output = join(MOBILE, "dist/phones");
  // As in Gradle's release build, the source map takes the debug tables out of the bytecode.
  const options = ["--platform=ios", "--platform=android", "--source-maps"];
  await runExpo(["export", ...options, "--output-dir", output], { env });
  const bundles = bundlesUnder(output, ".hbc");
  expect(bundles).toHaveLength(2);
  for (const bundle of bundles) {
    expect(bundle.length).toBeLessThanOrEqual(MAX_HERMES_BYTES);
    // The first shows that a text can be found in bytecode at all.
    expect([bundle.includes(SERVER), bundle.includes(MEMORY_ORIGIN)]).toEqual([true, false]);
  }
});

test("the web bundle holds no in-memory Api, and no server's address", () => {
  const code = bundlesUnder(join(MOBILE, "dist/web"), ".js").join("\n");
  const found = ["repasse.session", MEMORY_ORIGIN, "127.0.0.1:4000"].filter((text) =>
    code.includes(text),
  );
  expect(found).toEqual(["repasse.session"]);
});

test("a bundle names the server that it was built for, whatever Metro has cached", async () => {
  for (const address of [SERVER, "https://other.example.com"]) {
    expect((await bundleAddress(address)).match(/https:[/\w]+\.example\.com/g)).toEqual([address]);
  }
});

test.each(["", "http://127.0.0.1:4000"])("a release build refuses the address '%s'", (address) =>
  expect(bundleAddress(address)).rejects.toThrow("A release build needs EXPO_PUBLIC_API_URL"),
);

test("prebuild writes both projects, with app links, scenes and no needless permission", async () => {
  const cwd = scratchFolder();
  for (const path of ["app.config.ts", "package.json", "src/assets"]) {
    cpSync(join(MOBILE, path), join(cwd, path), { recursive: true });
  }
  symlinkSync(join(ROOT, "node_modules"), join(cwd, "node_modules"), "junction");
  await runExpo(["prebuild", "--no-install"], { cwd, env });
  const read = (path) => readFileSync(join(cwd, path), "utf8");

  const manifest = read("android/app/src/main/AndroidManifest.xml");
  const asked = manifest.match(/<uses-permission (?![^>]*"remove")[^>]*>/g);
  expect(asked).toEqual([expect.stringContaining("INTERNET")]);
  expect(manifest).toContain('android:host="tickets.example.com" android:pathPrefix="/e/"');
  expect(manifest).not.toContain("usesCleartextTraffic");
  expect(read("android/app/build.gradle")).toContain("applicationId 'com.example.tickets'");

  const plist = read("ios/Repasse/Info.plist");
  expect(plist.match(/\w+UsageDescription/g)).toEqual(["NSPhotoLibraryAddUsageDescription"]);
  expect(read("ios/Repasse/Supporting/pt-BR.lproj/InfoPlist.strings")).toMatch(
    /NSPhotoLibraryAddUsageDescription"? = "Para salvar/,
  );
  expect(plist).toMatch(/UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/);
  expect(read("ios/Repasse/AppDelegate.swift")).toContain("ExpoReactNativeFactoryProvider");
  expect(plist).toMatch(/UIViewControllerBasedStatusBarAppearance<\/key>\s*<true\/>/);
  expect(read("ios/Repasse/Repasse.entitlements")).toContain("applinks:tickets.example.com");
  expect(read("ios/Repasse.xcodeproj/project.pbxproj")).toMatch(
    /PRODUCT_BUNDLE_IDENTIFIER = "?com\.example\.tickets"?;/,
  );
});

test.each([
  [{}, undefined],
  [{ EXPO_OFFLINE: "1" }, "1"],
])("`npm run phone` lets Expo sign in unless told not to: %j", (own, EXPO_OFFLINE) => {
  // The key must be there even when it has no value, to override the launcher's default.
  expect(expoEnvironment("http://192.168.0.12:4000", own)).toStrictEqual({
    EXPO_OFFLINE,
    EXPO_NO_DEPENDENCY_VALIDATION: "1",
    EXPO_PUBLIC_API_URL: "http://192.168.0.12:4000",
    REACT_NATIVE_PACKAGER_HOSTNAME: "192.168.0.12",
  });
});
