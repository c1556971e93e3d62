import { setKey } from "@samebar/core/session/set";
import type { LifterRow } from "@samebar/core/session/view";
import { createContext, use, type ReactNode } from "react";
import { useRecordCelebration } from "@/components/records/use-record-celebration";
import { useAccount } from "@/data/provider";
import { useLiveDeferred } from "./use-live";

/** The keys of my record sets, as one string so that it changes only when they do. */
const RecordKeys = createContext("");

/** Celebrates my records, and lets my row show them before the server has heard of them. */
export function MyRecords({ children }: { children: ReactNode }) {
  const { userId } = useAccount();
  const mySets = useLiveDeferred(({ state }) => state.sets.filter((set) => set.userId === userId));
  return (
    <RecordKeys value={useRecordCelebration(mySets).map(setKey).join()}>{children}</RecordKeys>
  );
}

export function useRecordSetNos(row: LifterRow): number[] {
  const mine = use(RecordKeys).split(",");
  return row.sets
    .filter((set) => row.recordSetNos.includes(set.setNo) || mine.includes(setKey(set)))
    .map((set) => set.setNo);
}
