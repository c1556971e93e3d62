import { authApi, EMAIL_CODE, emailAddress, emailCode } from "@samebar/core/auth/contract";
import { checked, REFUSAL_STATUS } from "@samebar/core/contract/refusal";
import { DELETION_CONSEQUENCES } from "@samebar/core/deletion/consequences";
import { eq } from "drizzle-orm";
import type { FastifyInstance, FastifyReply } from "fastify";
import * as z from "zod";
import { redeemEmailCode, sendEmailCode } from "../auth/email-codes";
import type { Context } from "../context";
import { users } from "../db/tables/account";
import { html, type Html } from "../http/html";
import { sendPage } from "../http/page";
import { refusalFor } from "../refusals";
import { closeAccount } from "./close-account";

const PATH = "/delete-account";
const CONFIRM_PATH = `${PATH}/confirm`;
const TITLE = "Delete your account";

const confirmation = z.object({ email: emailAddress, code: emailCode });
const asTyped = z.object({ email: z.string() }).catch({ email: "" });

const problemLine = (problem?: string) =>
  problem && html`<p class="error" role="alert">${problem}</p>`;

const addressForm = (email: string, problem?: string) => html`
  <ul>
    ${Object.values(DELETION_CONSEQUENCES).map((consequence) => html`<li>${consequence}</li>`)}
  </ul>
  <form method="post" action="${PATH}">
    <label>
      E-mail address
      <input name="email" type="email" autocomplete="email" required value="${email}" />
    </label>
    ${problemLine(problem)}
    <button>Send me a code</button>
  </form>
  <p class="muted">To keep a copy, first open Settings in the app and export your data.</p>
`;

const codeForm = (email: string, problem?: string) => html`
  <p>We sent ${EMAIL_CODE.digits} digits to <strong>${email}</strong>. Deleting can't be undone.</p>
  <form method="post" action="${CONFIRM_PATH}">
    <input type="hidden" name="email" value="${email}" />
    <label>
      Code
      <input name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus />
    </label>
    ${problemLine(problem)}
    <button class="danger">Delete my account</button>
    <button class="secondary" formaction="${PATH}" formnovalidate>Send a new code</button>
  </form>
`;

/** Shows the form again, with what was typed and what was wrong with it. */
function askAgain(
  reply: FastifyReply,
  form: (email: string, problem: string) => Html,
  thrown: unknown,
) {
  const { code, message } = refusalFor(thrown, reply.log);
  const { email } = asTyped.parse(reply.request.body);
  return sendPage(reply.code(REFUSAL_STATUS[code]), TITLE, form(email, message));
}

/** Deletion for someone who no longer has the app. Only the code reveals whether there is an account. */
export function serveDeletionPage(app: FastifyInstance, ctx: Context): void {
  app.get(PATH, (_request, reply) => sendPage(reply, TITLE, addressForm("")));

  app.post(PATH, async ({ body, ip }, reply) => {
    try {
      const { email } = checked(authApi.requestCode.body, body);
      await sendEmailCode(ctx, { email, ip, purpose: "deletion" });
      return sendPage(reply, TITLE, codeForm(email));
    } catch (thrown) {
      return askAgain(reply, addressForm, thrown);
    }
  });

  app.post(CONFIRM_PATH, async ({ body, ip }, reply) => {
    try {
      const { email, code } = checked(confirmation, body);
      await redeemEmailCode(ctx, { email, code, ip, purpose: "deletion" });
      const [user] = await ctx.db
        .select({ id: users.id })
        .from(users)
        .where(eq(users.email, email));
      if (!user)
        return sendPage(reply, "Nothing to delete", html`<p>${email} has no Samebar account.</p>`);
      await closeAccount(ctx, user.id);
      return sendPage(
        reply,
        "Your account is deleted",
        html`<p>${DELETION_CONSEQUENCES.subscription}</p>`,
      );
    } catch (thrown) {
      return askAgain(reply, codeForm, thrown);
    }
  });
}
