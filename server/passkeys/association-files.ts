import type { FastifyInstance } from "fastify";
import type { Context } from "../context";

const PATHS_THAT_OPEN_THE_APP = ["/join/*", "/refer/*"];

/** Tells iOS and Android which apps may use this domain's passkeys and open its links. */
export function serveAssociationFiles(app: FastifyInstance, ctx: Context): void {
  const { appleIds, androidPackage, androidFingerprints } = ctx.settings.apps;

  app.get("/.well-known/apple-app-site-association", () => ({
    webcredentials: { apps: appleIds },
    applinks: {
      details: [
        { appIDs: appleIds, components: PATHS_THAT_OPEN_THE_APP.map((path) => ({ "/": path })) },
      ],
    },
  }));

  const androidApp = {
    relation: [
      "delegate_permission/common.handle_all_urls",
      "delegate_permission/common.get_login_creds",
    ],
    target: {
      namespace: "android_app",
      package_name: androidPackage,
      sha256_cert_fingerprints: androidFingerprints.map((fingerprint) => fingerprint.toUpperCase()),
    },
  };
  app.get("/.well-known/assetlinks.json", () => (androidPackage ? [androidApp] : []));
}
