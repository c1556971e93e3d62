import type { SessionState } from "@samebar/core/session/state";
import { withTargets } from "@samebar/core/session/targets";
import { targetsFor } from "../workouts/targets";
import type { Changing } from "./change";

/** Targets are stored with the session, so they hold still unless they are worked out again here. */
export async function retarget(
  { tx, crew }: Changing,
  state: SessionState,
  only: { userId?: string; itemId?: string } = {},
): Promise<SessionState> {
  const lifters = crew
    .map(({ attendee, ...profile }) => ({ ...profile, userId: attendee.userId }))
    .filter(({ userId }) => userId === (only.userId ?? userId));
  const items = state.items.filter(({ id }) => id === (only.itemId ?? id));
  const targets = await targetsFor(
    tx,
    lifters.map(({ userId }) => userId),
    items,
    state.equipment,
  );
  return lifters.reduce(
    (earlier, lifter) =>
      withTargets(earlier, { ...lifter, targetsKg: targets.get(lifter.userId) ?? new Map() }),
    state,
  );
}
