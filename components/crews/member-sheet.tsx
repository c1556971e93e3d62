import { crewsApi, type Crew, type CrewMember } from "@samebar/core/crews/contract";
import Ban from "lucide-react-native/icons/ban";
import Crown from "lucide-react-native/icons/crown";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useState } from "react";
import { BlockSheet } from "@/components/people/block-sheet";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { List, ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { toast } from "@/components/ui/toast";
import { useAccount } from "@/data/provider";
import { useAction } from "@/data/requests";
import { formatDate } from "@/lib/dates";

interface MemberSheetProps {
  crew: Crew;
  member: CrewMember;
  onClose: () => void;
}

export function MemberSheet({ crew, member, onClose }: MemberSheetProps) {
  const isOwner = useAccount().userId === crew.ownerId;
  const [confirming, setConfirming] = useState<"hand-over" | "remove" | "block">();
  const outcome = { onSuccess: onClose, onError: toast.error };
  const handOver = useAction(crewsApi.handOver, outcome);
  const remove = useAction(crewsApi.removeMember, outcome);

  return (
    <>
      <Sheet
        open={!confirming}
        onClose={onClose}
        title={member.name}
        subtitle={`In the crew since ${formatDate(member.joinedAt)}`}
      >
        <List>
          {isOwner && (
            <ListRow title="Make owner" icon={Crown} onPress={() => setConfirming("hand-over")} />
          )}
          {isOwner && (
            <ListRow
              title="Remove from crew"
              icon={UserMinus}
              tone="danger"
              onPress={() => setConfirming("remove")}
            />
          )}
          <ListRow title="Block" icon={Ban} tone="danger" onPress={() => setConfirming("block")} />
        </List>
      </Sheet>
      <ConfirmSheet
        open={confirming === "hand-over"}
        onClose={onClose}
        title={`Make ${member.name} the owner?`}
        message="They will invite, remove and rename from now on. You stay in the crew as a member."
        confirmLabel="Make owner"
        loading={handOver.isPending}
        onConfirm={() =>
          handOver.mutate({ params: { crewId: crew.id }, body: { memberId: member.id } })
        }
      />
      <ConfirmSheet
        open={confirming === "remove"}
        onClose={onClose}
        title={`Remove ${member.name}?`}
        message="They keep their own history, and can come back only with a new invite."
        confirmLabel="Remove"
        destructive
        loading={remove.isPending}
        onConfirm={() => remove.mutate({ params: { crewId: crew.id, memberId: member.id } })}
      />
      {confirming === "block" && <BlockSheet person={member} onClose={onClose} />}
    </>
  );
}
