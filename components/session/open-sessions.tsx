import type { OpenSession } from "@samebar/core/session/contract";
import { router } from "expo-router";
import { View } from "react-native";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Row } from "@/components/ui/row";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/data/provider";
import { useMySessionId } from "@/data/session/hooks";
import { useOpenSessions } from "@/data/session/open-sessions";
import { listNames } from "./labels";
import { RefusedSets } from "./refused-sets";
import { useJoin } from "./use-join";

const MOST_FACES = 4;

/** The lobbies and live sessions of my crews, or of one. */
export function OpenSessions({ crewId }: { crewId?: string }) {
  const sessions = useOpenSessions();
  const mine = useMySessionId();

  return (
    <>
      {!crewId && !mine && <RefusedSets />}
      {sessions
        .filter((session) => !crewId || session.crewId === crewId)
        .map((session) => (
          <OpenSessionCard key={session.id} session={session} />
        ))}
    </>
  );
}

function OpenSessionCard({ session }: { session: OpenSession }) {
  const { id, title, crewName, status, present, myPresence } = session;
  const { userId: myId } = useAccount();
  const others = present.filter(({ userId }) => userId !== myId);
  const amIn = myPresence === "present";
  const names = listNames(amIn ? [{ name: "You" }, ...others] : others);
  const open = () => router.navigate(`/session/${id}`);
  const join = useJoin(id, open);

  return (
    <Card className="border-accent/40">
      <View className="gap-1">
        <Row className="gap-2">
          <View className="h-2 w-2 rounded-full bg-accent" />
          <Text variant="overline" tone="accent" className="flex-1">
            {status === "live" ? "Live now" : "Lobby open"}
            <Text tone="muted">{` · ${crewName}`}</Text>
          </Text>
        </Row>
        <Text level={2} variant="heading">
          {title}
        </Text>
      </View>
      {present.length > 0 && (
        <Row className="flex-wrap gap-2">
          <Row className="gap-1">
            {present.slice(0, MOST_FACES).map(({ userId, name }) => (
              <Avatar key={userId} name={name} size={28} highlighted={userId === myId} />
            ))}
          </Row>
          <Text tone="muted" className="max-w-full grow basis-[9rem]">
            {`${names} ${amIn || others.length > 1 ? "are" : "is"} in`}
          </Text>
        </Row>
      )}
      {amIn ? (
        <Button label="Back to session" onPress={open} />
      ) : (
        <Button
          label={myPresence === "left" ? "Rejoin" : "Join session"}
          loading={join.isPending}
          onPress={join.mutate}
        />
      )}
    </Card>
  );
}
