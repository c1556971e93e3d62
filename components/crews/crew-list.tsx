import type { Crew } from "@samebar/core/crews/contract";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import Ticket from "lucide-react-native/icons/ticket";
import Users from "lucide-react-native/icons/users";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { List } from "@/components/ui/list-row";
import { Row } from "@/components/ui/row";
import { CrewRow } from "./crew-row";

const create = { label: "Create a crew", icon: Plus, onPress: () => router.navigate("/crews/new") };
const join = { label: "Join by code", icon: Ticket, onPress: () => router.navigate("/crews/join") };

export function CrewList({ crews }: { crews: Crew[] }) {
  if (crews.length === 0) {
    return (
      <EmptyState
        icon={Users}
        title="Create your first crew"
        message="A crew is the people you lift with. You share one workout, and everyone gets their own weights."
        action={
          <>
            <Button {...create} />
            <Button {...join} variant="secondary" />
          </>
        }
      />
    );
  }
  return (
    <Card title="Your crews" icon={Users} className="gap-2">
      <List>
        {crews.map((crew) => (
          <CrewRow key={crew.id} crew={crew} onPress={() => router.navigate(`/crews/${crew.id}`)} />
        ))}
      </List>
      <Row className="flex-wrap gap-2">
        {[create, join].map((action) => (
          <Button key={action.label} {...action} variant="secondary" size="sm" className="grow" />
        ))}
      </Row>
    </Card>
  );
}
