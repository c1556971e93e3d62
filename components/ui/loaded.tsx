import { isRefusal } from "@samebar/core/contract/refusal";
import type { ReactNode } from "react";
import { ErrorState } from "./error-state";
import { SkeletonGroup, SkeletonRows } from "./skeleton";

interface LoadedProps<Data> {
  query: {
    data: Data | undefined;
    error: unknown;
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A query's content, or else its loading, offline or error state. */
export function Loaded<Data>({ query, skeleton = <SkeletonRows />, children }: LoadedProps<Data>) {
  const { data, error, refetch } = query;
  // What was loaded earlier outlasts a failed refresh, unless the server says that it is gone.
  if (data !== undefined && !isRefusal(error, "not_found", "forbidden", "upgrade_needed"))
    return children(data);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}
