import type { Exercise } from "@samebar/core/catalogue/exercise";
import type { Decisions } from "@samebar/core/imports/contract";
import {
  areOutdated,
  isTakenUnasked,
  proposeOneRepMaxes,
  type Proposal,
} from "@samebar/core/imports/proposals";
import { HOUR } from "@samebar/core/time/durations";
import { useMe } from "@/data/provider";
import { useLifts } from "@/data/records/lifts";
import { useNow } from "@/hooks/use-now";
import type { Choices, PickedExport } from "../use-picked-export";

/** The matches and 1RMs of a preview, with the member's choices on top. */
export function useDecisions(
  { preview, choices }: PickedExport,
  choose: (choices: Partial<Choices>) => void,
) {
  const { bodyweightKg } = useMe();
  const now = useNow(HOUR);
  const { data: lifts } = useLifts();

  const matches = preview.matches.map((match) => {
    const exercise = choices.matches.get(match.name);
    return exercise === undefined ? match : { ...match, exercise };
  });
  const oneRepMaxKg = (id: string) =>
    lifts?.find(({ exercise }) => exercise.id === id)?.oneRepMax?.valueKg;
  const offered = proposeOneRepMaxes(matches, { bodyweightKg, oneRepMaxKg });
  const hasOldLifts = areOutdated(offered, now);
  const proposals = hasOldLifts && choices.oldLifts !== "use" ? [] : offered;
  const isTaken = (proposal: Proposal) =>
    choices.oneRepMaxes.get(proposal.exercise.name) ?? isTakenUnasked(proposal);

  const decisions: Decisions = {
    matches: [...choices.matches].map(([name, chosen]) => ({
      name,
      exerciseId: chosen?.id ?? null,
    })),
    oneRepMaxes: proposals
      .filter(isTaken)
      .map(({ name, valueKg, replacesKg }) => ({ name, valueKg, replacesKg })),
  };
  return {
    decisions,
    matches,
    proposals,
    hasOldLifts,
    isTaken,
    changeMatch: (name: string, exercise: Exercise | null) =>
      choose({ matches: new Map(choices.matches).set(name, exercise) }),
    take: ({ exercise }: Proposal, on: boolean) =>
      choose({ oneRepMaxes: new Map(choices.oneRepMaxes).set(exercise.name, on) }),
  };
}
