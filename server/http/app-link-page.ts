import { formatShareCode, shareCode } from "@samebar/core/text/share-code";
import type { FastifyInstance } from "fastify";
import { html } from "./html";
import { sendPage } from "./page";

interface AppLink {
  /** The link is `/<kind>/<code>`, in the app and on the web alike. */
  kind: "join" | "refer";
  title: string;
  /** Where in the app to type the code. */
  howToUse: string;
}

/** What a link shows on a device without the app. It looks nothing up, so it gives no code away. */
export function serveAppLinkPage(app: FastifyInstance, { kind, title, howToUse }: AppLink): void {
  app.get<{ Params: { code: string } }>(`/${kind}/:code`, ({ params }, reply) => {
    const { data: code } = shareCode.safeParse(params.code);
    if (!code)
      return sendPage(
        reply.code(404),
        "This link is incomplete",
        html`<p>Ask whoever sent it to share it again.</p>`,
      );
    return sendPage(
      reply,
      title,
      html`<p>Samebar gives a crew one workout, with each member's own weights, trained live.</p>
        <a class="button" href="samebar://${kind}/${code}">Open in Samebar</a>
        <p class="muted">No app yet? Install Samebar, then ${howToUse}:</p>
        <p class="code">${formatShareCode(code)}</p>`,
    );
  });
}
