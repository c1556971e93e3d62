import { invitesApi } from "@samebar/core/invites/contract";
import type { Feature } from "../feature";
import { serveAppLinkPage } from "../http/app-link-page";
import { route } from "../http/route";
import { sweep } from "../jobs/job";
import { joinByCode, lookUpCode, shareCode } from "./codes";
import { forgetOldInvites, listSent, revoke } from "./invites";
import { accept, decline, invitePerson, listReceived } from "./personal";

export const invitesFeature: Feature = {
  routes: [
    route(invitesApi.sent, (ctx, { userId, params }) => listSent(ctx, userId, params.crewId)),
    route(invitesApi.revoke, (ctx, { userId, params }) =>
      revoke(ctx, userId, params.crewId, params.inviteId),
    ),
    route(invitesApi.invitePerson, (ctx, { userId, params, body }) =>
      invitePerson(ctx, userId, params.crewId, body.personId),
    ),
    route(invitesApi.received, (ctx, { userId }) => listReceived(ctx, userId)),
    route(invitesApi.accept, (ctx, { userId, params }) => accept(ctx, userId, params.inviteId)),
    route(invitesApi.decline, (ctx, { userId, params }) => decline(ctx, userId, params.inviteId)),
    route(invitesApi.shareCode, (ctx, { userId, params }) => shareCode(ctx, userId, params.crewId)),
    route(invitesApi.lookUpCode, (ctx, { userId, ip, params }) =>
      lookUpCode(ctx, { userId, ip, ...params }),
    ),
    route(invitesApi.join, (ctx, { userId, ip, body }) => joinByCode(ctx, { userId, ip, ...body })),
  ],
  pages: (app) =>
    serveAppLinkPage(app, {
      kind: "join",
      title: "Join the crew",
      howToUse: "choose Join by code and enter",
    }),
  sweeps: [sweep("forget-old-invites", "hour", forgetOldInvites)],
};
