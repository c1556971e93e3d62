import type { InviteStatus } from "@samebar/core/invites/invite";
import type { ComponentProps } from "react";
import { Badge } from "@/components/ui/badge";

const LOOKS: Record<InviteStatus, ComponentProps<typeof Badge>> = {
  pending: { label: "Pending", tone: "warning" },
  accepted: { label: "Accepted", tone: "success" },
  declined: { label: "Declined" },
  revoked: { label: "Revoked" },
  expired: { label: "Expired" },
};

export function InviteStatusBadge({ status }: { status: InviteStatus }) {
  return <Badge {...LOOKS[status]} />;
}
