import type { Exercise } from "@samebar/core/catalogue/exercise";
import type { Decisions, Preview } from "@samebar/core/imports/contract";
import { isTakenUnasked, proposeOneRepMaxes, type Proposal } from "@samebar/core/imports/proposals";
import { HOUR } from "@samebar/core/time/durations";
import { useState } from "react";
import { useMe } from "@/data/provider";
import { useLifts } from "@/data/records/lifts";
import { useNow } from "@/hooks/use-now";

/** The matches and 1RMs of a preview, with the member's changes on top. */
export function useDecisions(preview: Preview) {
  const { bodyweightKg } = useMe();
  const now = useNow(HOUR);
  const { data: lifts } = useLifts();
  const [changed, setChanged] = useState(new Map<string, Exercise | null>());
  const [switched, setSwitched] = useState(new Map<string, boolean>());

  const matches = preview.matches.map((match) =>
    changed.has(match.name) ? { ...match, exercise: changed.get(match.name) ?? null } : match,
  );
  const oneRepMaxKg = (id: string) =>
    lifts?.find(({ exercise }) => exercise.id === id)?.oneRepMax?.valueKg;
  const proposals = proposeOneRepMaxes(matches, { bodyweightKg, oneRepMaxKg }, now);
  const isTaken = (proposal: Proposal) =>
    switched.get(proposal.exercise.name) ?? isTakenUnasked(proposal);

  const decisions: Decisions = {
    matches: [...changed].map(([name, exercise]) => ({ name, exerciseId: exercise?.id ?? null })),
    oneRepMaxes: proposals
      .filter(isTaken)
      .map(({ name, valueKg, replacesKg }) => ({ name, valueKg, replacesKg })),
  };
  return {
    decisions,
    matches,
    proposals,
    isTaken,
    changeMatch: (name: string, exercise: Exercise | null) =>
      setChanged(new Map(changed).set(name, exercise)),
    take: (some: Proposal[], on: boolean) =>
      setSwitched(
        new Map([...switched, ...some.map(({ exercise }) => [exercise.name, on] as const)]),
      ),
  };
}
