import { usedUpMessage } from "@samebar/core/plans/limits";
import { Button } from "@/components/ui/button";
import { Notice } from "@/components/ui/notice";
import { useStanding } from "@/data/plans";
import { formatShortDate } from "@/lib/dates";
import { openUpgrade } from "./show-failure";

/** Tells a member that they can't take part, before their crew is under the bar. */
export function OutOfSessions() {
  const left = useStanding().data?.left;
  if (left?.sessions !== 0) return null;
  return (
    <Notice
      tone="warning"
      title="You're out of sessions"
      message={`${usedUpMessage("sessions")} Go Pro to lift before ${formatShortDate(left.resetsAt)}.`}
      action={<Button label="Upgrade to Pro" variant="secondary" size="sm" onPress={openUpgrade} />}
    />
  );
}
