import { accountApi } from "@samebar/core/account/contract";
import { deletionApi } from "@samebar/core/deletion/contract";
import { exportApi } from "@samebar/core/export/contract";
import { sendEmailCode } from "@samebar/server/auth/email-codes";
import { call, SIGNED_IN, visit } from "../entry";

export const entries = [
  call(accountApi.me, SIGNED_IN),
  call(accountApi.setUp, SIGNED_IN, (_, caller) => ({ body: caller.me })),
  call(accountApi.update, SIGNED_IN, () => ({ body: { name: "Renamed" } })),
  call(exportApi.sections, SIGNED_IN),
  call(exportApi.sessions, SIGNED_IN, () => ({ query: {} })),
  call(deletionApi.deleteAccount, SIGNED_IN),
  visit("GET /delete-account"),
  visit("POST /delete-account", (_, { email }) => ({ form: { email } })),
  visit("POST /delete-account/confirm", async ({ world }, { email }) => {
    await sendEmailCode(world.ctx, { email, purpose: "deletion", ip: "test" });
    return { form: { email, code: world.inbox.codeFor(email) } };
  }),
];
