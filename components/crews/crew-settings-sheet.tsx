import { crewsApi, type Crew } from "@samebar/core/crews/contract";
import { router } from "expo-router";
import LogOut from "lucide-react-native/icons/log-out";
import Pencil from "lucide-react-native/icons/pencil";
import Smartphone from "lucide-react-native/icons/smartphone";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { List, ListRow } from "@/components/ui/list-row";
import { Sheet } from "@/components/ui/sheet";
import { SwitchRow } from "@/components/ui/switch-row";
import { toast } from "@/components/ui/toast";
import { useAccount } from "@/data/provider";
import { useAction } from "@/data/requests";
import { RenameSheet } from "./rename-sheet";

interface CrewSettingsSheetProps {
  crew: Crew;
  open: boolean;
  onClose: () => void;
}

function whatLeavingDoes(crew: Crew, userId: string): string {
  const heir = crew.members.find(({ id }) => id !== userId);
  if (!heir) return "You are its last member, so the crew is deleted.";
  return crew.ownerId === userId
    ? `${heir.name} becomes the owner.`
    : "You can come back with an invite.";
}

export function CrewSettingsSheet({ crew, open, onClose }: CrewSettingsSheetProps) {
  const { userId } = useAccount();
  const [step, setStep] = useState<"rename" | "leave" | "delete">();
  const onError = toast.error;
  const onSuccess = () => router.dismissTo("/");
  const allowLogging = useAction(crewsApi.allowLogging, { onError });
  const leave = useAction(crewsApi.leave, { onSuccess, onError });
  const disband = useAction(crewsApi.delete, { onSuccess, onError });

  const params = { crewId: crew.id };
  const isOwner = crew.ownerId === userId;
  const membership = allowLogging.isPending
    ? allowLogging.variables.body
    : crew.members.find(({ id }) => id === userId);

  function close() {
    setStep(undefined);
    onClose();
  }

  return (
    <>
      <Sheet open={open && !step} onClose={close} title="Crew settings">
        <List>
          <SwitchRow
            title="Let crewmates log for me"
            subtitle="Train without your phone. You see who logged each set, and can correct it."
            icon={Smartphone}
            value={membership?.crewMayLog ?? false}
            onChange={(crewMayLog) => allowLogging.mutate({ params, body: { crewMayLog } })}
          />
          {isOwner && <ListRow title="Rename" icon={Pencil} onPress={() => setStep("rename")} />}
          <ListRow
            title="Leave crew"
            icon={LogOut}
            tone="danger"
            onPress={() => setStep("leave")}
          />
          {isOwner && (
            <ListRow
              title="Delete crew"
              icon={Trash}
              tone="danger"
              onPress={() => setStep("delete")}
            />
          )}
        </List>
      </Sheet>
      {step === "rename" && <RenameSheet crew={crew} onClose={close} />}
      <ConfirmSheet
        open={step === "leave"}
        onClose={close}
        title={`Leave ${crew.name}?`}
        message={`${whatLeavingDoes(crew, userId)} Your history and records stay yours.`}
        confirmLabel="Leave"
        destructive
        loading={leave.isPending}
        onConfirm={() => leave.mutate({ params })}
      />
      <ConfirmSheet
        open={step === "delete"}
        onClose={close}
        title={`Delete ${crew.name}?`}
        message="Its leaderboards and invites go for good. Everyone keeps their own history and records."
        confirmLabel="Delete"
        destructive
        loading={disband.isPending}
        onConfirm={() => disband.mutate({ params })}
      />
    </>
  );
}
