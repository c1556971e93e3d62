import { latestSet } from "@samebar/core/session/focus";
import { setName } from "@samebar/core/session/set-names";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Button, type ButtonProps } from "@/components/ui/button";
import { IconButton } from "@/components/ui/icon-button";
import { CompactText } from "@/components/ui/text";
import { toast } from "@/components/ui/toast";
import { useAccount } from "@/data/provider";
import { useSessions } from "@/data/session/hooks";
import { useLive, useSessionId } from "../use-live";
import { RestBar } from "./rest-bar";

interface DockLayoutProps {
  restSec: number;
  action: ButtonProps;
  /** The buttons have just changed their meaning, and ignore taps. */
  settling: boolean;
  fields?: ReactNode;
  children: ReactNode;
}

/** The fields and buttons keep their place. Where a keyboard leaves no room, the rest scrolls. */
export function DockLayout({ restSec, action, settling, fields, children }: DockLayoutProps) {
  return (
    <CompactText>
      <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
        <RestBar restSec={restSec} />
        <View className="px-4 pt-2">{children}</View>
      </ScrollView>
      {fields ? <View className="px-4 pt-1.5">{fields}</View> : null}
      <View className="flex-row items-end gap-2 px-4 py-2">
        <UndoButton disabled={settling} />
        <Button size="lg" className="flex-1" disabled={settling} {...action} />
      </View>
    </CompactText>
  );
}

function UndoButton({ disabled }: { disabled: boolean }) {
  const sessionId = useSessionId();
  const sessions = useSessions();
  const { userId } = useAccount();
  const last = useLive(({ state }) =>
    latestSet(state.sets.filter((set) => set.loggedBy === userId)),
  );

  function undo() {
    if (!last) return;
    sessions.undoSet(sessionId, last);
    const restore = () => sessions.correctSet(sessionId, last, {});
    toast.info(`${setName(last)} undone`, { action: { label: "Restore", onPress: restore } });
  }

  return (
    <IconButton
      icon={Undo2}
      label="Undo last set"
      variant="secondary"
      size="lg"
      className="rounded-xl"
      disabled={disabled || !last}
      onPress={undo}
    />
  );
}
