import { View } from "react-native";
import { useServices } from "@/hooks/use-services";
import { useTheme } from "@/hooks/use-theme";
import type { MapViewProps } from "@/platform/location";

/** Nothing, on a phone that can't draw a map. */
export function GymMap(map: Omit<MapViewProps, "scheme">) {
  const { MapView } = useServices();
  const { scheme } = useTheme();
  if (!MapView) return null;
  return (
    <View className="h-[200px] overflow-hidden rounded-2xl border border-line bg-inset">
      <MapView scheme={scheme} {...map} />
    </View>
  );
}
