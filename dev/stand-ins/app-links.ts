import type { Feature } from "@samebar/server/feature";

/** A phone opens invite and referral links in the app. This sends a browser there too. */
export function appLinksTo(appUrl: string): Feature {
  return {
    pages(app) {
      app.addHook("onRequest", async ({ url }, reply) => {
        if (/^\/(join|refer)\//.test(url)) await reply.redirect(appUrl + url);
      });
    },
  };
}
