import type { Position } from "@samebar/core/gyms/position";
import Constants from "expo-constants";
import { Platform, StyleSheet } from "react-native";
import NativeMap, { Circle, Marker, type LatLng } from "react-native-maps";
import { PALETTES } from "@/constants/theme";
import type { MapViewProps } from "../location";

const METERS_PER_DEGREE = 111_320;

/** Google Maps crashes the app if it is mounted without a key. Apple Maps needs none. */
export const canDrawMap =
  Platform.OS === "ios" || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

const coordinateOf = ({ lat, lon }: Position): LatLng => ({ latitude: lat, longitude: lon });

export function MapView({
  center,
  radiusMeters,
  outlinesArea,
  pins,
  scheme,
  onPinPress,
  onPress,
}: MapViewProps) {
  const span = (2 * radiusMeters) / METERS_PER_DEGREE;
  return (
    <NativeMap
      // The region and the style are read only when the map is created.
      key={`${center.lat} ${center.lon} ${radiusMeters} ${scheme}`}
      initialRegion={{ ...coordinateOf(center), latitudeDelta: span, longitudeDelta: span }}
      userInterfaceStyle={scheme}
      style={StyleSheet.absoluteFill}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== "marker-press")
          onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
      }}
    >
      {outlinesArea && (
        <Circle
          center={coordinateOf(center)}
          radius={radiusMeters}
          strokeColor={PALETTES[scheme].info}
          fillColor={`${PALETTES[scheme].info}14`}
        />
      )}
      {pins.map((pin) => (
        <Marker
          key={`${pin.id} ${pin.highlighted}`}
          coordinate={coordinateOf(pin)}
          title={pin.title}
          pinColor={PALETTES[scheme][pin.highlighted ? "success" : "accent"]}
          onPress={() => onPinPress?.(pin.id)}
        />
      ))}
    </NativeMap>
  );
}
