import { crewsApi } from "@samebar/core/crews/contract";
import { plansApi } from "@samebar/core/plans/contract";
import { DAY, MINUTE } from "@samebar/core/time/durations";
import { workoutsApi } from "@samebar/core/workouts/contract";
import type { ScriptedReply } from "@samebar/dev/stand-ins/model/server";
import { useWorld } from "@samebar/dev/testing/use-world";
import {
  exerciseIdsOf,
  generateWorkout,
  plannedItem,
  type ItemSketch,
} from "@samebar/dev/testing/workouts";
import { expect, test } from "vitest";
import { storeDraft } from "./drafts";

const world = useWorld({ AI_REASONING_EFFORT: "none" });

const GOOD = ["barbell-bench-press", "barbell-overhead-press", "barbell-skull-crusher"];
const FAILURE = { code: "model_failed", message: "Couldn't build a workout, try again" };
const answerOf = (items: ItemSketch[]) => JSON.stringify({ items: items.map(plannedItem) });

async function freeMember() {
  const ada = await world.member("Ada");
  const crewId = await world.crew(ada);
  world.clock.advance(16 * DAY);
  return { ada, crewId };
}

async function generateFrom(text: string) {
  const { ada, crewId } = await freeMember();
  world.model.replyNext({ text });
  return generateWorkout(ada, crewId, { equipment: ["barbell", "dumbbell"] });
}

test("a request has only the fields that llama.cpp, Ollama and vLLM all read", async () => {
  await generateFrom(answerOf(GOOD));
  expect(world.model.requests.at(-1)).toEqual({
    model: "standard",
    messages: ["system", "user"].map((role) => ({ role, content: expect.any(String) })),
    response_format: {
      type: "json_schema",
      json_schema: {
        name: "workout",
        strict: true,
        schema: expect.objectContaining({ required: ["items"] }),
      },
    },
    max_completion_tokens: 1500,
    reasoning_effort: "none",
  });
});

test.each<[string, ItemSketch]>([
  ["an unknown id", "moon-press"],
  ["a repeat", "barbell-bench-press"],
  ["another muscle", "barbell-back-squat"],
  ["equipment that isn't there", "cable-crossover"],
  ["too high a share", { exerciseId: "dumbbell-fly", pct1rm: 0.96 }],
  ["too low a share", { exerciseId: "dumbbell-fly", pct1rm: 0.39 }],
  ["no sets", { exerciseId: "dumbbell-fly", sets: 0 }],
  ["half a rep", { exerciseId: "dumbbell-fly", reps: 7.5 }],
  ["an hour's rest", { exerciseId: "dumbbell-fly", restSec: 3600 }],
])("an item is dropped for %s", async (_, bad) => {
  expect(exerciseIdsOf(await generateFrom(answerOf([...GOOD, bad])))).toEqual(GOOD);
});

test("a share that nobody could lift for those reps is lowered", async () => {
  const { items } = await generateFrom(
    answerOf([{ exerciseId: "dumbbell-fly", reps: 15, pct1rm: 0.9 }, ...GOOD]),
  );
  expect(items[0]).toMatchObject({ reps: 15, pct1rm: 0.66 });
});

test("prose around the JSON does no harm", async () => {
  const text = `Sure! Here it is:\n\`\`\`json\n${answerOf(GOOD)}\n\`\`\`\nLift safely.`;
  expect(exerciseIdsOf(await generateFrom(text))).toEqual(GOOD);
});

test.each<[string, ScriptedReply]>([
  ["two valid items", { text: answerOf([...GOOD.slice(1), "moon-press"]) }],
  ["prose alone", { text: "I can't help with that." }],
  ["a cut-off reply", { text: answerOf([...GOOD, "dumbbell-fly"]).slice(0, -20) }],
  [
    "thinking that ran out of tokens",
    { text: `<think>${answerOf(GOOD)} But`, finishReason: "length" },
  ],
  ["a body that is no completion", { status: 200, body: { choices: [] } }],
  ["401", { status: 401 }],
  ["429", { status: 429 }],
  ["500", { status: 500 }],
])("%s fails plainly, is not retried, and costs no generation", async (_, reply) => {
  const { ada, crewId } = await freeMember();
  const asked = world.model.requests.length;
  world.model.replyNext(reply);

  await expect(generateWorkout(ada, crewId)).rejects.toMatchObject(FAILURE);

  expect(world.model.requests).toHaveLength(asked + 1);
  expect((await ada.api(plansApi.standing)).left?.generations).toBe(3);
  expect((await ada.api(workoutsApi.list, { params: { crewId } })).draft).toBeNull();
});

test("an answer that comes after its crew was deleted is refused plainly", async () => {
  const { ada, crewId } = await freeMember();
  const { split, muscleGroups, equipment } = await generateWorkout(ada, crewId);
  await ada.api(crewsApi.delete, { params: { crewId } });
  const late = { crewId, split, muscleGroups, equipment, items: GOOD.map(plannedItem) };
  await expect(storeDraft(world.ctx, ada.id, late)).rejects.toMatchObject({ code: "not_found" });
});

test("a model that stalls, before its headers or after them, is given up on", async () => {
  const { ada, crewId } = await freeMember();
  world.model.replyNext({ stall: "before headers" }, { stall: "mid-body" });
  const waitPatiently = () =>
    ada.api(
      { ...workoutsApi.generate, timeoutMs: MINUTE },
      { params: { crewId }, body: { split: "push", attendeeIds: [ada.id] } },
    );

  const outcomes = await Promise.allSettled([waitPatiently(), waitPatiently()]);

  expect(outcomes).toMatchObject([{ reason: FAILURE }, { reason: FAILURE }]);
  expect((await ada.api(plansApi.standing)).left?.generations).toBe(3);
});
