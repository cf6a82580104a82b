import { Router } from "express";
import type { Config } from "../config.ts";

/** Serves the files with which iOS and Android verify that the app may open booking links. */
export function createAppLinkRouter({ iosAppId, androidApp }: Config): Router {
  const router = Router();
  if (iosAppId) {
    router.get("/apple-app-site-association", (_request, response) => {
      response.json({
        applinks: { details: [{ appIDs: [iosAppId], components: [{ "/": "/book/*" }] }] },
      });
    });
  }
  if (androidApp) {
    router.get("/assetlinks.json", (_request, response) => {
      response.json([
        {
          relation: ["delegate_permission/common.handle_all_urls"],
          target: {
            namespace: "android_app",
            package_name: androidApp.packageName,
            sha256_cert_fingerprints: androidApp.fingerprints,
          },
        },
      ]);
    });
  }
  return router;
}
