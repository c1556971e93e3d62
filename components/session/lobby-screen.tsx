import { sessionEvents } from "@samebar/core/session/events";
import { findMember, isPresent } from "@samebar/core/session/state";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import Play from "lucide-react-native/icons/play";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { OutOfSessions } from "@/components/plans/out-of-sessions";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/data/provider";
import { useSessions } from "@/data/session/hooks";
import { joinFacts } from "@/lib/facts";
import { goBack } from "@/lib/go-back";
import { ExerciseList } from "./manage/exercise-list";
import { OneBarSwitch } from "./manage/one-bar-switch";
import { People } from "./manage/people";
import { TakeOverNotice } from "./manage/take-over-notice";
import { QuietLines } from "./quiet-lines";
import { useCommand } from "./use-command";
import { useJoin } from "./use-join";
import { useIsHost, useLive, useSessionId } from "./use-live";

/** Before the start, and for a latecomer before they join. */
export function LobbyScreen() {
  const { userId } = useAccount();
  const state = useLive((session) => session.state);
  const amPresent = isPresent(findMember(state, userId));
  const here = state.members.filter(isPresent).length;

  return (
    <Screen
      title={state.title}
      subtitle={joinFacts(state.crewName, state.status === "live" ? "Under way" : "Lobby")}

      footer={
        <>
          <QuietLines />
          {amPresent ? <StartOrWait /> : <JoinButton />}
        </>
      }
    >
      <TakeOverNotice />
      <OutOfSessions />
      <Card
        title="Who's here"
        icon={Users}
        action={<Text tone="muted" tabular>{`${here} of ${state.members.length}`}</Text>}
        className="gap-1 pb-2"
      >
        <People />
      </Card>
      {state.items.some(({ exercise }) => exercise.loading === "bar") && (
        <Card className="py-1">
          <OneBarSwitch />
        </Card>
      )}
      <Card title="Workout" icon={ListOrdered} className="gap-2">
        <ExerciseList />
      </Card>
      {amPresent && <WayOut />}
    </Screen>
  );
}

function JoinButton() {
  const join = useJoin(useSessionId());
  return <Button label="Join session" size="lg" loading={join.isPending} onPress={join.mutate} />;
}

function StartOrWait() {
  const sessionId = useSessionId();
  const start = useCommand(sessionEvents.start);
  const host = useLive(({ state }) => findMember(state, state.hostId ?? "")?.name ?? "the host");
  return useIsHost() ? (
    <Button
      label="Start lifting"
      icon={Play}
      size="lg"
      loading={start.isPending}
      onPress={() => start.mutate({ sessionId })}
    />
  ) : (
    <Text
      variant="label"
      tone="muted"
      className="py-4 text-center"
    >{`Waiting for ${host} to start`}</Text>
  );
}

function WayOut() {
  const sessionId = useSessionId();
  const sessions = useSessions();
  const isHost = useIsHost();
  const [asking, setAsking] = useState(false);

  function go() {
    if (isHost) sessions.end(sessionId);
    else sessions.leave(sessionId);
    goBack();
  }

  return (
    <>
      <Button
        label={isHost ? "Call off the session" : "Leave the lobby"}
        variant="ghost"
        tone="danger"
        onPress={isHost ? () => setAsking(true) : go}
      />
      <ConfirmSheet
        open={asking}
        destructive
        title="Call off the session?"
        message="The lobby closes for everyone. It counts against nobody's plan."
        confirmLabel="Call it off"
        cancelLabel="Keep it"
        onClose={() => setAsking(false)}
        onConfirm={go}
      />
    </>
  );
}
