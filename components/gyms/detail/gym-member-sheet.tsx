import { crewsApi, MAX_CREW_SIZE } from "@samebar/core/crews/contract";
import type { Person } from "@samebar/core/people/person";
import Ban from "lucide-react-native/icons/ban";
import Plus from "lucide-react-native/icons/plus";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { InviteButton } from "@/components/invites/invite-button";
import { BlockSheet } from "@/components/people/block-sheet";
import { List, ListRow } from "@/components/ui/list-row";
import { Loaded } from "@/components/ui/loaded";
import { Sheet } from "@/components/ui/sheet";
import { useAccount } from "@/data/provider";
import { useRead } from "@/data/requests";
import { NewCrewSheet } from "./new-crew-sheet";

export function GymMemberSheet({ person, onClose }: { person: Person; onClose: () => void }) {
  const { userId } = useAccount();
  const [next, setNext] = useState<"new-crew" | "block">();
  const owned = useRead(crewsApi.mine, undefined, {
    select: (crews) => crews.filter(({ ownerId }) => ownerId === userId),
  });

  return (
    <>
      <Sheet
        open={!next}
        onClose={onClose}
        title={person.name}
        subtitle="Invite them to a crew that you own. They see your name and the crew's."
      >
        <Loaded query={owned}>
          {(crews) => (
            <List>
              {crews.map((crew) => (
                <ListRow
                  key={crew.id}
                  icon={Users}
                  title={crew.name}
                  subtitle={`${crew.members.length} of ${MAX_CREW_SIZE}`}
                  trailing={<InviteButton crew={crew} person={person} />}
                />
              ))}
              <ListRow
                title="Invite to a new crew"
                icon={Plus}
                onPress={() => setNext("new-crew")}
              />
              <ListRow title="Block" icon={Ban} tone="danger" onPress={() => setNext("block")} />
            </List>
          )}
        </Loaded>
      </Sheet>
      {next === "new-crew" && <NewCrewSheet person={person} onClose={onClose} />}
      {next === "block" && <BlockSheet person={person} onClose={onClose} />}
    </>
  );
}
