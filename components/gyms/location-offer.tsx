import { NEARBY_METERS } from "@samebar/core/gyms/area";
import { formatDistance } from "@samebar/core/gyms/position";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import LocateOff from "lucide-react-native/icons/locate-off";
import MapPin from "lucide-react-native/icons/map-pin";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useServices } from "@/hooks/use-services";
import { OBSTACLES, type Obstacle } from "./locate";

interface LocationOfferProps {
  obstacle?: Obstacle;
  onLocate: () => unknown;
}

/** Says what location is for before the system asks, or why there is none. */
export function LocationOffer({ obstacle, onLocate }: LocationOfferProps) {
  const { device } = useServices();
  if (!obstacle) {
    return (
      <EmptyState
        icon={MapPin}
        title="See who lifts near you"
        message={`Your location finds the gyms within ${formatDistance(NEARBY_METERS)}. It is never stored or shared.`}
        action={<Button label="Use my location" icon={LocateFixed} onPress={onLocate} />}
      />
    );
  }
  return (
    <EmptyState
      icon={LocateOff}
      tone="muted"
      title="Search by city instead"
      message={`${OBSTACLES[obstacle]}. Type a city or town above to see its gyms.`}
      action={
        <>
          <Button label="Try my location again" variant="secondary" onPress={onLocate} />
          {obstacle === "denied" && (
            <Button label="Open settings" variant="link" onPress={device.openSettings} />
          )}
        </>
      }
    />
  );
}
