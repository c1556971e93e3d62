import { registerRootComponent } from "expo";
import { App } from "@/components/shell/app";
import { MapView } from "@/platform/native/map-view";
import { createExpoServices } from "@/platform/native/services";
import type { Services } from "@/platform/services";

const noPasskey = () => Promise.resolve(null);

/** For Expo Go, which brings its own Google Maps key and has no passkeys. */
const services: Services = {
  ...createExpoServices(),
  MapView,
  passkeys: { isSupported: () => false, create: noPasskey, get: noPasskey },
};

registerRootComponent(() => <App services={services} />);
