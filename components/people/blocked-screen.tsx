import { peopleApi } from "@samebar/core/people/contract";
import type { Person } from "@samebar/core/people/person";
import Ban from "lucide-react-native/icons/ban";
import { Avatar } from "@/components/ui/avatar";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { List, ListRow } from "@/components/ui/list-row";
import { Loaded } from "@/components/ui/loaded";
import { Screen } from "@/components/ui/screen";
import { toast } from "@/components/ui/toast";
import { useAction, useRead } from "@/data/requests";

export function BlockedScreen() {
  const blocked = useRead(peopleApi.blocked);
  return (
    <Screen
      title="Blocked people"
      subtitle="They can't find you, see you at a gym or invite you."
      back="/settings"
    >
      <Loaded query={blocked}>
        {(people) =>
          people.length === 0 ? (
            <EmptyState
              icon={Ban}
              tone="muted"
              title="Nobody is blocked"
              message="You can block someone from their invite, or from their name in a crew or at a gym."
            />
          ) : (
            <Card className="py-1">
              <List>
                {people.map((person) => (
                  <BlockedRow key={person.id} person={person} />
                ))}
              </List>
            </Card>
          )
        }
      </Loaded>
    </Screen>
  );
}

function BlockedRow({ person: { id, name } }: { person: Person }) {
  const unblock = useAction(peopleApi.unblock, { onError: toast.error });
  return (
    <ListRow
      title={name}
      leading={<Avatar name={name} />}
      trailing={
        <Button
          label="Unblock"
          aria-label={`Unblock ${name}`}
          variant="secondary"
          size="sm"
          loading={unblock.isPending}
          onPress={() => unblock.mutate({ params: { personId: id } })}
        />
      }
    />
  );
}
