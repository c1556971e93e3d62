import { registerRootComponent } from "expo";
import { App } from "@/components/shell/app";
import { MapView } from "@/platform/native/map-view";
import { createExpoServices } from "@/platform/native/services";
import { withLocalServices } from "../app/local-services";

const noPasskey = () => Promise.resolve(null);

/** For Expo Go, which brings its own Google Maps key and has no passkeys. */
const services = withLocalServices({
  ...createExpoServices(),
  MapView,
  passkeys: { isSupported: () => false, create: noPasskey, get: noPasskey },
});

registerRootComponent(() => <App services={services} />);
