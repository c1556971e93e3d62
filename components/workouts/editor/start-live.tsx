import type { Crew } from "@samebar/core/crews/contract";
import { sessionsApi } from "@samebar/core/session/contract";
import type { Workout } from "@samebar/core/workouts/workout";
import { router } from "expo-router";
import Play from "lucide-react-native/icons/play";
import UserPlus from "lucide-react-native/icons/user-plus";
import { showFailure } from "@/components/plans/show-failure";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useAction, useRead } from "@/data/requests";
import { useChoices } from "@/data/workouts/choices";

/** Back from a session leads Home, not to the Generator. */
function enterSession(sessionId: string) {
  router.dismissTo("/");
  router.navigate(`/session/${sessionId}`);
}

/** Opens a lobby on the workout, or offers what has to happen first. */
export function StartLive({ workout, crew }: { workout: Workout; crew: Crew }) {
  const { chosen, reset } = useChoices(crew);
  const alreadyOpen = useRead(sessionsApi.listOpen).data?.find(({ crewId }) => crewId === crew.id);
  const openLobby = useAction(sessionsApi.openLobby, {
    waitsForTopics: false,
    onSuccess({ sessionId }) {
      enterSession(sessionId);
      reset();
    },
    onError: showFailure,
  });

  if (crew.members.length < 2) {
    return (
      <FirstStep
        reason="A live session needs a second member."
        label="Invite someone"
        icon={UserPlus}
        onPress={() => router.navigate(`/crews/${crew.id}`)}
      />
    );
  }
  if (alreadyOpen && (openLobby.isIdle || openLobby.isError)) {
    return (
      <FirstStep
        reason="Your crew already has a session open."
        label="Go to that session"
        onPress={() => enterSession(alreadyOpen.id)}
      />
    );
  }
  return (
    <Button
      label="Start live"
      icon={Play}
      size="lg"
      disabled={workout.items.length === 0}
      loading={openLobby.isPending}
      onPress={() =>
        openLobby.mutate({
          params: { crewId: crew.id },
          body: { workoutId: workout.id, attendeeIds: chosen.attendeeIds },
        })
      }
    />
  );
}

function FirstStep({ reason, ...button }: ButtonProps & { reason: string }) {
  return (
    <>
      <Text tone="muted" className="text-center">
        {reason}
      </Text>
      <Button {...button} size="lg" />
    </>
  );
}
