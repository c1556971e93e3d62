// Runs in a process of its own, because Jest's React Native environment cannot load the server.
import { authApi } from "@samebar/core/auth/contract";
import { BENCH, benchCrew } from "@samebar/dev/testing/lifters";
import { openLobby } from "@samebar/dev/testing/sessions";
import { startWorld } from "@samebar/dev/testing/world";

const world = await startWorld();
process.on("disconnect", () => void world.close());

const { crewId, members } = await benchCrew(world, { Ben: 60, Ada: 100 });
const session = await openLobby(world, crewId, members, [BENCH]);
await session.start();
const ada = members.at(-1);
if (!ada) throw new Error("The crew is empty");
const { email } = ada;

const answers = {
  code: () => world.inbox.codeFor(email),
  sets: async () => (await session.state()).sets,
  end: () => session.end(),
  revoke: () => ada.api(authApi.signOutEverywhere),
};

process.on("message", (question: keyof typeof answers) => {
  void Promise.resolve(answers[question]()).then((answer) => process.send?.({ answer }));
});
process.send?.({ url: world.url, email, sessionId: session.id });
