import { isRefusal } from "@samebar/core/contract/refusal";
import type { SessionLog } from "@samebar/core/history/session-log";
import type { ReactNode } from "react";
import { Loaded } from "@/components/ui/loaded";
import { Skeleton, SkeletonRows } from "@/components/ui/skeleton";
import type { useSessionLog } from "@/data/history/use-session-log";
import { LockedHistory } from "./locked-history";

interface LoadedLogProps {
  query: ReturnType<typeof useSessionLog>;
  children: (log: SessionLog) => ReactNode;
}

const skeleton = (
  <>
    <Skeleton className="h-44 rounded-2xl" />
    <SkeletonRows />
  </>
);

export function LoadedLog({ query, children }: LoadedLogProps) {
  if (isRefusal(query.error, "upgrade_needed")) {
    return <LockedHistory title="This session is waiting" message={query.error.message} />;
  }
  return (
    <Loaded query={query} skeleton={skeleton}>
      {children}
    </Loaded>
  );
}
