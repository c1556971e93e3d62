import { html } from "@samebar/server/http/html";
import { sendPage } from "@samebar/server/http/page";
import { fastify } from "fastify";
import { LOOPBACK } from "../../loopback";
import type { Inbox } from "./inbox";

const MAILS_LISTED = 30;

/** Shows the inbox in a browser, newest first. */
export async function startInboxPage({ mails }: Inbox, port: number) {
  const app = fastify({ forceCloseConnections: true });

  app.get("/", (_request, reply) => {
    const rows = mails
      .slice(-MAILS_LISTED)
      .reverse()
      .map(
        ({ messageId = "", subject = "", to, date }) =>
          html`<p>
            <a href="/mail?id=${encodeURIComponent(messageId)}">${subject}</a><br /><span
              class="muted"
              >${to} · ${date?.toLocaleTimeString() ?? ""}</span
            >
          </p>`,
      );
    const content =
      rows.length > 0
        ? html`${rows}`
        : html`<p class="muted">No mail yet. Ask for a sign-in code in the app.</p>`;
    return sendPage(reply.header("refresh", 2), "Inbox", content);
  });

  app.get<{ Querystring: { id: string } }>("/mail", ({ query }, reply) => {
    const body = mails.find(({ messageId }) => messageId === query.id)?.html;
    return body ? reply.type("text/html; charset=utf-8").send(body) : reply.redirect("/");
  });

  await app.listen({ host: LOOPBACK, port });
  return { close: () => app.close() };
}
