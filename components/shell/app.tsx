import "@/global.css";
import { ExpoRoot } from "expo-router";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { DataProvider } from "@/data/provider";
import { ServicesContext } from "@/hooks/use-services";
import type { Services } from "@/platform/services";
import { routes } from "./routes";
import { ThemeProvider } from "./theme-provider";

/** The whole app, on the services that an entry point gives it. */
export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <DataProvider services={services}>
        <GestureHandlerRootView>
          <ThemeProvider>
            <ExpoRoot context={routes} />
          </ThemeProvider>
        </GestureHandlerRootView>
      </DataProvider>
    </ServicesContext>
  );
}
