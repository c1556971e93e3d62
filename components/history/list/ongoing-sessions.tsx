import { sessionsApi, type OpenSession } from "@samebar/core/session/contract";
import { router } from "expo-router";
import Activity from "lucide-react-native/icons/activity";
import { Card } from "@/components/ui/card";
import { List, ListRow } from "@/components/ui/list-row";
import { useRead } from "@/data/requests";
import { SessionStatusBadge } from "../badges";

/** Sessions that I have joined and that are not over, and so have no totals yet. */
export function useOngoingSessions(): OpenSession[] {
  const { data: open = [] } = useRead(sessionsApi.listOpen);
  return open.filter(
    ({ status, myPresence }) =>
      status === "live" && (myPresence === "present" || myPresence === "left"),
  );
}

export function OngoingSessions() {
  const sessions = useOngoingSessions();
  if (sessions.length === 0) return null;
  return (
    <Card className="py-1">
      <List>
        {sessions.map(({ id, title, crewName, status }) => (
          <ListRow
            key={id}
            icon={Activity}
            title={title}
            subtitle={crewName}
            value={<SessionStatusBadge status={status} />}
            onPress={() => router.navigate(`/history/${id}`)}
          />
        ))}
      </List>
    </Card>
  );
}
