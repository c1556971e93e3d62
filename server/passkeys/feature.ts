import { passkeysApi } from "@samebar/core/passkeys/contract";
import type { Feature } from "../feature";
import { route } from "../http/route";
import { sweep } from "../jobs/job";
import { serveAssociationFiles } from "./association-files";
import { forgetExpiredChallenges } from "./challenges";
import { addPasskey, beginAddingPasskey, listPasskeys, removePasskey } from "./passkeys";
import { beginPasskeySignIn, signInWithPasskey } from "./sign-in";

export const passkeysFeature: Feature = {
  routes: [
    route(passkeysApi.mine, (ctx, { userId }) => listPasskeys(ctx.db, userId)),
    route(passkeysApi.beginAdding, (ctx, { userId }) => beginAddingPasskey(ctx, userId)),
    route(passkeysApi.add, (ctx, { userId, body }) => addPasskey(ctx, userId, body)),
    route(passkeysApi.remove, (ctx, { userId, params }) =>
      removePasskey(ctx, userId, params.passkeyId),
    ),
    route(passkeysApi.beginSignIn, (ctx, { ip }) => beginPasskeySignIn(ctx, ip)),
    route(passkeysApi.signIn, (ctx, { body }) => signInWithPasskey(ctx, body)),
  ],
  sweeps: [sweep("forget-expired-challenges", "hour", forgetExpiredChallenges)],
  pages: serveAssociationFiles,
};
