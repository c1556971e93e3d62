import type { Crew } from "@samebar/core/crews/contract";
import { countOf } from "@samebar/core/text/count";
import { router } from "expo-router";
import Users from "lucide-react-native/icons/users";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { List, ListRow } from "@/components/ui/list-row";

export function CrewChoice({ crews }: { crews: Crew[] }) {
  if (crews.length === 0) {
    return (
      <EmptyState
        icon={Users}
        title="Workouts are for crews"
        message="Create one, and everyone in it gets their own weights."
        action={<Button label="Create a crew" onPress={() => router.push("/crews/new")} />}
      />
    );
  }
  return (
    <Card className="py-1">
      <List>
        {crews.map(({ id, name, members }) => (
          <ListRow
            key={id}
            icon={Users}
            title={name}
            subtitle={countOf(members.length, "member")}
            onPress={() => router.setParams({ crewId: id })}
          />
        ))}
      </List>
    </Card>
  );
}
