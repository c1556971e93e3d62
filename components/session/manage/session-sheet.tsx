import { useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/ui/button";
import { Separator } from "@/components/ui/separator";
import { Sheet, type SheetProps } from "@/components/ui/sheet";
import { joinFacts } from "@/lib/facts";
import { useIsHost, useLive } from "../use-live";
import { FinishSheet } from "./finish-sheet";
import { OneBarSwitch } from "./one-bar-switch";
import { People } from "./people";

export function SessionSheet({ open, onClose }: Pick<SheetProps, "open" | "onClose">) {
  const isHost = useIsHost();
  const subtitle = useLive(({ state }) => joinFacts(state.title, state.crewName));
  const [finishing, setFinishing] = useState(false);

  function finish() {
    onClose();
    setFinishing(true);
  }

  return (
    <>
      <Sheet
        open={open}
        onClose={onClose}
        title="Session"
        subtitle={subtitle}
        footer={
          <Button
            label={isHost ? "End session" : "Leave session"}
            variant="secondary"
            tone="danger"
            onPress={finish}
          />
        }
      >
        <View>
          <OneBarSwitch />
          <Separator />
          <People />
        </View>
      </Sheet>
      <FinishSheet open={finishing} onClose={() => setFinishing(false)} />
    </>
  );
}
