import { sessionEvents } from "@samebar/core/session/events";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import { ListRow } from "@/components/ui/list-row";
import { SwitchRow } from "@/components/ui/switch-row";
import { useCommand } from "../use-command";
import { useIsHost, useLive, useSessionId } from "../use-live";

export function OneBarSwitch() {
  const sessionId = useSessionId();
  const isHost = useIsHost();
  const isOn = useLive(({ state }) => state.oneBar);
  const setOneBar = useCommand(sessionEvents.setOneBar);
  const row = {
    icon: Dumbbell,
    title: "One bar",
    subtitle: "Share a bar with the fewest plate changes",
  };
  if (!isHost) return <ListRow {...row} value={isOn ? "On" : "Off"} />;
  return (
    <SwitchRow
      {...row}
      value={isOn}
      onChange={(oneBar) => setOneBar.mutate({ sessionId, oneBar })}
    />
  );
}
