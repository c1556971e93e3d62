import { gymsApi, MAX_SEARCH_LENGTH, type City } from "@samebar/core/gyms/contract";
import { keepPreviousData } from "@tanstack/react-query";
import Building from "lucide-react-native/icons/building";
import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactNode } from "react";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { List, ListRow } from "@/components/ui/list-row";
import { Loaded } from "@/components/ui/loaded";
import { SearchField } from "@/components/ui/search-field";
import { useRead } from "@/data/requests";
import { useDebounced } from "@/hooks/use-debounced";
import { SourceLine } from "./source-line";

interface CitySearchProps {
  onChoose: (city: City) => void;
  /** Shown while nothing is typed. */
  children: ReactNode;
}

export function CitySearch({ onChoose, children }: CitySearchProps) {
  const [typed, setTyped] = useState("");
  const name = useDebounced(typed.trim());
  return (
    <>
      <SearchField
        label="Search by city"
        value={typed}
        onChangeText={setTyped}
        maxLength={MAX_SEARCH_LENGTH}
      />
      {name ? <Cities name={name} onChoose={onChoose} /> : children}
    </>
  );
}

function Cities({ name, onChoose }: { name: string; onChoose: (city: City) => void }) {
  const found = useRead(gymsApi.cities, { body: { name } }, { placeholderData: keepPreviousData });
  return (
    <Loaded query={found}>
      {(cities) =>
        cities.length === 0 ? (
          <EmptyState
            icon={SearchX}
            tone="muted"
            title="No place by that name"
            message="Type its whole name, or try a larger town nearby."
          />
        ) : (
          <>
            <Card className="py-1">
              <List>
                {cities.map((city) => (
                  <ListRow
                    key={city.id}
                    icon={Building}
                    title={city.name}
                    subtitle={[city.region, city.country].filter(Boolean).join(", ")}
                    onPress={() => onChoose(city)}
                  />
                ))}
              </List>
            </Card>
            <SourceLine credits={["GeoNames (CC BY 4.0)"]} />
          </>
        )
      }
    </Loaded>
  );
}
