import type { Crew } from "@samebar/core/crews/contract";
import { router } from "expo-router";
import Users from "lucide-react-native/icons/users";
import { CrewRow } from "@/components/crews/crew-row";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list-row";

export function CrewChoice({ crews }: { crews: Crew[] }) {
  if (crews.length === 0) {
    return (
      <EmptyState
        icon={Users}
        title="Workouts are for crews"
        message="Create one, and everyone in it gets their own weights."
        action={<Button label="Create a crew" onPress={() => router.navigate("/crews/new")} />}
      />
    );
  }
  return (
    <Card className="py-1">
      <List>
        {crews.map((crew) => (
          <CrewRow
            key={crew.id}
            crew={crew}
            onPress={() => router.setParams({ crewId: crew.id })}
          />
        ))}
      </List>
    </Card>
  );
}
