import { invitesApi } from "@samebar/core/invites/contract";
import { onlyRow } from "@samebar/server/db/database";
import { call, ITS_OWNER, PERSONAL, SIGNED_IN, visit } from "../entry";
import type { Scene } from "../scene";

const THE_INVITED = { ...PERSONAL, owner: "not_found", stranger: "allowed" } as const;

const invitingStranger = ({ crewId, stranger }: Scene) => ({
  params: { crewId },
  body: { personId: stranger.id },
});

async function strangersInvite(scene: Scene) {
  await scene.owner.api(invitesApi.invitePerson, invitingStranger(scene));
  return { params: { inviteId: onlyRow(await scene.stranger.api(invitesApi.received)).id } };
}

export const entries = [
  call(invitesApi.shareCode, ITS_OWNER, ({ crewId }) => ({ params: { crewId } })),
  call(invitesApi.invitePerson, ITS_OWNER, invitingStranger),
  call(invitesApi.sent, ITS_OWNER, ({ crewId }) => ({ params: { crewId } })),
  call(invitesApi.revoke, ITS_OWNER, ({ crewId, sharedCode }) => ({
    params: { crewId, inviteId: sharedCode.id },
  })),
  call(invitesApi.received, SIGNED_IN),
  call(invitesApi.accept, THE_INVITED, strangersInvite),
  call(invitesApi.decline, THE_INVITED, strangersInvite),
  call(invitesApi.lookUpCode, SIGNED_IN, ({ sharedCode: { code } }) => ({ params: { code } })),
  call(invitesApi.join, SIGNED_IN, ({ sharedCode: { code } }) => ({ body: { code } })),
  visit("GET /join/:code", ({ sharedCode }) => ({ path: `/join/${sharedCode.code}` })),
];
