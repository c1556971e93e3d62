import {
  GYMS_PER_PAGE,
  gymsApi,
  MAX_GYMS_LISTED,
  MAX_SEARCH_LENGTH,
  type GymList,
} from "@samebar/core/gyms/contract";
import { formatDistance } from "@samebar/core/gyms/position";
import { countOf } from "@samebar/core/text/count";
import { keepPreviousData } from "@tanstack/react-query";
import { router } from "expo-router";
import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import { useState } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Loaded } from "@/components/ui/loaded";
import { SearchField } from "@/components/ui/search-field";
import { Skeleton, SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useRead } from "@/data/requests";
import { useDebounced } from "@/hooks/use-debounced";
import { useServices } from "@/hooks/use-services";
import { AddGymSheet } from "./add/add-gym-sheet";
import { GymMap } from "./gym-map";
import { GymRows } from "./gym-rows";
import { useMyGym } from "./my-gym-card";
import { SourceLine } from "./source-line";
import type { Place } from "./use-place";

const openGym = (gymId: string) => router.navigate(`/gyms/${gymId}`);

const reachOf = ({ radiusMeters, cityName = "you" }: Place) =>
  `within ${formatDistance(radiusMeters)} of ${cityName}`;

export function GymResults({ place }: { place: Place }) {
  const { center, radiusMeters } = place;
  const [typed, setTyped] = useState("");
  const [limit, setLimit] = useState(GYMS_PER_PAGE);
  const [adding, setAdding] = useState(false);
  const name = useDebounced(typed.trim());
  const found = useRead(
    gymsApi.search,
    { body: { center, radiusMeters, name, limit } },
    { placeholderData: keepPreviousData },
  );

  const advice = place.cityName
    ? "Add yours, so that others can find it too."
    : "Search by city to look farther out, or add yours.";
  const nothing = (
    <EmptyState
      icon={MapPinPlus}
      title={name ? "No gym by that name" : "No gyms listed here yet"}
      message={`We know of none ${reachOf(place)}. ${advice}`}
      action={<Button label="Add a gym" onPress={() => setAdding(true)} />}
    />
  );
  const more =
    limit < MAX_GYMS_LISTED ? (
      <Button
        label="Show more"
        variant="secondary"
        loading={found.isPlaceholderData}
        onPress={() => setLimit(limit + GYMS_PER_PAGE)}
      />
    ) : (
      <Text tone="muted" className="text-center">
        Filter by name to find gyms farther out.
      </Text>
    );

  return (
    <>
      <SearchField
        label="Filter by gym name"
        value={typed}
        onChangeText={setTyped}
        maxLength={MAX_SEARCH_LENGTH}
      />
      <Loaded query={found} skeleton={<ResultsSkeleton />}>
        {(list) =>
          list.gyms.length === 0 ? (
            nothing
          ) : (
            <>
              <FoundGyms {...list} place={place} />
              {list.hasMore && more}
              <Button
                label="Add a missing gym"
                icon={MapPinPlus}
                variant="link"
                onPress={() => setAdding(true)}
              />
              <SourceLine credits={list.gyms.map(({ credit }) => credit)} />
            </>
          )
        }
      </Loaded>
      {adding && <AddGymSheet area={place} name={name} onClose={() => setAdding(false)} />}
    </>
  );
}

function FoundGyms({ gyms, hasMore, place }: GymList & { place: Place }) {
  const myGym = useMyGym();
  return (
    <>
      <GymMap
        center={place.center}
        radiusMeters={place.radiusMeters}
        pins={gyms.map((gym) => ({ ...gym, title: gym.name, highlighted: gym.id === myGym?.id }))}
        outlinesArea
        onPinPress={openGym}
      />
      <Text level={2} variant="overline" tone="muted" className="-mb-2">
        {`${hasMore ? "Nearest " : ""}${countOf(gyms.length, "gym")} ${reachOf(place)}`}
      </Text>
      <GymRows gyms={gyms} onOpen={openGym} />
    </>
  );
}

export function ResultsSkeleton() {
  const { MapView } = useServices();
  return (
    <>
      {MapView && <Skeleton className="h-[200px] rounded-2xl" />}
      <SkeletonRows count={4} />
    </>
  );
}
