import type { BottomTabBarProps } from "expo-router/js-tabs";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import House from "lucide-react-native/icons/house";
import MapPin from "lucide-react-native/icons/map-pin";
import Settings from "lucide-react-native/icons/settings";
import Trophy from "lucide-react-native/icons/trophy";
import { Pressable, Text, View } from "react-native";
import { Icon } from "@/components/ui/icon";
import { cn } from "@/lib/cn";

const TABS = [
  { name: "index", label: "Home", icon: House },
  { name: "history", label: "History", icon: CalendarDays },
  { name: "records", label: "Records", icon: Trophy },
  { name: "gyms", label: "Gyms", icon: MapPin },
  { name: "settings", label: "Settings", icon: Settings },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="navigation"
      className="border-t border-line bg-card"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-page flex-row self-center px-1">
        {TABS.map(({ name, label, icon }) => {
          const route = state.routes.find((candidate) => candidate.name === name);
          if (!route) return null;
          const selected = route === state.routes[state.index];
          const open = () => {
            navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
            if (!selected) navigation.navigate(name);
          };
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={selected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={open}
              className="h-[72px] flex-1 items-center justify-center gap-1 active:opacity-70"
            >
              <View
                className={cn("rounded-2xl px-4 py-1", selected ? "bg-accent/10" : "bg-accent/0")}
              >
                <Icon as={icon} size={22} tone={selected ? "accent" : "muted"} />
              </View>
              {/* As in the system's tab bars, large text shows on a long press instead. */}
              <Text
                maxFontSizeMultiplier={1.2}
                className={cn(
                  "font-semibold text-[12px]",
                  selected ? "text-accent-ink" : "text-muted",
                )}
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
