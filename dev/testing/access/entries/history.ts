import { historyApi } from "@samebar/core/history/contract";
import { leaderboardsApi } from "@samebar/core/leaderboards/contract";
import { DAY } from "@samebar/core/time/durations";
import { call, SIGNED_IN, THE_CREW } from "../entry";
import type { Scene } from "../scene";

/** Nobody's own history goes with a crew. */
const THOSE_WHO_TRAINED = { ...THE_CREW, removed: "allowed" } as const;

const theseDays = ({ world }: Scene) => ({
  from: world.clock.now() - DAY,
  to: world.clock.now() + DAY,
});

export const entries = [
  call(historyApi.list, SIGNED_IN, ({ crewId }) => ({ query: { crewId } })),
  call(historyApi.month, SIGNED_IN, (scene) => ({ query: theseDays(scene) })),
  call(historyApi.session, THOSE_WHO_TRAINED, ({ past }) => ({ params: { sessionId: past.id } })),
  call(historyApi.lastTime, THOSE_WHO_TRAINED, ({ past }) => ({ params: { sessionId: past.id } })),
  call(leaderboardsApi.week, THE_CREW, (scene) => ({
    params: { crewId: scene.crewId },
    query: theseDays(scene),
  })),
];
