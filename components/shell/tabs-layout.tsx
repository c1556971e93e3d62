import { useIsFocused } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";
import { InsideTabs } from "@/components/ui/screen";
import { cn } from "@/lib/cn";
import { TabBar } from "./tab-bar";

export function TabsLayout() {
  return (
    <InsideTabs value>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        tabBar={(props) => <TabBar {...props} />}
      />
    </InsideTabs>
  );
}

/** A browser keeps the other tabs in the page, where the keyboard would still reach them. */
function TabScene({ children }: { children: ReactNode }) {
  return <View className={cn("flex-1", !useIsFocused() && "web:invisible")}>{children}</View>;
}
