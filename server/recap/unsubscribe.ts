import { id } from "@samebar/core/contract/fields";
import { eq } from "drizzle-orm";
import type { FastifyInstance, FastifyReply } from "fastify";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { users } from "../db/tables/account";
import { recaps } from "../db/tables/recap";
import { html } from "../http/html";
import { sendPage } from "../http/page";

interface WithToken {
  Params: { token: string };
}

export const unsubscribePath = (token: string) => `/unsubscribe/${token}`;

async function holderOf(db: Db, token: string): Promise<string | undefined> {
  if (!id.safeParse(token).success) return undefined;
  const [recap] = await db.select().from(recaps).where(eq(recaps.unsubscribeToken, token));
  return recap?.userId;
}

const sendDeadLink = (reply: FastifyReply) =>
  sendPage(
    reply.code(404),
    "This link doesn't work",
    html`<p>You can also switch the weekly recap off in the app, under Settings.</p>`,
  );

export function serveUnsubscribe(pages: FastifyInstance, { db, realtime }: Context): void {
  const path = unsubscribePath(":token");

  // Mail scanners open every link, so opening it only asks.
  pages.get<WithToken>(path, async ({ params }, reply) => {
    if (!(await holderOf(db, params.token))) return sendDeadLink(reply);
    return sendPage(
      reply,
      "Stop the weekly recap?",
      html`<p>You'll no longer get Monday's e-mail about your training.</p>
        <form method="post"><button>Unsubscribe</button></form>`,
    );
  });

  void pages.register((scope, _options, registered) => {
    // RFC 8058 lets a mail provider post either kind of form. The token alone matters.
    scope.addContentTypeParser(
      "multipart/form-data",
      { parseAs: "buffer" },
      (_request, _body, done) => done(null),
    );
    scope.post<WithToken>(path, async ({ params }, reply) => {
      const userId = await holderOf(db, params.token);
      if (!userId) return sendDeadLink(reply);
      await db.update(users).set({ recapOptIn: false }).where(eq(users.id, userId));
      realtime.refresh([userId], ["account"]);
      return sendPage(
        reply,
        "You're unsubscribed",
        html`<p>No more recaps. You can switch them on again in the app, under Settings.</p>`,
      );
    });
    registered();
  });
}
