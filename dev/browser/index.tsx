import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { App } from "@/components/shell/app";
import { withLocalServices } from "../app/local-services";
import { browserServices } from "./services";

const services = withLocalServices(browserServices);

registerRootComponent(() => <App services={services} />);
