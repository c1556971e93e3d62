import type { Exercise } from "../catalogue/exercise";
import { ALTERNATIVES, MAX_GENERATED_ITEMS } from "./candidates";
import { madeLiftable } from "./prescription";
import { plannedItem, type PlannedItem } from "./workout";

// Checked again after lowering: past 45 reps, no share within the limits can be lifted.
const proposedItem = plannedItem.transform(madeLiftable).pipe(plannedItem);

/**
 * The entries of the last usable list in a reply. Models wrap their answer in prose, code fences
 * and earlier drafts; neither of the lists that we ask for has another inside it.
 */
function lastList<Entry>(reply: string, read: (entry: unknown) => Entry | undefined): Entry[] {
  const lists = (reply.match(/\[[^[\]]*\]/g) ?? []).map((text) => {
    try {
      return (JSON.parse(text) as unknown[]).flatMap((entry) => read(entry) ?? []);
    } catch {
      return [];
    }
  });
  return lists.findLast((entries) => entries.length > 0) ?? [];
}

/** The items of a reply that are on offer and within the limits, each exercise once. */
export function itemsInReply(reply: string, offered: readonly Exercise[]): PlannedItem[] {
  return lastList(reply, (entry) => proposedItem.safeParse(entry).data)
    .filter(({ exerciseId }) => offered.some(({ id }) => id === exerciseId))
    .filter((item, _, all) => item === all.find(({ exerciseId }) => exerciseId === item.exerciseId))
    .slice(0, MAX_GENERATED_ITEMS);
}

export function alternativesInReply(reply: string, offered: readonly Exercise[]): Exercise[] {
  const named = lastList(reply, (entry) => offered.find(({ id }) => id === entry));
  return [...new Set(named)].slice(0, ALTERNATIVES);
}
