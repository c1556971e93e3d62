import type { Brief } from "@samebar/core/workouts/brief";
import { ALTERNATIVES } from "@samebar/core/workouts/candidates";
import { PRESCRIPTION_LIMITS } from "@samebar/core/workouts/workout";
import * as z from "zod";

const range = ({ min, max }: { min: number; max: number }) => `from ${min} to ${max}`;

// Each spells out its answer's shape, because servers enforce a schema without showing it.
const INSTRUCTIONS: Record<Brief["task"], string> = {
  workout: `You are a strength coach. Plan one session for a group who all do the same exercises, each with their own weight. The user message is a JSON brief.

- Choose 5 to 7 different exercises by id from "menu", compound lifts first. For a "custom" split, give every muscle in "muscles" an exercise; otherwise favour those listed first.
- Open with a lift from "familiar" if one fits. After the main lifts, prefer exercises that are not in "recent".
- Suit the least experienced lifter and the commonest goal. Strength: 3-6 reps at 0.75-0.87. Hypertrophy: 8-12 reps at 0.6-0.75. Endurance: 15-20 reps at 0.4-0.55. Isolation lifts take 10 reps or more.
- Plan more sets for lifters who train on few days a week, and fewer for those who train on most.
- pct1rm is the share of a one-rep max, ${range(PRESCRIPTION_LIMITS.pct1rm)}. sets runs ${range(PRESCRIPTION_LIMITS.sets)} and restSec ${range(PRESCRIPTION_LIMITS.restSec)}. Never give a weight.

Answer with JSON alone, on one line:
{"items":[{"exerciseId":"an-id","sets":3,"reps":8,"pct1rm":0.7,"restSec":90}]}`,

  swap: `You are a strength coach. A group needs another exercise in place of "replace" in the JSON brief of the user message.

Choose ${ALTERNATIVES} different ids from "menu", the closest in movement first. Prefer those in "familiar". Vary the equipment, since theirs may be taken.

Answer with JSON alone, on one line:
{"alternatives":["an-id","another-id","a-third-id"]}`,
};

/** Only types and enums, which every server can enforce. Limits are checked on the reply. */
function answerShape({ task, menu }: Brief) {
  const exerciseId = z.enum(
    Object.values(menu).flatMap(({ compound, isolation }) => [...compound, ...isolation]),
  );
  if (task === "swap") return z.object({ alternatives: z.array(exerciseId) });
  const number = z.number();
  const item = z.object({
    exerciseId,
    sets: number,
    reps: number,
    pct1rm: number,
    restSec: number,
  });
  return z.object({ items: z.array(item) });
}

export function promptFor(brief: Brief) {
  const { $schema, ...schema } = z.toJSONSchema(answerShape(brief));
  return { instructions: INSTRUCTIONS[brief.task], schema };
}
