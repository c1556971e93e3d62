import { crewsApi } from "@samebar/core/crews/contract";
import { peopleApi } from "@samebar/core/people/contract";
import { call, ITS_OWNER, SIGNED_IN, THE_CREW } from "../entry";

const body = { name: "Night Shift" };

export const entries = [
  call(crewsApi.mine, SIGNED_IN),
  call(crewsApi.create, SIGNED_IN, () => ({ body })),
  call(crewsApi.rename, ITS_OWNER, ({ crewId }) => ({ params: { crewId }, body })),
  call(crewsApi.delete, ITS_OWNER, ({ crewId }) => ({ params: { crewId } })),
  call(crewsApi.handOver, ITS_OWNER, ({ crewId, member }) => ({
    params: { crewId },
    body: { memberId: member.id },
  })),
  call(crewsApi.removeMember, ITS_OWNER, ({ crewId, latecomer }) => ({
    params: { crewId, memberId: latecomer.id },
  })),
  call(crewsApi.leave, THE_CREW, ({ crewId }) => ({ params: { crewId } })),
  call(crewsApi.allowLogging, THE_CREW, ({ crewId }) => ({
    params: { crewId },
    body: { crewMayLog: true },
  })),

  call(peopleApi.search, SIGNED_IN, ({ owner }) => ({ query: { name: owner.name } })),
  call(peopleApi.blocked, SIGNED_IN),
  call(peopleApi.block, SIGNED_IN, ({ latecomer }) => ({ params: { personId: latecomer.id } })),
  call(peopleApi.unblock, SIGNED_IN, ({ latecomer }) => ({ params: { personId: latecomer.id } })),
];
