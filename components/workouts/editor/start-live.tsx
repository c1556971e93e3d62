import type { Crew } from "@samebar/core/crews/contract";
import { sessionsApi } from "@samebar/core/session/contract";
import type { Workout } from "@samebar/core/workouts/workout";
import Play from "lucide-react-native/icons/play";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useState } from "react";
import { InviteSheet } from "@/components/invites/invite-sheet";
import { showFailure } from "@/components/plans/show-failure";
import { Button, type ButtonProps } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { useAction } from "@/data/requests";
import { useChoices } from "@/data/workouts/choices";
import { enterSession, useSessionInTheWay } from "../session-in-the-way";

interface StartLiveProps {
  workout: Workout;
  crew: Crew;
}

/** Opens a lobby on the workout, or offers what has to happen first. */
export function StartLive({ workout, crew }: StartLiveProps) {
  // Held here, so that the code stays up for the others when the first has joined.
  const [inviting, setInviting] = useState(false);
  return (
    <>
      <NextStep workout={workout} crew={crew} onInvite={() => setInviting(true)} />
      <InviteSheet crew={crew} open={inviting} onClose={() => setInviting(false)} />
    </>
  );
}

function NextStep({ workout, crew, onInvite }: StartLiveProps & { onInvite: () => void }) {
  const { chosen, reset } = useChoices(crew);
  const inTheWay = useSessionInTheWay(crew.id);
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
        onPress={onInvite}
      />
    );
  }
  if (inTheWay && (openLobby.isIdle || openLobby.isError)) {
    return <FirstStep reason={inTheWay.reason} {...inTheWay.button} />;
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
