import type { Area } from "@samebar/core/gyms/area";
import { formatPosition, typedPosition } from "@samebar/core/gyms/position";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useState } from "react";
import { Button } from "@/components/ui/button";
import { TextField } from "@/components/ui/text-field";
import { toast } from "@/components/ui/toast";
import { useServices } from "@/hooks/use-services";
import { GymMap } from "../gym-map";
import { locate, OBSTACLES } from "../locate";

const CLOSE_UP_METERS = 300;

interface PositionFieldProps {
  area: Area;
  value: string;
  onChange: (typed: string) => void;
  error?: string;
}

/** A position is typed, tapped on the map, or taken from where the member stands. */
export function PositionField({ area, value, onChange, error }: PositionFieldProps) {
  const { locator, MapView } = useServices();
  const [shown, setShown] = useState(area);
  const [locating, setLocating] = useState(false);
  const { data: chosen } = typedPosition.safeParse(value);

  async function takeMyPosition() {
    setLocating(true);
    const located = await locate(locator);
    setLocating(false);
    if (located.status !== "found") return toast.error(`${OBSTACLES[located.status]}.`);
    onChange(formatPosition(located.position));
    setShown({ center: located.position, radiusMeters: CLOSE_UP_METERS });
  }

  return (
    <>
      <TextField
        label="Position"
        placeholder="Latitude, longitude"
        hint={MapView ? "Tap the map, or paste it from a map app." : "Paste it from a map app."}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        value={value}
        error={error}
        onChangeText={onChange}
        onSubmitEditing={() =>
          chosen && setShown({ center: chosen, radiusMeters: CLOSE_UP_METERS })
        }
      />
      <Button
        label="I'm at the gym now"
        icon={LocateFixed}
        variant="secondary"
        loading={locating}
        onPress={takeMyPosition}
      />
      <GymMap
        center={shown.center}
        radiusMeters={shown.radiusMeters}
        pins={chosen ? [{ ...chosen, id: "new", title: "New gym" }] : []}
        onPress={(position) => onChange(formatPosition(position))}
      />
    </>
  );
}
