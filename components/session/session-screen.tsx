import { isRefusal } from "@samebar/core/contract/refusal";
import { findMember, isOpen } from "@samebar/core/session/state";
import { Redirect, router } from "expo-router";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { Screen } from "@/components/ui/screen";
import { SkeletonGroup, SkeletonRows } from "@/components/ui/skeleton";
import { useAccount } from "@/data/provider";
import { useFollowSession, useSession, useSessionError } from "@/data/session/hooks";
import type { ShownSession } from "@/data/session/shown";
import { LeftScreen } from "./left-screen";
import { LiveScreen } from "./live-screen";
import { LobbyScreen } from "./lobby-screen";
import { MyRecords } from "./my-records";
import { LoadedSessionId, useSessionId } from "./use-live";

const STAGES = {
  lobby: <LobbyScreen />,
  live: <LiveScreen />,
  left: <LeftScreen />,
  calledOff: (
    <GoneScreen
      title="This session was called off"
      message="Anyone in the crew can start another."
    />
  ),
  summary: <ToSummary />,
};

function stageOf({ state }: ShownSession, userId: string): keyof typeof STAGES {
  if (isOpen(state)) {
    const presence = findMember(state, userId)?.presence ?? "invited";
    if (state.status === "lobby" || presence === "invited") return "lobby";
    return presence === "present" ? "live" : "left";
  }
  return state.startedAt === null ? "calledOff" : "summary";
}

export function SessionScreen({ sessionId }: { sessionId: string }) {
  const { userId, socket } = useAccount();
  useFollowSession(sessionId);
  const stage = useSession(sessionId, (session) => stageOf(session, userId));
  const error = useSessionError(sessionId);

  if (stage) {
    return (
      <LoadedSessionId value={sessionId}>
        <MyRecords>{STAGES[stage]}</MyRecords>
      </LoadedSessionId>
    );
  }
  if (!error) return <LoadingScreen />;
  if (isRefusal(error, "not_found")) {
    return (
      <GoneScreen
        title="You are not in this session's crew"
        message="Any sets you logged are kept, and are in your History once it is over."
      />
    );
  }
  return (
    <Screen title="Session">
      <ErrorState error={error} onRetry={socket.reconnect} />
    </Screen>
  );
}

function ToSummary() {
  return <Redirect href={`/summary/${useSessionId()}`} />;
}

function LoadingScreen() {
  return (
    <Screen title="Session">
      <SkeletonGroup>
        <SkeletonRows count={4} />
      </SkeletonGroup>
    </Screen>
  );
}

function GoneScreen(words: { title: string; message: string }) {
  return (
    <Screen title="Session">
      <EmptyState
        icon={CalendarX}
        tone="muted"
        {...words}
        action={<Button label="Go to Home" onPress={() => router.dismissTo("/")} />}
      />
    </Screen>
  );
}
