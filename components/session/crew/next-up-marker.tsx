import { Text, View } from "react-native";

/** Stands in for the avatar, so that it takes no room from the name that everyone looks for. */
export function NextUpMarker({ size }: { size: number }) {
  return (
    <View className="justify-center rounded-[10px] bg-accent" style={{ width: size, height: size }}>
      <Text
        allowFontScaling={false}
        className="text-center font-extrabold text-[12px] leading-[13px] tracking-[-0.3px] text-on-accent"
      >
        {"Next\nup"}
      </Text>
    </View>
  );
}
