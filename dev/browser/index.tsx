import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { App } from "@/components/shell/app";
import { browserServices } from "./services";

registerRootComponent(() => <App services={browserServices} />);
