import type { Routes } from "../http/routes";

/** The files by which iOS and Android let the installed app open our event links. */
export const appLinkRoutes: Routes = async (app, { context }) => {
  const { IOS_APP_ID, ANDROID_PACKAGE, ANDROID_CERT_SHA256 } = context.settings;

  if (IOS_APP_ID) {
    app.get("/.well-known/apple-app-site-association", async () => ({
      applinks: { details: [{ appIDs: [IOS_APP_ID], components: [{ "/": "/e/*" }] }] },
    }));
  }

  if (ANDROID_PACKAGE && ANDROID_CERT_SHA256) {
    app.get("/.well-known/assetlinks.json", async () => [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256,
        },
      },
    ]);
  }
};
