import { registerRootComponent } from "expo";
import { App } from "@/components/shell/app";
import { passkeys } from "@/platform/native/passkeys";
import { createExpoServices } from "@/platform/native/services";
import { watch } from "@/platform/native/watch";
import type { Services } from "@/platform/services";

const services: Services = { ...createExpoServices(), passkeys, watch };

registerRootComponent(() => <App services={services} />);
