import { TRIAL_DAYS } from "@samebar/core/plans/timeline";
import { formatShareCode, shareCode } from "@samebar/core/text/share-code";
import type { FastifyInstance } from "fastify";
import { html } from "../http/html";
import { sendPage } from "../http/page";

/** Where a referral link leads on a phone without the app. It tells nobody whose code it is. */
export function serveLandingPage(app: FastifyInstance): void {
  app.get<{ Params: { code: string } }>("/refer/:code", ({ params }, reply) => {
    const { data: code } = shareCode.safeParse(params.code);
    if (!code) {
      const advice = html`<p>It may have been cut short. Ask your friend to send it again.</p>`;
      return sendPage(reply.code(404), "This link leads nowhere", advice);
    }
    return sendPage(
      reply,
      "Lift with your friends",
      html`<p>
          Samebar gives your crew one workout and each of you your own weights. Everything is free
          for your first ${TRIAL_DAYS} days.
        </p>
        <a class="button" href="samebar://refer/${code}">Open Samebar</a>
        <p class="muted">No app yet? Install Samebar, and enter this code when you sign up:</p>
        <p class="code">${formatShareCode(code)}</p>`,
    );
  });
}
