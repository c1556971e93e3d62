import type { Crew } from "@samebar/core/crews/contract";
import { useState } from "react";
import { Segmented } from "@/components/ui/segmented";
import { Sheet } from "@/components/ui/sheet";
import { InviteByCode } from "./invite-by-code";
import { InviteByName } from "./invite-by-name";

const WAYS = [
  { value: "code", label: "Share a code" },
  { value: "name", label: "Find by name" },
] as const;

export function InviteSheet({
  crew,
  open,
  onClose,
}: {
  crew: Crew;
  open: boolean;
  onClose: () => void;
}) {
  const [way, setWay] = useState<"code" | "name">("code");
  return (
    <Sheet open={open} onClose={onClose} title={`Invite to ${crew.name}`} tall>
      <Segmented label="How to invite" hideLabel options={WAYS} value={way} onChange={setWay} />
      {way === "code" ? <InviteByCode crew={crew} /> : <InviteByName crew={crew} />}
    </Sheet>
  );
}
