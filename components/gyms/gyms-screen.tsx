import LocateFixed from "lucide-react-native/icons/locate-fixed";
import Search from "lucide-react-native/icons/search";
import { Button } from "@/components/ui/button";
import { Chip } from "@/components/ui/chip";
import { Row } from "@/components/ui/row";
import { Screen } from "@/components/ui/screen";
import { SkeletonGroup } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useAccount } from "@/data/provider";
import { CitySearch } from "./city-search";
import { GymResults, ResultsSkeleton } from "./gym-results";
import { LocationOffer } from "./location-offer";
import { MyGymCard } from "./my-gym-card";
import { usePlace } from "./use-place";

export function GymsScreen() {
  const { cache } = useAccount();
  const { progress, findMe, searchByCity, chooseCity } = usePlace();

  return (
    <Screen title="Find a gym" onRefresh={() => cache.refresh(["gyms"])}>
      {progress.step === "choosing" ? (
        <CitySearch onChoose={chooseCity}>
          <MyGymCard />
          <LocationOffer obstacle={progress.obstacle} onLocate={findMe} />
        </CitySearch>
      ) : (
        <MyGymCard />
      )}
      {progress.step === "locating" && (
        <>
          <Row className="flex-wrap justify-between">
            <Text tone="muted">Finding you…</Text>
            <Button label="Search by city" variant="secondary" size="sm" onPress={searchByCity} />
          </Row>
          <SkeletonGroup>
            <ResultsSkeleton />
          </SkeletonGroup>
        </>
      )}
      {progress.step === "chosen" && (
        <>
          <Row className="flex-wrap gap-2">
            <Chip
              label="Near me"
              icon={LocateFixed}
              selected={!progress.place.cityName}
              onPress={() => void findMe()}
            />
            <Chip
              label={progress.place.cityName ?? "Search by city"}
              selected={Boolean(progress.place.cityName)}
              icon={Search}
              onPress={searchByCity}
            />
          </Row>
          <GymResults place={progress.place} />
        </>
      )}
    </Screen>
  );
}
