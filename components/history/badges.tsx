import type { SessionStatus } from "@samebar/core/session/state";
import Trophy from "lucide-react-native/icons/trophy";
import { Badge } from "@/components/ui/badge";

export function RecordBadge({ label = "PR" }: { label?: string }) {
  return <Badge label={label} tone="accent" icon={Trophy} />;
}

/** Nothing for a session that ended as it should. */
export function SessionStatusBadge({ status }: { status: SessionStatus }) {
  if (status === "ended") return null;
  return status === "abandoned" ? (
    <Badge label="Unfinished" tone="warning" />
  ) : (
    <Badge label="In progress" tone="success" />
  );
}
