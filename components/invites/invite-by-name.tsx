import type { Crew } from "@samebar/core/crews/contract";
import { nameSearch, peopleApi } from "@samebar/core/people/contract";
import { keepPreviousData } from "@tanstack/react-query";
import UserSearch from "lucide-react-native/icons/user-search";
import { useState } from "react";
import { Avatar } from "@/components/ui/avatar";
import { EmptyState } from "@/components/ui/empty-state";
import { List, ListRow } from "@/components/ui/list-row";
import { Loaded } from "@/components/ui/loaded";
import { SearchField } from "@/components/ui/search-field";
import { Text } from "@/components/ui/text";
import { useRead } from "@/data/requests";
import { useDebounced } from "@/hooks/use-debounced";
import { InviteButton } from "./invite-button";

export function InviteByName({ crew }: { crew: Crew }) {
  const [typed, setTyped] = useState("");
  const search = nameSearch.safeParse(useDebounced(typed));
  return (
    <>
      <SearchField label="Their name" value={typed} onChangeText={setTyped} autoFocus />
      {search.success ? (
        <Matches crew={crew} name={search.data} />
      ) : (
        <Text tone="muted">{search.error.issues[0]?.message}</Text>
      )}
    </>
  );
}

function Matches({ crew, name }: { crew: Crew; name: string }) {
  const found = useRead(
    peopleApi.search,
    { query: { name } },
    { placeholderData: keepPreviousData },
  );
  return (
    <Loaded query={found}>
      {(people) =>
        people.length === 0 ? (
          <EmptyState
            icon={UserSearch}
            tone="muted"
            title="Nobody by that name"
            message="They may be new here, or have name search off. Share a code instead."
          />
        ) : (
          <List>
            {people.map((person) => (
              <ListRow
                key={person.id}
                title={person.name}
                leading={<Avatar name={person.name} />}
                trailing={<InviteButton crew={crew} person={person} />}
              />
            ))}
          </List>
        )
      }
    </Loaded>
  );
}
