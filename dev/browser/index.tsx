import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { App } from "@/components/shell/app";
import { withLocalServices } from "../app/local-services";
import { browserServices } from "./services";
import { WatchPage } from "./watch/watch-page";

const services = withLocalServices(browserServices);

const Phone = () => <App services={services} />;

registerRootComponent(location.pathname === "/watch-face" ? WatchPage : Phone);
